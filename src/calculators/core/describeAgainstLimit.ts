import type { Quantity } from '@/i18n/displayValue';

import type { UnitId } from './units';

/** Returns `value` and `limit` as quantities that display as equal only if they are. */
export function describeAgainstLimit(
  value: number,
  limit: number,
  unit: UnitId | undefined,
): Record<'value' | 'limit', Quantity> {
  return {
    value: { value, unit, limits: [limit] },
    limit: { value: limit, unit, limits: [value] },
  };
}
