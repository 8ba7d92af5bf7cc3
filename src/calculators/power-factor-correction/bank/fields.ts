import { createMessage } from '@/i18n/displayValue';

import { activePowerField, POWER_RANGE, voltageField } from '../../core/electricalFields';
import {
  isSectionIncluded,
  type Field,
  type FormState,
  type Section,
  type Suggestion,
} from '../../core/fields';
import { supplyFields, supplySection } from '../supply/fields';

export const MAXIMUM_STAGE_COUNT = 24;

/** Inrush reactors of under 1 % exist, so a likely fraction gets a suggestion and no error. */
function suggestDetuningPercent(value: number): Suggestion | undefined {
  const isLikelyFraction = value >= 0.04 && value <= 0.15;
  if (!isLikelyFraction) return undefined;
  return { message: createMessage('powerFactor.bank.detuningSuggestion'), value: value * 100 };
}

function hasSupply(state: FormState): boolean {
  return isSectionIncluded(supplySection, state);
}

export const bankFields = {
  stageSize: {
    type: 'number',
    name: 'stageSize',
    labelKey: 'powerFactor.bank.stageSize',
    summaryKey: 'powerFactor.summaries.stageSize',
    unit: 'kvar',
    unitPicker: { units: ['var', 'kvar', 'Mvar'], symbol: 'Q_n' },
    range: POWER_RANGE,
  },
  stageCount: {
    type: 'number',
    name: 'stageCount',
    labelKey: 'powerFactor.bank.stageCount',
    hintKey: 'powerFactor.bank.stageCountHint',
    range: { minimum: 1, maximum: MAXIMUM_STAGE_COUNT },
    isInteger: true,
    isOptional: true,
  },
  detuningPercent: {
    type: 'number',
    name: 'detuningPercent',
    labelKey: 'powerFactor.bank.detuning',
    summaryKey: 'powerFactor.summaries.detuning',
    unit: 'percent',
    range: { minimum: 0, maximum: 30 },
    shortcuts: [5.67, 7, 14],
    getSuggestion: suggestDetuningPercent,
    isOptional: true,
  },
  minimumLoad: {
    ...activePowerField,
    name: 'minimumLoad',
    labelKey: 'powerFactor.bank.minimumLoad',
    hintKey: 'powerFactor.bank.minimumLoadHint',
    unitPicker: { units: ['W', 'kW', 'MW'], symbol: 'P_min' },
    range: { ...POWER_RANGE, minimum: 0 },
    isOptional: true,
  },
  capacitorVoltage: {
    ...voltageField,
    name: 'capacitorVoltage',
    labelKey: 'powerFactor.bank.capacitorVoltage',
    hintKey: 'powerFactor.bank.capacitorVoltageHint',
    unitPicker: { units: ['V', 'kV'], symbol: 'V_n' },
    isOptional: true,
    isVisible: hasSupply,
  },
  capacitorFrequency: {
    ...supplyFields.frequency,
    name: 'capacitorFrequency',
    labelKey: 'powerFactor.bank.capacitorFrequency',
    control: 'chips',
    isOptional: true,
    isVisible: hasSupply,
  },
} satisfies Record<string, Field>;

export const bankSection: Section = {
  heading: {
    titleKey: 'powerFactor.bank.title',
    icon: 'albums-outline',
    switch: { name: 'hasBank', descriptionKey: 'powerFactor.bank.description' },
  },
  fields: Object.values(bankFields),
};
