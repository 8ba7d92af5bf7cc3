import { useState } from 'react';

import { useAppEnvironment, useShowToast } from '@/hooks/useAppEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import { createWatchSummary } from '@/watch/summary';

import { ActionTile, type ResultActionProps } from './ActionTile';

const TOAST_STATUSES = {
  sent: 'pass',
  'no-watch': 'warning',
  'not-installed': 'warning',
  failed: 'fail',
} as const;

export function WatchAction({ calculatorId, result, isDisabled }: ResultActionProps) {
  const { watchLink } = useAppEnvironment().services;
  const formatter = useFormatter();
  const { t } = formatter;
  const showToast = useShowToast();
  const [isSending, setIsSending] = useState(false);

  async function sendSummary() {
    const summary = createWatchSummary(calculatorId, result, formatter);
    setIsSending(true);
    const outcome = await watchLink.send(summary).catch(() => 'failed' as const);
    setIsSending(false);
    showToast({ status: TOAST_STATUSES[outcome], text: t(`watch.outcomes.${outcome}`) });
  }

  return (
    <ActionTile
      icon="watch-outline"
      label={t('watch.send')}
      isDisabled={isDisabled}
      isBusy={isSending}
      onPress={() => void sendSummary()}
    />
  );
}
