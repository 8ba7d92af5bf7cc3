import { describeHeadline } from '@/calculators/core/describeResult';
import { useDeleteRecord } from '@/hooks/saved-work/useDeleteRecord';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { ListedCalculation } from '@/storage/calculationSummaries';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen, ScreenScrollView } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

const APPEARANCES = {
  missing: { icon: 'trash-outline', tone: 'neutral' },
  unreadable: { icon: 'alert-circle-outline', tone: 'danger' },
  unknownCalculator: { icon: 'arrow-up-circle-outline', tone: 'info' },
} as const;

function getReason(record: ListedCalculation | undefined): keyof typeof APPEARANCES {
  if (!record) return 'missing';
  return record.isReadable ? 'unknownCalculator' : 'unreadable';
}

/** Takes the place of the calculator for a record that cannot be reopened. */
export function UnavailableRecord({ record }: { record: ListedCalculation | undefined }) {
  const { t, formatValue } = useFormatter();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const reason = getReason(record);
  const parameters = {
    title: record?.title ?? '',
    value: record?.isReadable ? formatValue(describeHeadline(record.headline)) : '',
  };
  return (
    <Screen>
      <ScreenHeader title={t('savedWork.record.title')} />
      <ScreenScrollView>
        <EmptyState
          {...APPEARANCES[reason]}
          title={t(`savedWork.record.${reason}.title`)}
          message={t(`savedWork.record.${reason}.message`, parameters)}
        >
          {record?.isReadable === false && (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() => {
                navigation.goBack();
                deleteRecord(record.id);
              }}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
