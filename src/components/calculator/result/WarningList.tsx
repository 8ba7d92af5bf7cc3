import { describeWarning } from '@/calculators/core/describeResult';
import type { Warning } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';

import { Callout } from '../../common/Callout';
import { ExpandableText } from '../../common/ExpandableText';

export function WarningList({ warnings }: { warnings: Warning[] }) {
  const { formatValue } = useFormatter();
  return warnings.map((warning, index) => {
    const { title, body } = describeWarning(warning);
    return (
      <Callout
        key={`${index}:${warning.code}`}
        tone="warning"
        icon="warning"
        title={formatValue(title)}
      >
        <ExpandableText text={formatValue(body)} actionColor="warning" />
      </Callout>
    );
  });
}
