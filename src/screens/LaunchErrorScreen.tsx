import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import type { LaunchErrorCode } from '@/hooks/useAppLaunch';
import { useFormatter } from '@/hooks/useFormatter';

export function LaunchErrorScreen({
  code,
  onRetry,
}: {
  code: LaunchErrorCode;
  onRetry: () => void;
}) {
  const { t } = useFormatter();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="server-outline"
          tone="danger"
          title={t(`common.launchErrors.${code}.title`)}
          message={t(`common.launchErrors.${code}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
