import { calculateDifference } from './comparison';
import type { Derivation } from './result';
import { UNITS, type UnitId } from './units';

const TEMPERATURE_FORMULAS: Partial<Record<`${UnitId}>${UnitId}`, string>> = {
  'degC>degF': 'x × 1.8 + 32',
  'degC>K': 'x + 273.15',
  'degF>degC': '(x − 32) ÷ 1.8',
  'degF>K': '(x + 459.67) ÷ 1.8',
  'K>degC': 'x − 273.15',
  'K>degF': 'x × 1.8 − 459.67',
};

function getOffset(unitId: UnitId): number {
  const unit = UNITS[unitId];
  return 'offset' in unit ? unit.offset : 0;
}

/** Converts between two units of the same quantity. */
export function convertUnit(value: number, fromUnit: UnitId, toUnit: UnitId): number {
  if (fromUnit === toUnit) return value;
  const scaled = ((value + getOffset(fromUnit)) * UNITS[fromUnit].factor) / UNITS[toUnit].factor;
  return calculateDifference(scaled, getOffset(toUnit));
}

/** Returns the derivation of `convertUnit`. */
export function explainConversion(value: number, fromUnit: UnitId, toUnit: UnitId): Derivation {
  const temperatureFormula = TEMPERATURE_FORMULAS[`${fromUnit}>${toUnit}`];
  const factor = UNITS[fromUnit].factor / UNITS[toUnit].factor;
  return {
    formula: temperatureFormula ?? 'x × k',
    operands: temperatureFormula ? { x: value } : { x: value, k: factor },
    value: convertUnit(value, fromUnit, toUnit),
    unit: toUnit,
  };
}
