import { formatInputNumber } from '@/i18n/formatNumber';

import { calculateDifference } from './comparison';
import type { Derivation } from './result';
import { UNITS, type UnitId } from './units';

const TEMPERATURE_FORMULAS: Partial<Record<`${UnitId}>${UnitId}`, string>> = {
  'degC>degF': 'T × 1.8 + 32',
  'degC>K': 'T + 273.15',
  'degF>degC': '(T − 32) ÷ 1.8',
  'degF>K': '(T + 459.67) ÷ 1.8',
  'K>degC': 'T − 273.15',
  'K>degF': 'T × 1.8 − 459.67',
};

/** Enough that rounding the factor never changes a digit of the step's value. */
const FACTOR_SIGNIFICANT_DIGITS = 10;
const MAXIMUM_DIVISOR_LENGTH = 8;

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

/** `× 0.3048`, or `÷ 0.3048` where the divisor is the shorter constant and a round one. */
function formatScaling(fromUnit: UnitId, toUnit: UnitId): string {
  const formatFactor = (factor: number) =>
    formatInputNumber(Number(factor.toPrecision(FACTOR_SIGNIFICANT_DIGITS)), '.');
  const multiplier = formatFactor(UNITS[fromUnit].factor / UNITS[toUnit].factor);
  const divisor = formatFactor(UNITS[toUnit].factor / UNITS[fromUnit].factor);
  const isRoundDivisor = divisor.length <= MAXIMUM_DIVISOR_LENGTH;
  return isRoundDivisor && divisor.length < multiplier.length ? `÷ ${divisor}` : `× ${multiplier}`;
}

/** Returns the derivation of `convertUnit`, as the trade writes it: `ft × 0.3048`. */
export function explainConversion(value: number, fromUnit: UnitId, toUnit: UnitId): Derivation {
  const converted = { value: convertUnit(value, fromUnit, toUnit), unit: toUnit };
  const temperatureFormula = TEMPERATURE_FORMULAS[`${fromUnit}>${toUnit}`];
  if (temperatureFormula) {
    return { formula: temperatureFormula, operands: { T: value }, ...converted };
  }
  // A symbol such as `Ω/km` or `mm²` would read as an operation.
  const operandName = /^[A-Za-z]+(?=$|\()/.exec(UNITS[fromUnit].symbol)?.[0] ?? 'a';
  return {
    formula: `${operandName} ${formatScaling(fromUnit, toUnit)}`,
    operands: { [operandName]: value },
    ...converted,
  };
}
