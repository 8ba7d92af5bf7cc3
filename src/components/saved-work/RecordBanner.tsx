import { memo, useMemo } from 'react';

import { describeHeadline } from '@/calculators/core/describeResult';
import { recalculateRecord, type SavedCalculation } from '@/calculators/savedCalculation';
import { useCalculatorController } from '@/hooks/calculator/useCalculatorController';
import { useRecordEdits } from '@/hooks/saved-work/useRecordEdits';
import { useFormatter } from '@/hooks/useFormatter';

import { Callout } from '../common/Callout';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ThemedText } from '../common/ThemedText';
import { RecordHero } from './RecordHero';

const RecalculationNotice = memo(function RecalculationNotice({
  record,
}: {
  record: SavedCalculation;
}) {
  const { t, formatValue } = useFormatter();
  const recalculation = useMemo(() => recalculateRecord(record), [record]);
  const { status } = recalculation;
  if (status !== 'changed' && status !== 'invalidInputs') return null;

  const savedValue = formatValue(describeHeadline(record.headline));
  const currentValue =
    recalculation.status === 'changed' &&
    formatValue(describeHeadline(recalculation.result.headline));
  return (
    <Callout tone="warning" icon="warning" title={t(`savedWork.record.${status}.title`)}>
      <ThemedText weight="semibold">
        {t('savedWork.record.changed.savedValue', { value: savedValue })}
      </ThemedText>
      {currentValue !== false && (
        <ThemedText weight="semibold">
          {t(
            `savedWork.record.changed.${currentValue === savedValue ? 'sameValue' : 'currentValue'}`,
            { value: currentValue },
          )}
        </ThemedText>
      )}
      <ThemedText color="textSecondary">{t(`savedWork.record.${status}.message`)}</ThemedText>
    </Callout>
  );
});

/** Heads the form of a reopened record, and guards its edits. */
export function RecordBanner({ record }: { record: SavedCalculation }) {
  const { t } = useFormatter();
  const { scrollToResult } = useCalculatorController();
  const { hasEdits, isConfirmingDiscard, keepEditing, discardEdits } = useRecordEdits(record);
  return (
    <>
      <RecordHero
        overline={t(hasEdits ? 'savedWork.record.edited' : 'savedWork.record.saved')}
        record={record}
        hint={t('savedWork.record.goToResult')}
        onPress={scrollToResult}
      />
      <RecalculationNotice record={record} />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('calculator.discardTitle')}
          message={t('calculator.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={discardEdits}
          onCancel={keepEditing}
        />
      )}
    </>
  );
}
