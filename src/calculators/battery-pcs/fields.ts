import { createMessage, type Message } from '@/i18n/displayValue';

import { activePowerField, voltageField } from '../core/electricalFields';
import type { Field, NumberField, Section } from '../core/fields';

type Device = 'battery' | 'pcs';

function createVoltageField(
  name: `${Device}${'Minimum' | 'Maximum'}Voltage`,
  symbol: string,
): NumberField {
  return {
    ...voltageField,
    name,
    labelKey: `batteryPcs.fields.${name}`,
    unitPicker: { units: ['V', 'kV'], symbol },
    isHalfWidth: true,
  };
}

function createPowerField(name: `${Device}Power`, symbol: string): NumberField {
  return {
    ...activePowerField,
    name,
    labelKey: `batteryPcs.fields.${name}`,
    unitPicker: { units: ['W', 'kW', 'MW'], symbol },
  };
}

function explainEfficiencyError(value: number): Message | undefined {
  const isLikelyFraction = value >= 0.5 && value <= 1;
  return isLikelyFraction
    ? createMessage('batteryPcs.errors.efficiencyAsFraction', { suggestion: 100 * value })
    : undefined;
}

const batteryFields = {
  batteryMinimumVoltage: createVoltageField('batteryMinimumVoltage', 'V_Bmin'),
  batteryMaximumVoltage: createVoltageField('batteryMaximumVoltage', 'V_Bmax'),
  batteryPower: {
    ...createPowerField('batteryPower', 'P_B'),
    hintKey: 'batteryPcs.fields.batteryPowerHint',
  },
} satisfies Record<string, Field>;

const pcsFields = {
  pcsMinimumVoltage: createVoltageField('pcsMinimumVoltage', 'V_Pmin'),
  pcsMaximumVoltage: createVoltageField('pcsMaximumVoltage', 'V_Pmax'),
  pcsPower: { ...createPowerField('pcsPower', 'P_ac'), isHalfWidth: true },
  efficiencyPercent: {
    type: 'number',
    name: 'efficiencyPercent',
    labelKey: 'batteryPcs.fields.efficiency',
    unit: 'percent',
    range: { minimum: 10, maximum: 100 },
    defaultValue: '100',
    explainRangeError: explainEfficiencyError,
    isHalfWidth: true,
  },
} satisfies Record<string, Field>;

export const fields = { ...batteryFields, ...pcsFields };

export const sections: Section[] = [
  { fields: Object.values(batteryFields) },
  { fields: Object.values(pcsFields) },
];
