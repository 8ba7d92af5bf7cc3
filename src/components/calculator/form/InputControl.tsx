import { resolveDynamic, type NumberField, type TextField } from '@/calculators/core/fields';
import {
  useCalculatorController,
  useDraftSelector,
  useFieldError,
  useFieldLabel,
  useFieldText,
} from '@/hooks/calculator/useCalculatorController';

import { LabeledInput } from '../../common/LabeledInput';
import { FieldUnit } from './FieldUnit';

export function InputControl({ field }: { field: NumberField | TextField }) {
  const { form, fieldFocus, calculate } = useCalculatorController();
  const { name } = field;
  const label = useFieldLabel(field);
  const isNumber = field.type === 'number';
  const isOptional = useDraftSelector(
    (draft) => isNumber && resolveDynamic(field.isOptional ?? false, draft),
  );
  const numberInputMode = isNumber && field.isInteger ? 'numeric' : 'decimal';
  return (
    <LabeledInput
      ref={(input) => {
        fieldFocus.inputs.set(name, input);
      }}
      label={label}
      isOptional={isOptional}
      value={useFieldText(name)}
      hasError={useFieldError(name) !== undefined}
      inputMode={isNumber ? numberInputMode : 'text'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={(text) => form.setValue(name, text)}
      onFocus={() => fieldFocus.focusStore.getState().setFocus(name)}
      onSubmitEditing={calculate}
      trailing={isNumber && <FieldUnit field={field} fieldLabel={label} />}
    />
  );
}
