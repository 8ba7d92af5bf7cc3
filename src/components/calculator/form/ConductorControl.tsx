import { describeConductorCount, describeRowValues } from '@/cable-packs/describePack';
import { describePackName } from '@/cable-packs/examplePack';
import { describeConductor } from '@/calculators/core/conductor';
import type { ConductorField } from '@/calculators/core/fields';
import { useFieldError, useFieldLabel } from '@/hooks/calculator/useCalculatorController';
import { useConductorField, type ConductorSelection } from '@/hooks/packs/useConductorField';
import { useFormatter } from '@/hooks/useFormatter';
import { FACT_SEPARATOR } from '@/i18n/displayValue';
import type { Formatter } from '@/i18n/formatter';

import { LabeledControl } from '../../common/LabeledControl';
import { PickerField } from '../../common/PickerField';
import { ConductorSheet } from '../../packs/ConductorSheet';
import { SelectionNotes } from '../../packs/SelectionNotes';

function formatSelection(
  selections: readonly ConductorSelection[],
  { t, formatValue }: Formatter,
): { valueText: string | undefined; description?: string } {
  const rows = selections.flatMap(({ snapshots }) => snapshots);
  const [firstRow] = rows;
  const reference = selections[0]?.reference;
  if (!firstRow || !reference) return { valueText: undefined };

  if ('filter' in reference) {
    const { material, size } = reference.filter;
    const items = [
      formatValue(describeConductorCount(rows.length)),
      ...(material === 'all' ? [] : [t(`common.materials.${material}`)]),
      ...(size === 'all' ? [] : [t(`packs.sizes.${size}`)]),
    ];
    return {
      valueText: formatValue(describePackName(firstRow)),
      description: items.join(FACT_SEPARATOR),
    };
  }
  return {
    valueText: formatValue({ items: rows.map(describeConductor) }),
    description: rows.length === 1 ? formatValue(describeRowValues(firstRow, '\n')) : undefined,
  };
}

export function ConductorControl({ field }: { field: ConductorField }) {
  const formatter = useFormatter();
  const label = useFieldLabel(field);
  const controller = useConductorField(field);
  return (
    <LabeledControl label={label}>
      <PickerField
        label={label}
        {...formatSelection(controller.selections, formatter)}
        hasError={useFieldError(field.name) !== undefined}
        onPress={controller.openSheet}
      />
      <SelectionNotes controller={controller} />
      {controller.sheet && <ConductorSheet label={label} fieldController={controller} />}
    </LabeledControl>
  );
}
