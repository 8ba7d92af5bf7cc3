import { getUnitFieldName, type NumberField } from '@/calculators/core/fields';
import { useCalculatorController, useFieldText } from '@/hooks/calculator/useCalculatorController';

import { UnitLabel, UnitPicker } from '../../common/UnitPicker';

export function FieldUnit({ field, fieldLabel }: { field: NumberField; fieldLabel: string }) {
  const { form } = useCalculatorController();
  const unitName = getUnitFieldName(field);
  const selectedUnit = useFieldText(unitName);
  if (!field.unit) return null;
  if (!field.unitPicker) return <UnitLabel unit={field.unit} />;
  const { units } = field.unitPicker;
  return (
    <UnitPicker
      fieldLabel={fieldLabel}
      units={units}
      value={units.find((unit) => unit === selectedUnit) ?? field.unit}
      onChange={(unit) => form.setValue(unitName, unit)}
    />
  );
}
