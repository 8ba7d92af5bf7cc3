import { useOpenRecord } from '@/hooks/saved-work/useRecordDraft';
import { useDatabaseQuery } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { findLastCalculation } from '@/storage/calculationSummaries';

import { RecordHero } from '../saved-work/RecordHero';

export function LastSavedCard() {
  const { t } = useFormatter();
  const openRecord = useOpenRecord();
  const record = useDatabaseQuery(findLastCalculation);
  if (!record) return null;
  return (
    <RecordHero
      overline={t('savedWork.lastSaved')}
      record={record}
      onPress={() => openRecord(record.id)}
    />
  );
}
