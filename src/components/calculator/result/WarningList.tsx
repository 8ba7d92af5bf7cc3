import { describeWarning, getWarningStatus } from '@/calculators/core/describeResult';
import type { Warning } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { STATUS_APPEARANCES, TONES } from '@/theme/tones';

import { Callout } from '../../common/Callout';
import { ExpandableText } from '../../common/ExpandableText';

export function WarningList({ warnings }: { warnings: Warning[] }) {
  const { formatValue } = useFormatter();
  return warnings.map((warning, index) => {
    const { title, body } = describeWarning(warning);
    const { tone, icon } = STATUS_APPEARANCES[getWarningStatus(warning)];
    return (
      <Callout key={`${index}:${warning.code}`} tone={tone} icon={icon} title={formatValue(title)}>
        <ExpandableText text={formatValue(body)} actionColor={TONES[tone].foreground} />
      </Callout>
    );
  });
}
