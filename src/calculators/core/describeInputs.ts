import { createMessage } from '@/i18n/displayValue';

import { explainConversion } from './convertUnit';
import { resolveDynamic, type FormValues } from './fields';
import type { CalculatorInputs } from './inputs';
import type { CalculationResult, DataSource, Step } from './result';
import { UNITS } from './units';
import type { FieldInput } from './validateField';

type InputDescription = Pick<
  CalculationResult,
  'formValues' | 'inputGroups' | 'conductors' | 'dataSource' | 'steps'
>;

function collectFormValues({ sectionInputs }: CalculatorInputs): FormValues {
  const formValues: FormValues = {};
  for (const { section, fieldInputs } of sectionInputs) {
    const switchName = section.heading?.switch?.name;
    if (switchName) formValues[switchName] = true;
    for (const input of fieldInputs) Object.assign(formValues, input.formValues);
  }
  return formValues;
}

function listConversionSteps({ field, number }: FieldInput, formValues: FormValues): Step[] {
  if (field.type !== 'number' || !field.unit || !field.unitPicker) return [];
  if (!number?.enteredUnit || number.enteredUnit === field.unit) return [];
  const label = createMessage('form.conversionStep', {
    label: createMessage(resolveDynamic(field.labelKey, formValues)),
    fromUnit: UNITS[number.enteredUnit].symbol,
    toUnit: UNITS[field.unit].symbol,
  });
  const conversion = explainConversion(number.enteredValue, number.enteredUnit, field.unit);
  return [{ label, symbol: field.unitPicker.symbol, ...conversion }];
}

function getDataSource(conductors: CalculationResult['conductors']): DataSource {
  if (conductors.length === 0) return 'none';
  const isAllExample = conductors.every(({ verification }) => verification === 'example');
  return isAllExample ? 'example' : 'unverified';
}

/** Derives the parts of a result that depend only on its inputs, including unit conversions. */
export function describeInputs(inputs: CalculatorInputs): InputDescription {
  const formValues = collectFormValues(inputs);
  const allInputs = inputs.sectionInputs.flatMap(({ fieldInputs }) => fieldInputs);
  const conductors = allInputs.flatMap((input) => input.conductors ?? []);
  const inputGroups = inputs.sectionInputs.map(({ section, fieldInputs }) => ({
    title: section.heading && createMessage(section.heading.titleKey),
    entries: fieldInputs.map(({ field, displayValue }) => ({
      label: createMessage(resolveDynamic(field.labelKey, formValues)),
      value: displayValue,
    })),
  }));
  return {
    formValues,
    inputGroups: inputGroups.filter(({ entries }) => entries.length > 0),
    conductors,
    dataSource: getDataSource(conductors),
    steps: allInputs.flatMap((input) => listConversionSteps(input, formValues)),
  };
}
