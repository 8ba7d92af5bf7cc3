import { createMessage, type Message } from '@/i18n/displayValue';

import { currentField, voltageField } from '../core/electricalFields';
import type { ChoiceField, Field, NumberField, Section } from '../core/fields';

/** The cell temperature of standard test conditions, at which a module is rated. */
export const REFERENCE_TEMPERATURE_DEG_C = 25;

const COEFFICIENT_RANGE = { minimum: -1, maximum: -0.05 };

/** Names the likely mistake behind a `value` outside `COEFFICIENT_RANGE`. */
function explainCoefficientError(value: number): Message {
  const magnitude = Math.abs(value);
  if (magnitude >= 0.001 && magnitude <= 0.01) {
    return createMessage('pvString.errors.coefficientAsFraction', { suggestion: -100 * magnitude });
  }
  // The Isc coefficient, about +0.05 %/°C, is printed next to that of Voc on a datasheet.
  if (value > 0.01 && value < 0.1) return createMessage('pvString.errors.coefficientOfCurrent');
  if (value >= 0.1 && value <= 1) {
    return createMessage('pvString.errors.coefficientPositive', { suggestion: -value });
  }
  if (magnitude >= 10) return createMessage('pvString.errors.coefficientInMillivolts');
  return createMessage('pvString.errors.coefficientRange', COEFFICIENT_RANGE);
}

const coefficientField = {
  type: 'number',
  unit: 'percentPerDegC',
  range: COEFFICIENT_RANGE,
  explainRangeError: explainCoefficientError,
  isHalfWidth: true,
} satisfies Partial<NumberField>;

const temperatureField = {
  type: 'number',
  unit: 'degC',
  unitPicker: { units: ['degC', 'degF'], symbol: 'T', preference: 'temperature' },
  isHalfWidth: true,
} satisfies Partial<NumberField>;

const countField = {
  type: 'number',
  range: { minimum: 1, maximum: 1000 },
  isInteger: true,
  isHalfWidth: true,
} satisfies Partial<NumberField>;

const dcVoltageField = { ...voltageField, isHalfWidth: true };
const dcCurrentField = { ...currentField, unitPicker: undefined, isHalfWidth: true };

const temperatureCorrectionMode: ChoiceField<'coefficient' | 'factor'> = {
  type: 'choice',
  name: 'temperatureCorrectionMode',
  labelKey: 'pvString.fields.temperatureCorrectionMode',
  control: 'segments',
  defaultValue: 'coefficient',
  options: [
    { value: 'coefficient', label: createMessage('pvString.fields.coefficientMode') },
    { value: 'factor', label: createMessage('pvString.fields.factorMode') },
  ],
};

const stringFields = {
  moduleVoc: {
    ...dcVoltageField,
    name: 'moduleVoc',
    labelKey: 'pvString.fields.moduleVoc',
    unitPicker: undefined,
  },
  moduleImp: { ...dcCurrentField, name: 'moduleImp', labelKey: 'pvString.fields.moduleImp' },
  moduleCount: { ...countField, name: 'moduleCount', labelKey: 'pvString.fields.moduleCount' },
  stringCount: {
    ...countField,
    name: 'stringCount',
    labelKey: 'pvString.fields.stringCount',
    defaultValue: '1',
  },
} satisfies Record<string, Field>;

const coldFields = {
  temperatureCorrectionMode,
  vocCoefficient: {
    ...coefficientField,
    name: 'vocCoefficient',
    labelKey: 'pvString.fields.vocCoefficient',
    hintKey: 'pvString.hints.vocCoefficient',
    isVisible: (state) => state.temperatureCorrectionMode === 'coefficient',
  },
  minimumTemperature: {
    ...temperatureField,
    name: 'minimumTemperature',
    labelKey: 'pvString.fields.minimumTemperature',
    unitPicker: { ...temperatureField.unitPicker, symbol: 'T_min' },
    range: { minimum: -90, maximum: REFERENCE_TEMPERATURE_DEG_C },
    explainRangeError: (value) =>
      value > REFERENCE_TEMPERATURE_DEG_C
        ? createMessage('pvString.errors.temperatureAboveReference')
        : undefined,
    isVisible: (state) => state.temperatureCorrectionMode === 'coefficient',
  },
  coldFactor: {
    type: 'number',
    name: 'coldFactor',
    labelKey: 'pvString.fields.coldFactor',
    hintKey: 'pvString.hints.coldFactor',
    range: { minimum: 1, maximum: 2 },
    isVisible: (state) => state.temperatureCorrectionMode === 'factor',
  },
} satisfies Record<string, Field>;

