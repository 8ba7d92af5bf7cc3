/** Absorbs floating-point noise, so that 50 × 1.1 is within a limit of 55. */
export const RELATIVE_TOLERANCE = 1e-9;

export function isNearlyEqual(first: number, second: number): boolean {
  const largerMagnitude = Math.max(Math.abs(first), Math.abs(second));
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * largerMagnitude;
}

export function isAbove(value: number, limit: number): boolean {
  return value > limit && !isNearlyEqual(value, limit);
}

export function isBelow(value: number, limit: number): boolean {
  return isAbove(limit, value);
}

/** Subtracts, and returns exactly 0 where the operands differ only by floating-point noise. */
export function calculateDifference(minuend: number, subtrahend: number): number {
  return isNearlyEqual(minuend, subtrahend) ? 0 : minuend - subtrahend;
}

export function roundUpCount(value: number): number {
  return isNearlyEqual(value, Math.round(value)) ? Math.round(value) : Math.ceil(value);
}

export function roundDownCount(value: number): number {
  return isNearlyEqual(value, Math.round(value)) ? Math.round(value) : Math.floor(value);
}
