import { createMessage } from '@/i18n/displayValue';

import {
  activePowerField,
  currentField,
  phaseCountField,
  powerFactorField,
  supplyVoltageField,
} from '../core/electricalFields';
import type { ChoiceField, Field } from '../core/fields';

const solveFor: ChoiceField<'power' | 'current' | 'voltage'> = {
  type: 'choice',
  name: 'solveFor',
  labelKey: 'form.solveFor',
  control: 'segments',
  defaultValue: 'power',
  options: [
    { value: 'power', label: createMessage('threePhasePower.power') },
    { value: 'current', label: createMessage('form.current') },
    { value: 'voltage', label: createMessage('form.voltage') },
  ],
};

export const fields = {
  solveFor,
  phaseCount: { ...phaseCountField, defaultValue: '3' as const },
  voltage: { ...supplyVoltageField, isVisible: (state) => state.solveFor !== 'voltage' },
  activePower: { ...activePowerField, isVisible: (state) => state.solveFor !== 'power' },
  current: {
    ...currentField,
    isHalfWidth: true,
    isVisible: (state) => state.solveFor !== 'current',
  },
  powerFactor: { ...powerFactorField, isHalfWidth: true },
} satisfies Record<string, Field>;
