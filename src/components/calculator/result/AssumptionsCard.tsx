import type { Assumption } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';

import { Card } from '../../common/Card';
import { ExpandableText } from '../../common/ExpandableText';

export function AssumptionsCard({ assumptions }: { assumptions: Assumption[] }) {
  const { t, formatValue } = useFormatter();
  const text = assumptions.map((assumption) => `•\u00A0${formatValue(assumption)}`).join('\n');
  return (
    <Card title={t('common.result.assumptions')}>
      <ExpandableText text={text} />
    </Card>
  );
}
