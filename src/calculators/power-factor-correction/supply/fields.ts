import { phaseCountField, supplyVoltageField } from '../../core/electricalFields';
import type { ChoiceField, Field, Section } from '../../core/fields';

const frequency: ChoiceField<'50' | '60'> = {
  type: 'choice',
  name: 'frequency',
  labelKey: 'powerFactor.supply.frequency',
  control: 'segments',
  options: [
    { value: '50', label: { value: 50, unit: 'Hz' } },
    { value: '60', label: { value: 60, unit: 'Hz' } },
  ],
};

export const supplyFields = {
  phaseCount: phaseCountField,
  voltage: supplyVoltageField,
  frequency,
} satisfies Record<string, Field>;

export const supplySection: Section = {
  heading: {
    titleKey: 'powerFactor.supply.title',
    icon: 'flash-outline',
    switch: {
      name: 'hasSupply',
      descriptionKey: 'powerFactor.supply.description',
      isForced: (state) => state.loadMode === 'measured',
    },
  },
  fields: Object.values(supplyFields),
};
