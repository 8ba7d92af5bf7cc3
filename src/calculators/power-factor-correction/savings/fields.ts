import { createMessage } from '@/i18n/displayValue';

import { createPositiveRange, powerFactorField } from '../../core/electricalFields';
import type { ChoiceField, Field, FormState, Section } from '../../core/fields';

const TARIFF_TYPES = ['kvaDemand', 'adjustedDemand', 'excessReactiveEnergy'] as const;

export type TariffType = (typeof TARIFF_TYPES)[number];

const tariffType: ChoiceField<TariffType> = {
  type: 'choice',
  name: 'tariffType',
  labelKey: 'powerFactor.savings.tariffType',
  control: 'picker',
  dependentName: 'tariffRate',
  options: TARIFF_TYPES.map((value) => ({
    value,
    label: createMessage(`powerFactor.savings.tariffs.${value}.name`),
    description: createMessage(`powerFactor.savings.tariffs.${value}.description`),
  })),
};

function getRateLabelKey(state: FormState) {
  const type = TARIFF_TYPES.find((value) => value === state.tariffType);
  return type ? (`powerFactor.savings.tariffs.${type}.rate` as const) : 'powerFactor.savings.rate';
}

// Money has no currency, so the ranges leave room for currencies with a very small unit.
export const savingsFields = {
  tariffType,
  tariffRate: {
    type: 'number',
    name: 'tariffRate',
    labelKey: getRateLabelKey,
    summaryKey: 'powerFactor.summaries.rate',
    range: createPositiveRange(1e9),
  },
  thresholdPowerFactor: {
    ...powerFactorField,
    name: 'thresholdPowerFactor',
    labelKey: 'powerFactor.savings.threshold',
    hintKey: 'powerFactor.savings.thresholdHint',
    isVisible: (state) =>
      state.tariffType === 'adjustedDemand' || state.tariffType === 'excessReactiveEnergy',
  },
  installedCost: {
    type: 'number',
    name: 'installedCost',
    labelKey: 'powerFactor.savings.installedCost',
    summaryKey: 'powerFactor.summaries.cost',
    hintKey: 'powerFactor.savings.installedCostHint',
    range: { minimum: 0, maximum: 1e13 },
    isOptional: true,
  },
} satisfies Record<string, Field>;

export const savingsSection: Section = {
  heading: {
    titleKey: 'powerFactor.savings.title',
    icon: 'cash-outline',
    switch: { name: 'hasSavings', descriptionKey: 'powerFactor.savings.description' },
  },
  fields: Object.values(savingsFields),
};
