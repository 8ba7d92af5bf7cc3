import type { Quantity } from '@/i18n/displayValue';

import { isAbove, isBelow } from '../../core/comparison';
import type { Derivation } from '../../core/result';
import { calculateTuningOrder } from '../bank/formulas';
import type { Installation, ShortCircuitSource } from '../types';
import { calculateResonanceOrder } from './formulas';

/** The orders that single-phase electronics (3) and six-pulse converters inject. */
const HARMONICS = [3, 5, 7, 11, 13] as const;
const RESONANCE_MARGIN = 0.5;

export type Harmonic = (typeof HARMONICS)[number];

/** Above its tuning order a detuned bank is inductive, so it cannot resonate with the source. */
export function listExcitableHarmonics(detuningRatio: number): readonly Harmonic[] {
  if (detuningRatio === 0) return HARMONICS;
  const tuningOrder = calculateTuningOrder(detuningRatio);
  return HARMONICS.filter((harmonic) => isBelow(harmonic, tuningOrder));
}

export function findNearbyHarmonic(order: number, detuningRatio: number): Harmonic | undefined {
  return listExcitableHarmonics(detuningRatio).find(
    (harmonic) => !isAbove(Math.abs(order - harmonic), RESONANCE_MARGIN),
  );
}

/** Returns the derivation of the resonant order. */
export function explainResonanceOrder(
  { shortCircuitKva }: ShortCircuitSource,
  { kvar, detuningRatio }: Pick<Installation, 'kvar' | 'detuningRatio'>,
  kvarSymbol: string,
): Derivation {
  return {
    formula:
      detuningRatio > 0 ? `1 ÷ √(p + ${kvarSymbol} × (1 − p) ÷ S_sc)` : `√(S_sc ÷ ${kvarSymbol})`,
    operands: { S_sc: shortCircuitKva, [kvarSymbol]: kvar, p: detuningRatio },
    value: calculateResonanceOrder(shortCircuitKva, kvar, detuningRatio),
  };
}

/** The bound of a value that falls as upstream impedance is added. */
export function getUpperBound({ isUpstreamKnown }: ShortCircuitSource): Quantity['bound'] {
  return isUpstreamKnown ? undefined : 'atMost';
}

export function describeOrder(order: number, source: ShortCircuitSource): Quantity {
  return { value: order, bound: getUpperBound(source) };
}
