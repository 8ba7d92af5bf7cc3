import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary } from '@/calculators/savedCalculation';
import { useFormatter } from '@/hooks/useFormatter';
import type { Translate } from '@/i18n/translator';

import {
  Badge,
  BadgeRow,
  CheckStatusBadge,
  DataSourceBadge,
  PackDeletedBadge,
} from '../common/Badge';

type Findings = Pick<CalculationSummary, 'failedCheckCount' | 'warningCount'>;

/** The counts of failed checks and of warnings that are not zero, in that order. */
export function listFindings({ failedCheckCount, warningCount }: Findings, t: Translate) {
  const findings = [
    { status: 'fail', key: 'savedWork.failedCheckCount', count: failedCheckCount },
    { status: 'warning', key: 'savedWork.warningCount', count: warningCount },
  ] as const;
  return findings
    .filter(({ count }) => count > 0)
    .map(({ status, key, count }) => ({ status, label: t(key, { count }) }));
}

/** What `RecordBadges` shows, for the accessible name of the control that contains it. */
export function listBadgeLabels(record: CalculationSummary, t: Translate): string[] {
  return [
    record.isFavorite && t('savedWork.favorite'),
    listFindings(record, t)[0]?.label,
    record.dataSource !== 'none' && t(`common.dataSource.${record.dataSource}`),
    record.deletedPackIds.length > 0 && t('common.packDeleted'),
    !findCalculator(record.calculatorId) && t('savedWork.record.unknownCalculator.badge'),
  ].filter((label) => typeof label === 'string');
}

export function RecordBadges({ record }: { record: CalculationSummary }) {
  const { t } = useFormatter();
  if (listBadgeLabels(record, t).length === 0) return null;

  const [worstFinding] = listFindings(record, t);
  return (
    <BadgeRow>
      {record.isFavorite && <Badge tone="accent" icon="star" label={t('savedWork.favorite')} />}
      {worstFinding && <CheckStatusBadge {...worstFinding} />}
      <DataSourceBadge dataSource={record.dataSource} />
      {record.deletedPackIds.length > 0 && <PackDeletedBadge />}
      {!findCalculator(record.calculatorId) && (
        <Badge
          tone="neutral"
          icon="arrow-up-circle"
          label={t('savedWork.record.unknownCalculator.badge')}
        />
      )}
    </BadgeRow>
  );
}
