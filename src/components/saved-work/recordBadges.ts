import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary } from '@/calculators/savedCalculation';
import type { Translate } from '@/i18n/translator';
import { STATUS_APPEARANCES } from '@/theme/tones';

import { DATA_SOURCE_APPEARANCES, PACK_DELETED_APPEARANCE, type BadgeProps } from '../common/Badge';

type Findings = Pick<CalculationSummary, 'failedCheckCount' | 'warningCount'>;

/** The counts of failed checks and of warnings that are not zero, in that order. */
export function listFindingBadges(findings: Findings, t: Translate): BadgeProps[] {
  const counts = [
    { status: 'fail', key: 'savedWork.failedCheckCount', count: findings.failedCheckCount },
    { status: 'warning', key: 'savedWork.warningCount', count: findings.warningCount },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ status, key, count }) => ({ ...STATUS_APPEARANCES[status], label: t(key, { count }) }));
}

export function listRecordBadges(record: CalculationSummary, t: Translate): BadgeProps[] {
  const { isFavorite, dataSource, deletedPackIds, calculatorId } = record;
  const badges: (BadgeProps | false)[] = [
    isFavorite && { tone: 'accent', icon: 'star', label: t('savedWork.favorite') },
    ...listFindingBadges(record, t),
    dataSource !== 'none' && {
      ...DATA_SOURCE_APPEARANCES[dataSource],
      label: t(`common.dataSource.${dataSource}`),
    },
    deletedPackIds.length > 0 && { ...PACK_DELETED_APPEARANCE, label: t('common.packDeleted') },
    !findCalculator(calculatorId) && {
      tone: 'neutral',
      icon: 'arrow-up-circle',
      label: t('savedWork.record.unknownCalculator.badge'),
    },
  ];
  return badges.filter((badge) => badge !== false);
}
