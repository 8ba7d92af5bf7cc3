import { createMessage, type Message } from '@/i18n/displayValue';

import {
  createPositiveRange,
  phaseCountField,
  powerFactorField,
  supplyVoltageField,
} from '../core/electricalFields';
import type { Field, NumberField, Range, Section } from '../core/fields';

/** A factor outside `range` that fits it after division by 100 was probably typed in percent. */
function createPercentHint(range: Range) {
  return (value: number): Message | undefined => {
    const suggestion = value / 100;
    const isLikelyPercent = value >= 10 && suggestion >= range.minimum;
    return isLikelyPercent && suggestion <= range.maximum
      ? createMessage('cables.errors.factorAsPercent', { suggestion })
      : undefined;
  };
}

const DERATING_RANGE = createPositiveRange(1);
const CONTINUOUS_LOAD_RANGE: Range = { minimum: 1, maximum: 3 };

export const circuitFields = {
  phaseCount: phaseCountField,
  voltage: supplyVoltageField,
  length: {
    type: 'number',
    name: 'length',
    labelKey: 'cables.fields.length',
    unit: 'm',
    unitPicker: { units: ['m', 'ft', 'km'], symbol: 'L', preference: 'length' },
    range: createPositiveRange(100_000),
    isHalfWidth: true,
  },
  powerFactor: { ...powerFactorField, isHalfWidth: true },
  parallelSetCount: {
    type: 'number',
    name: 'parallelSetCount',
    labelKey: 'cables.fields.parallelSetCount',
    range: { minimum: 1, maximum: 50 },
    isInteger: true,
    defaultValue: '1',
    isHalfWidth: true,
  },
  deratingFactor: {
    type: 'number',
    name: 'deratingFactor',
    labelKey: 'cables.fields.deratingFactor',
    hintKey: 'cables.hints.deratingFactor',
    range: DERATING_RANGE,
    explainRangeError: createPercentHint(DERATING_RANGE),
    defaultValue: '1',
    isHalfWidth: true,
  },
  upstreamDropPercent: {
    type: 'number',
    name: 'upstreamDropPercent',
    labelKey: 'cables.fields.upstreamDropPercent',
    hintKey: 'cables.hints.upstreamDropPercent',
    unit: 'percent',
    range: { minimum: 0, maximum: 50 },
    defaultValue: '0',
  },
  branchLimitPercent: {
    type: 'number',
    name: 'branchLimitPercent',
    labelKey: 'cables.fields.branchLimitPercent',
    summaryKey: 'cables.summaries.branchLimit',
    unit: 'percent',
    range: createPositiveRange(100),
    defaultValue: '3',
    isHalfWidth: true,
  },
  totalLimitPercent: {
    type: 'number',
    name: 'totalLimitPercent',
    labelKey: 'cables.fields.totalLimitPercent',
    summaryKey: 'cables.summaries.totalLimit',
    hintKey: 'cables.hints.limits',
    unit: 'percent',
    range: createPositiveRange(100),
    defaultValue: '5',
    isHalfWidth: true,
  },
} satisfies Record<string, Field>;

export const continuousLoadFactorField: NumberField = {
  type: 'number',
  name: 'continuousLoadFactor',
  labelKey: 'cables.fields.continuousLoadFactor',
  hintKey: 'cables.hints.continuousLoadFactor',
  range: CONTINUOUS_LOAD_RANGE,
  explainRangeError: createPercentHint(CONTINUOUS_LOAD_RANGE),
  defaultValue: '1',
};

interface CalculatorFields {
  loadFields: Field[];
  conductorField: Field;
  assumptionFields?: Field[];
}

/** Places one calculator's own fields among those that all cable calculators share. */
export function createCableSections(fields: CalculatorFields): Section[] {
  const { phaseCount, voltage, length, powerFactor, ...defaultedFields } = circuitFields;
  const { loadFields, conductorField, assumptionFields = [] } = fields;
  return [
    { fields: [phaseCount, voltage, ...loadFields, length, powerFactor, conductorField] },
    {
      heading: { titleKey: 'cables.installationSection', icon: 'options-outline' },
      fields: [...assumptionFields, ...Object.values(defaultedFields)],
    },
  ];
}
