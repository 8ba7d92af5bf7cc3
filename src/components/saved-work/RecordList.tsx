import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDateLabels } from '@/hooks/saved-work/useDateLabels';
import { useDeleteRecord } from '@/hooks/saved-work/useDeleteRecord';
import { useOpenRecord } from '@/hooks/saved-work/useRecordDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { FACT_SEPARATOR } from '@/i18n/displayValue';
import { formatTime } from '@/i18n/formatDate';
import type { ListedCalculation } from '@/storage/calculationSummaries';
import { spacing } from '@/theme/metrics';

import { GroupLabel } from '../common/GroupLabel';
import { PagedList, type PagedListProps } from './PagedList';
import { RecordActionsSheet } from './RecordActionsSheet';
import { RecordRow } from './RecordRow';

interface RecordListProps extends PagedListProps<ListedCalculation> {
  /** `days` groups the records under dates; the others put the date in each card. */
  layout: 'days' | 'searchResults' | 'project';
}

export function RecordList({ layout, ...listProps }: RecordListProps) {
  const formatter = useFormatter();
  const { formatDay, formatDayAndTime } = useDateLabels();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const [actionsRecord, setActionsRecord] = useState<ListedCalculation>();
  const showActions = useCallback((record: ListedCalculation) => {
    Keyboard.dismiss();
    setActionsRecord(record);
  }, []);

  // The list skips unchanged rows only while this function stays the same.
  const renderRow = useMemo(() => {
    function getCaption(record: ListedCalculation): string {
      if (!record.isReadable) return '';
      const { project, updatedAt } = record;
      if (layout === 'project') return formatDayAndTime(updatedAt);
      const date = layout === 'days' ? formatTime(updatedAt, formatter) : formatDay(updatedAt);
      return [project?.name ?? formatter.t('savedWork.noProject'), date].join(FACT_SEPARATOR);
    }

    function getDayLabel({ updatedAt }: ListedCalculation, previous?: ListedCalculation) {
      if (layout !== 'days' || !updatedAt) return undefined;
      return previous?.updatedAt && isSameDay(previous.updatedAt, updatedAt)
        ? undefined
        : formatDay(updatedAt);
    }

    return function renderRow(record: ListedCalculation, previous?: ListedCalculation) {
      const dayLabel = getDayLabel(record, previous);
      return (
        <View style={styles.row}>
          {dayLabel !== undefined && <GroupLabel>{dayLabel}</GroupLabel>}
          <RecordRow
            record={record}
            caption={getCaption(record)}
            onOpen={openRecord}
            onDelete={deleteRecord}
            onShowActions={showActions}
          />
        </View>
      );
    };
  }, [layout, formatter, formatDay, formatDayAndTime, openRecord, deleteRecord, showActions]);

  return (
    <>
      <PagedList {...listProps} renderRow={renderRow} />
      {actionsRecord && (
        <RecordActionsSheet record={actionsRecord} onClose={() => setActionsRecord(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md } });
