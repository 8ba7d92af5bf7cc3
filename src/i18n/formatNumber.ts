export type DecimalSeparator = '.' | ',';

export interface NumberSeparators {
  decimalSeparator: DecimalSeparator;
  groupSeparator: string;
}

export const RESULT_SIGNIFICANT_DIGITS = 4;
export const STEP_SIGNIFICANT_DIGITS = 6;
/** Enough to reproduce any typed value while hiding binary floating-point noise. */
export const MAXIMUM_SIGNIFICANT_DIGITS = 15;

const MAXIMUM_FRACTION_DIGITS = 100;
const SMALLEST_EXPONENTIAL_MAGNITUDE = 1e21;

function joinDigits(value: number, digits: string, separators: NumberSeparators): string {
  const [whole = '', fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators.groupSeparator);
  return sign + grouped + (fraction ? separators.decimalSeparator + fraction : '');
}

function formatMagnitude(value: number, fractionDigitCount: number): string {
  const magnitude = Math.abs(value);
  return magnitude >= SMALLEST_EXPONENTIAL_MAGNITUDE
    ? BigInt(magnitude).toString()
    : magnitude.toFixed(fractionDigitCount);
}

/** Rounds to `significantDigits`, keeps every whole digit and drops trailing fraction zeros. */
export function formatNumber(
  value: number,
  separators: NumberSeparators,
  significantDigits = RESULT_SIGNIFICANT_DIGITS,
): string {
  const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  const fractionDigitCount = Math.min(
    Math.max(significantDigits - 1 - exponent, 0),
    MAXIMUM_FRACTION_DIGITS,
  );
  const digits = formatMagnitude(value, fractionDigitCount);
  return joinDigits(value, fractionDigitCount > 0 ? digits.replace(/0+$/, '') : digits, separators);
}

/** Formats an amount of money with two decimals, or none for a whole amount. */
export function formatMoney(value: number, separators: NumberSeparators): string {
  return joinDigits(value, formatMagnitude(value, 2).replace(/\.00$/, ''), separators);
}

/** Formats a number as the user would type it into a field. */
export function formatInputNumber(value: number, decimalSeparator: DecimalSeparator): string {
  const separators = { decimalSeparator, groupSeparator: '' };
  return formatNumber(value, separators, MAXIMUM_SIGNIFICANT_DIGITS).replace('−', '-');
}
