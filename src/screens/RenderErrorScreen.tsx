import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { HOME_ROUTE } from '@/navigation/routes';

export function RenderErrorScreen() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="flash-off-outline"
          tone="danger"
          title={t('navigation.screenError.title')}
          message={t('navigation.screenError.message')}
        >
          <Button
            label={t('navigation.screenError.action')}
            onPress={() => navigation.reset({ routes: [HOME_ROUTE] })}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
