import type { TranslationKey } from '@/i18n/translationKeys';

import { createPositiveRange, currentField, voltageField } from '../core/electricalFields';
import type { Range } from '../core/fields';
import type { UnitId } from '../core/units';

/** AWG is a logarithmic gauge, not a multiple of an area, so it has no entry in `UNITS`. */
export type ConvertibleUnit = UnitId | 'AWG';

interface QuantityDefinition {
  /** In the order of the picker. */
  units: readonly ConvertibleUnit[];
  defaultUnits: readonly [from: ConvertibleUnit, to: ConvertibleUnit];
  range: Range & { unit: UnitId };
  assumptionKey?: TranslationKey;
}

const createSignedRange = (maximum: number, unit: UnitId) => ({ minimum: -maximum, maximum, unit });
const createUnsignedRange = (maximum: number, unit: UnitId) => ({ minimum: 0, maximum, unit });

export const QUANTITIES = {
  power: {
    units: ['W', 'kW', 'MW', 'hp', 'hpElectrical', 'hpMetric', 'btuPerHour'],
    defaultUnits: ['hp', 'kW'],
    range: createSignedRange(1e6, 'MW'),
    assumptionKey: 'unitConversion.assumptions.horsepower',
  },
  conductorSize: {
    units: ['AWG', 'kcmil', 'mm2', 'in2'],
    defaultUnits: ['AWG', 'mm2'],
    range: { ...createPositiveRange(100_000), unit: 'mm2' },
    assumptionKey: 'unitConversion.assumptions.conductorArea',
  },
  length: {
    units: ['mm', 'cm', 'm', 'km', 'in', 'ft', 'yd', 'mi'],
    defaultUnits: ['ft', 'm'],
    range: createUnsignedRange(100, 'km'),
  },
  temperature: {
    units: ['degC', 'degF', 'K'],
    defaultUnits: ['degC', 'degF'],
    range: createUnsignedRange(100_000, 'K'),
    assumptionKey: 'unitConversion.assumptions.temperatureReading',
  },
  temperatureDifference: {
    units: ['deltaDegC', 'deltaDegF', 'deltaK'],
    defaultUnits: ['deltaDegC', 'deltaDegF'],
    range: createSignedRange(100_000, 'deltaK'),
    assumptionKey: 'unitConversion.assumptions.temperatureDifference',
  },
  voltage: {
    units: ['mV', 'V', 'kV'],
    defaultUnits: ['kV', 'V'],
    range: createSignedRange(voltageField.range.maximum, 'V'),
  },
  current: {
    units: ['mA', 'A', 'kA'],
    defaultUnits: ['mA', 'A'],
    range: createSignedRange(currentField.range.maximum, 'A'),
  },
  apparentPower: {
    units: ['VA', 'kVA', 'MVA'],
    defaultUnits: ['MVA', 'kVA'],
    range: createUnsignedRange(1e6, 'MVA'),
  },
  reactivePower: {
    units: ['var', 'kvar', 'Mvar'],
    defaultUnits: ['Mvar', 'kvar'],
    range: createSignedRange(1e6, 'Mvar'),
  },
  energy: {
    units: ['Wh', 'kWh', 'MWh', 'J', 'kJ', 'MJ', 'btu'],
    defaultUnits: ['kWh', 'MJ'],
    range: createSignedRange(1e9, 'MWh'),
  },
  resistance: {
    units: ['microhm', 'milliohm', 'ohm', 'kilohm', 'megohm', 'gigohm'],
    defaultUnits: ['milliohm', 'ohm'],
    range: createUnsignedRange(100_000, 'gigohm'),
  },
  resistancePerLength: {
    units: ['milliohmPerM', 'ohmPerM', 'ohmPerKm', 'ohmPerKft', 'ohmPerMi'],
    defaultUnits: ['ohmPerKft', 'ohmPerKm'],
    range: createUnsignedRange(1e6, 'ohmPerM'),
  },
  capacitance: {
    units: ['pF', 'nF', 'uF', 'mF', 'F'],
    defaultUnits: ['nF', 'uF'],
    range: createUnsignedRange(100_000, 'F'),
  },
  torque: {
    units: ['Nm', 'lbfFt', 'lbfIn', 'kgfM', 'kgfCm'],
    defaultUnits: ['lbfIn', 'Nm'],
    range: createSignedRange(1e9, 'Nm'),
  },
  mass: {
    units: ['g', 'kg', 't', 'oz', 'lb'],
    defaultUnits: ['lb', 'kg'],
    range: createUnsignedRange(1e6, 't'),
  },
  pressure: {
    units: ['Pa', 'kPa', 'MPa', 'bar', 'psi', 'atm'],
    defaultUnits: ['psi', 'bar'],
    range: createSignedRange(100_000, 'MPa'),
    assumptionKey: 'unitConversion.assumptions.pressureReference',
  },
} as const satisfies Record<string, QuantityDefinition>;

export type QuantityName = keyof typeof QUANTITIES;

/** A unit that has a name under `unitConversion.units`. */
export type ListedUnit = (typeof QUANTITIES)[QuantityName]['units'][number];

export const QUANTITY_NAMES = Object.keys(QUANTITIES) as QuantityName[];
