import { createMessage, type DisplayValue, type Message } from '@/i18n/displayValue';

import type { OperatingPoint } from './types';

export function describeStageCount(count: number): Message {
  return createMessage('powerFactor.bank.stages', { count });
}

export function isLeading(point: Pick<OperatingPoint, 'reactivePowerKvar'>): boolean {
  return point.reactivePowerKvar < 0;
}

/** A power factor that is marked when leading and never rounds to a target that it misses. */
export function describePowerFactor(
  point: Pick<OperatingPoint, 'powerFactor' | 'reactivePowerKvar'>,
  targetPowerFactor: number,
): DisplayValue {
  const value = point.powerFactor;
  if (isLeading(point)) {
    return createMessage('powerFactor.bank.leading', { powerFactor: { value, limits: [1] } });
  }
  return { value, limits: value < targetPowerFactor ? [targetPowerFactor] : [] };
}
