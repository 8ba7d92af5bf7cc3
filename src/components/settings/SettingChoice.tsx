import { LabeledControl } from '../common/LabeledControl';
import { SegmentedControl, type SelectProps } from '../common/SegmentedControl';

interface SettingChoiceProps<Value extends string> extends Omit<SelectProps<Value>, 'options'> {
  values: readonly Value[];
  getLabel?: (value: Value) => string;
}

export function SettingChoice<Value extends string>({
  values,
  getLabel = String,
  ...selectProps
}: SettingChoiceProps<Value>) {
  const options = values.map((value) => ({ value, label: getLabel(value) }));
  return (
    <LabeledControl label={selectProps.label}>
      <SegmentedControl {...selectProps} options={options} />
    </LabeledControl>
  );
}
