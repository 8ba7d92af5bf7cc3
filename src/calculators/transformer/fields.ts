import { createMessage } from '@/i18n/displayValue';

import {
  activePowerField,
  apparentPowerField,
  currentField,
  phaseCountField,
  powerFactorField,
  impedanceField,
  supplyVoltageField,
} from '../core/electricalFields';
import type { ChoiceField, Field, NumberField, Section } from '../core/fields';

function createWindingVoltageField(side: 'primary' | 'secondary', symbol: string): NumberField {
  return {
    ...supplyVoltageField,
    name: `${side}Voltage`,
    labelKey: (state) =>
      state.phaseCount === '3' ? `transformer.${side}LineVoltage` : `transformer.${side}Voltage`,
    unitPicker: { units: ['V', 'kV'], symbol },
    shortcuts: undefined,
  };
}

const solveFor: ChoiceField<'current' | 'ratedPower'> = {
  type: 'choice',
  name: 'solveFor',
  labelKey: 'form.solveFor',
  control: 'segments',
  defaultValue: 'current',
  options: [
    { value: 'current', label: createMessage('form.current') },
    { value: 'ratedPower', label: createMessage('transformer.rating') },
  ],
};

const loadMode: ChoiceField<'none' | 'apparentPower' | 'activePower' | 'loadCurrent'> = {
  type: 'choice',
  name: 'loadMode',
  labelKey: 'transformer.load',
  control: 'chips',
  defaultValue: 'none',
  options: [
    { value: 'none', label: createMessage('transformer.loadModes.none') },
    { value: 'apparentPower', label: 'kVA' },
    { value: 'activePower', label: createMessage('transformer.loadModes.activePower') },
    { value: 'loadCurrent', label: createMessage('form.current') },
  ],
};

const nameplateFields = {
  solveFor,
  phaseCount: phaseCountField,
  ratedPower: {
    ...apparentPowerField,
    name: 'ratedPower',
    labelKey: 'transformer.ratedPower',
    unitPicker: { units: ['VA', 'kVA', 'MVA'], symbol: 'S_n' },
    isVisible: (state) => state.solveFor === 'current',
  },
  ratedSecondaryCurrent: {
    ...currentField,
    name: 'ratedSecondaryCurrent',
    labelKey: 'transformer.ratedSecondaryCurrent',
    unitPicker: { units: ['mA', 'A', 'kA'], symbol: 'I_2' },
    isVisible: (state) => state.solveFor === 'ratedPower',
  },
  secondaryVoltage: createWindingVoltageField('secondary', 'V_2'),
  primaryVoltage: { ...createWindingVoltageField('primary', 'V_1'), isOptional: true },
  impedancePercent: {
    ...impedanceField,
    hintKey: 'transformer.impedanceHint',
    isOptional: true,
  },
} satisfies Record<string, Field>;

const loadFields = {
  loadMode,
  apparentPower: {
    ...apparentPowerField,
    isVisible: (state) => state.loadMode === 'apparentPower',
  },
  activePower: {
    ...activePowerField,
    isHalfWidth: true,
    isVisible: (state) => state.loadMode === 'activePower',
  },
  powerFactor: {
    ...powerFactorField,
    isHalfWidth: true,
    isVisible: (state) => state.loadMode === 'activePower',
  },
  loadCurrent: {
    ...currentField,
    name: 'loadCurrent',
    labelKey: 'transformer.loadCurrent',
    isVisible: (state) => state.loadMode === 'loadCurrent',
  },
} satisfies Record<string, Field>;

export const fields = { ...nameplateFields, ...loadFields };

export const sections: Section[] = [
  { fields: Object.values(nameplateFields) },
  { fields: Object.values(loadFields) },
];
