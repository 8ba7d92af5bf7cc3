import { useEffect, useState } from 'react';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import { readRecentCalculatorIds, recordCalculatorUse } from '@/storage/recentCalculatorRepository';

import { listCalculatorShortcuts } from './calculatorShortcuts';

/** The user has nothing to act on, and the next launch publishes again. */
function logPublishError(error: unknown): void {
  console.warn('Publishing system shortcuts failed', error);
}

/**
 * Keeps quick actions and system search current and in the app's language. Returns the function
 * that moves a calculator to the front of the quick actions.
 */
export function useShortcutPublishing(): (calculatorId: string) => void {
  const { database, services } = useAppEnvironment();
  const { shortcutPublisher } = services;
  const { t } = useFormatter();
  const [recentIds, setRecentIds] = useState(() => readRecentCalculatorIds(database));

  useEffect(() => {
    shortcutPublisher.publishSearchItems(listCalculatorShortcuts(t)).catch(logPublishError);
  }, [shortcutPublisher, t]);

  useEffect(() => {
    shortcutPublisher
      .publishQuickActions(listCalculatorShortcuts(t, recentIds))
      .catch(logPublishError);
  }, [shortcutPublisher, t, recentIds]);

  return (calculatorId) => {
    if (recentIds[0] === calculatorId) return;
    recordCalculatorUse(database, calculatorId);
    setRecentIds(readRecentCalculatorIds(database));
  };
}
