/** S_sc = 1 ÷ (Z ÷ S_t + 1 ÷ S_up): the two impedances add. An infinite S_up has none. */
export function calculateShortCircuitKva(
  ratingKva: number,
  impedancePercent: number,
  upstreamKva = Infinity,
): number {
  return 1 / (impedancePercent / (100 * ratingKva) + 1 / upstreamKva);
}

/**
 * h = 1 ÷ √(p + Q × (1 − p) ÷ S_sc), the order of the parallel resonance between the source and
 * capacitors that deliver Q through a reactor of ratio p. For p = 0 it is √(S_sc ÷ Q).
 */
export function calculateResonanceOrder(
  shortCircuitKva: number,
  deliveredKvar: number,
  detuningRatio: number,
): number {
  return 1 / Math.sqrt(detuningRatio + (deliveredKvar * (1 - detuningRatio)) / shortCircuitKva);
}
