import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import type { LaunchErrorCode } from '@/hooks/useAppLaunch';
import { useFormatter } from '@/hooks/useFormatter';

const APPEARANCES = {
  newerDatabase: { icon: 'arrow-up-circle-outline', tone: 'info' },
  databaseUnavailable: { icon: 'server-outline', tone: 'danger' },
} as const;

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
          {...APPEARANCES[code]}
          title={t(`common.launchErrors.${code}.title`)}
          message={t(`common.launchErrors.${code}.message`)}
        >
          <Button
            variant={code === 'newerDatabase' ? 'secondary' : 'primary'}
            label={t('common.retry')}
            onPress={onRetry}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
