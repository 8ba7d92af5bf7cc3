import { createMessage, type Message } from '@/i18n/displayValue';

import {
  activePowerField,
  apparentPowerField,
  createPositiveRange,
  currentField,
  POWER_RANGE,
  powerFactorField,
} from '../../core/electricalFields';
import type { ChoiceField, Field, FormState, Section } from '../../core/fields';

const LOAD_MODES = [
  'activePower',
  'utilityBill',
  'measured',
  'apparentPower',
  'reactivePower',
] as const;

export type LoadMode = (typeof LOAD_MODES)[number];

const HOURS_PER_LEAP_YEAR = 8784;
const MAXIMUM_ENERGY_KWH = 1e10;

function showInModes(...modes: LoadMode[]) {
  return (state: FormState) => modes.some((mode) => mode === state.loadMode);
}

function isFilled(value: unknown): boolean {
  return typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');
}

function explainNegativeReactiveValue(value: number): Message | undefined {
  return value < 0 ? createMessage('powerFactor.errors.leadingLoad') : undefined;
}

const loadMode: ChoiceField<LoadMode> = {
  type: 'choice',
  name: 'loadMode',
  labelKey: 'powerFactor.load.mode',
  control: 'chips',
  defaultValue: 'activePower',
  options: LOAD_MODES.map((value) => ({
    value,
    label: createMessage(`powerFactor.load.modes.${value}`),
  })),
};

export const loadFields = {
  loadMode,
  activePower: { ...activePowerField, isVisible: showInModes('activePower', 'reactivePower') },
  apparentPower: {
    ...apparentPowerField,
    unitPicker: { units: ['VA', 'kVA', 'MVA'], symbol: 'S_1' },
    isVisible: showInModes('apparentPower'),
  },
  reactivePower: {
    type: 'number',
    name: 'reactivePower',
    labelKey: 'form.reactivePower',
    unit: 'kvar',
    unitPicker: { units: ['var', 'kvar', 'Mvar'], symbol: 'Q_1' },
    range: { ...POWER_RANGE, minimum: 0 },
    explainRangeError: explainNegativeReactiveValue,
    isVisible: showInModes('reactivePower'),
  },
  current: { ...currentField, isVisible: showInModes('measured') },
  activeEnergy: {
    type: 'number',
    name: 'activeEnergy',
    labelKey: 'powerFactor.load.activeEnergy',
    hintKey: 'powerFactor.load.activeEnergyHint',
    unit: 'kWh',
    unitPicker: { units: ['kWh', 'MWh'], symbol: 'E_p' },
    range: createPositiveRange(MAXIMUM_ENERGY_KWH),
    isVisible: showInModes('utilityBill'),
  },
  reactiveEnergy: {
    type: 'number',
    name: 'reactiveEnergy',
    labelKey: 'powerFactor.load.reactiveEnergy',
    unit: 'kvarh',
    unitPicker: { units: ['kvarh', 'Mvarh'], symbol: 'E_q' },
    range: { minimum: 0, maximum: MAXIMUM_ENERGY_KWH },
    explainRangeError: explainNegativeReactiveValue,
    isVisible: showInModes('utilityBill'),
  },
  peakDemand: {
    ...activePowerField,
    name: 'peakDemand',
    labelKey: 'powerFactor.load.peakDemand',
    isOptional: true,
    isVisible: showInModes('utilityBill'),
  },
  operatingHours: {
    type: 'number',
    name: 'operatingHours',
    labelKey: 'powerFactor.load.operatingHours',
    hintKey: 'powerFactor.load.operatingHoursHint',
    unit: 'h',
    range: createPositiveRange(HOURS_PER_LEAP_YEAR),
    isOptional: (state) => isFilled(state.peakDemand),
    isVisible: showInModes('utilityBill'),
  },
  initialPowerFactor: {
    ...powerFactorField,
    name: 'initialPowerFactor',
    labelKey: 'powerFactor.load.initialPowerFactor',
    hintKey: (state) =>
      state.hasBank === true && isFilled(state.stageCount)
        ? 'powerFactor.load.bankOffHint'
        : undefined,
    isHalfWidth: true,
    isVisible: showInModes('activePower', 'measured', 'apparentPower'),
  },
  targetPowerFactor: {
    ...powerFactorField,
    name: 'targetPowerFactor',
    labelKey: 'powerFactor.load.targetPowerFactor',
    defaultValue: '0.95',
    isHalfWidth: true,
  },
} satisfies Record<string, Field>;

export const loadSection: Section = { fields: Object.values(loadFields) };
