import { continuousLoadFactorField } from '../cables/fields';
import { currentField } from '../core/electricalFields';
import type { Field } from '../core/fields';

export const fields = {
  chargerCurrent: {
    ...currentField,
    name: 'chargerCurrent',
    labelKey: 'cables.evFeeder.chargerCurrent',
    hintKey: 'cables.evFeeder.chargerCurrentHint',
    unitPicker: { units: ['mA', 'A', 'kA'], symbol: 'I_c' },
    isHalfWidth: true,
  },
  chargerCount: {
    type: 'number',
    name: 'chargerCount',
    labelKey: 'cables.evFeeder.chargerCount',
    range: { minimum: 1, maximum: 1000 },
    isInteger: true,
    defaultValue: '1',
    isHalfWidth: true,
  },
  continuousLoadFactor: {
    ...continuousLoadFactorField,
    summaryKey: 'cables.summaries.continuousLoadFactor',
    defaultValue: '1.25',
  },
  conductors: {
    type: 'conductor',
    name: 'conductors',
    labelKey: 'cables.evFeeder.conductors',
    selection: 'multiple',
    maximumCount: 6,
  },
} satisfies Record<string, Field>;