const inverterFields = {
  inverterMaximumVoltage: {
    ...dcVoltageField,
    name: 'inverterMaximumVoltage',
    labelKey: 'pvString.fields.inverterMaximumVoltage',
    unitPicker: { units: ['V', 'kV'], symbol: 'V_max' },
  },
  mpptMaximumCurrent: {
    ...dcCurrentField,
    name: 'mpptMaximumCurrent',
    labelKey: 'pvString.fields.mpptMaximumCurrent',
  },
} satisfies Record<string, Field>;

const shortCircuitFields = {
  moduleIsc: { ...dcCurrentField, name: 'moduleIsc', labelKey: 'pvString.fields.moduleIsc' },
  mpptMaximumShortCircuitCurrent: {
    ...dcCurrentField,
    name: 'mpptMaximumShortCircuitCurrent',
    labelKey: 'pvString.fields.mpptMaximumShortCircuitCurrent',
  },
  iscFactor: {
    type: 'number',
    name: 'iscFactor',
    labelKey: 'pvString.fields.iscFactor',
    hintKey: 'pvString.hints.iscFactor',
    range: { minimum: 1, maximum: 2 },
    defaultValue: '1.25',
  },
} satisfies Record<string, Field>;

const hotFields = {
  moduleVmp: {
    ...stringFields.moduleVoc,
    name: 'moduleVmp',
    labelKey: 'pvString.fields.moduleVmp',
  },
  mpptMinimumVoltage: {
    ...dcVoltageField,
    name: 'mpptMinimumVoltage',
    labelKey: 'pvString.fields.mpptMinimumVoltage',
    unitPicker: { units: ['V', 'kV'], symbol: 'V_min' },
  },
  vmpCoefficient: {
    ...coefficientField,
    name: 'vmpCoefficient',
    labelKey: 'pvString.fields.vmpCoefficient',
    hintKey: 'pvString.hints.vmpCoefficient',
  },
  maximumCellTemperature: {
    ...temperatureField,
    name: 'maximumCellTemperature',
    labelKey: 'pvString.fields.maximumCellTemperature',
    hintKey: 'pvString.hints.maximumCellTemperature',
    unitPicker: { ...temperatureField.unitPicker, symbol: 'T_max' },
    range: { minimum: REFERENCE_TEMPERATURE_DEG_C, maximum: 100 },
  },
} satisfies Record<string, Field>;

export const fields = {
  ...stringFields,
  ...coldFields,
  ...inverterFields,
  ...shortCircuitFields,
  ...hotFields,
};

export const shortCircuitSection: Section = {
  heading: {
    titleKey: 'pvString.checks.shortCircuitCurrent',
    icon: 'flash-outline',
    switch: { name: 'hasShortCircuitCheck', descriptionKey: 'pvString.hints.shortCircuitSection' },
  },
  fields: Object.values(shortCircuitFields),
};

export const hotVoltageSection: Section = {
  heading: {
    titleKey: 'pvString.checks.hotVoltage',
    icon: 'thermometer-outline',
    switch: { name: 'hasHotVoltageCheck', descriptionKey: 'pvString.hints.hotVoltageSection' },
  },
  fields: Object.values(hotFields),
};

export const sections: Section[] = [
  { fields: Object.values(stringFields) },
  { fields: Object.values(coldFields) },
  { fields: Object.values(inverterFields) },
  shortCircuitSection,
  hotVoltageSection,
];
