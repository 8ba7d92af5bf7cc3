import {
  apparentPowerField,
  createPositiveRange,
  impedanceField,
  POWER_RANGE,
} from '../../core/electricalFields';
import type { Field, Section } from '../../core/fields';

export const transformerFields = {
  transformerRating: {
    ...apparentPowerField,
    name: 'transformerRating',
    labelKey: 'powerFactor.harmonics.rating',
    unitPicker: { units: ['kVA', 'MVA'], symbol: 'S_t' },
  },
  transformerImpedancePercent: {
    ...impedanceField,
    name: 'transformerImpedancePercent',
    labelKey: 'powerFactor.harmonics.impedance',
    summaryKey: 'powerFactor.summaries.impedance',
  },
  upstreamShortCircuitPower: {
    type: 'number',
    name: 'upstreamShortCircuitPower',
    labelKey: 'powerFactor.harmonics.upstreamPower',
    hintKey: 'powerFactor.harmonics.upstreamPowerHint',
    unit: 'MVA',
    unitPicker: { units: ['kVA', 'MVA'], symbol: 'S_up' },
    range: createPositiveRange(1_000_000),
    isOptional: true,
  },
  nonlinearLoad: {
    ...apparentPowerField,
    name: 'nonlinearLoad',
    labelKey: 'powerFactor.harmonics.nonlinearLoad',
    hintKey: 'powerFactor.harmonics.nonlinearLoadHint',
    unitPicker: { units: ['kVA', 'MVA'], symbol: 'S_nl' },
    range: { ...POWER_RANGE, minimum: 0 },
    isOptional: true,
  },
} satisfies Record<string, Field>;

export const transformerSection: Section = {
  heading: {
    titleKey: 'powerFactor.harmonics.title',
    icon: 'pulse-outline',
    switch: { name: 'hasTransformer', descriptionKey: 'powerFactor.harmonics.description' },
  },
  fields: Object.values(transformerFields),
};
