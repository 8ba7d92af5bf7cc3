import { useState } from 'react';

import type { ChoiceField } from '@/calculators/core/fields';
import {
  useCalculatorController,
  useFieldError,
  useFieldLabel,
  useFieldText,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWindowNarrow } from '@/hooks/useWindowClass';

import { Chip, ChipGroup } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { LabeledControl } from '../../common/LabeledControl';
import { OptionSheet } from '../../common/OptionSheet';
import { PickerField } from '../../common/PickerField';
import { SegmentedControl, type SelectProps } from '../../common/SegmentedControl';
import { TextButton } from '../../common/TextButton';

type ControlProps = SelectProps<string> & { hasError: boolean };

function ChipsControl({ label, options, value, onChange }: ControlProps) {
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

function PickerControl({ hasError, ...selectProps }: ControlProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selectProps.options.find(({ value }) => value === selectProps.value);
  return (
    <>
      <PickerField
        label={selectProps.label}
        valueText={selectedOption?.label}
        description={selectedOption?.description}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selectProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const CONTROLS = { segments: SegmentedControl, chips: ChipsControl, picker: PickerControl };

export function ChoiceControl({ field }: { field: ChoiceField }) {
  const { t, formatValue } = useFormatter();
  const { form, changeValues } = useCalculatorController();
  const { name, swapWith, dependentName, isOptional } = field;
  const label = useFieldLabel(field);
  const value = useFieldText(name);
  const hasError = useFieldError(name) !== undefined;
  const SwapButton = useIsWindowNarrow() ? IconButton : TextButton;
  const Control = CONTROLS[field.control];
  const options = field.options.map((option) => ({
    value: option.value,
    label: formatValue(option.label),
    description: option.description === undefined ? undefined : formatValue(option.description),
  }));

  function selectValue(selectedValue: string) {
    if (dependentName && value !== '' && selectedValue !== value)
      changeValues({ [dependentName]: '' });
    // Pressing the selected option of an optional choice clears it.
    changeValues({ [name]: isOptional && selectedValue === value ? '' : selectedValue });
  }

  const swapButton = swapWith !== undefined && (
    <SwapButton
      color="accent"
      icon="swap-vertical"
      label={t('calculator.swap')}
      onPress={() => changeValues({ [name]: form.getValues(swapWith), [swapWith]: value })}
    />
  );

  return (
    <LabeledControl label={label} isOptional={isOptional} action={swapButton}>
      <Control
        label={label}
        options={options}
        value={value || undefined}
        hasError={hasError}
        onChange={selectValue}
      />
    </LabeledControl>
  );
}
