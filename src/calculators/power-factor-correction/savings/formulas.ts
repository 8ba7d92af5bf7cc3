import { calculateReactivePowerKvar } from '../../core/acFormulas';
import { calculateDifference } from '../../core/comparison';

/** Billed demand = P × max(1, threshold ÷ PF). */
export function calculateAdjustedDemandKw(
  activePowerKw: number,
  powerFactor: number,
  thresholdPowerFactor: number,
): number {
  return activePowerKw * Math.max(1, thresholdPowerFactor / powerFactor);
}

/** Billed reactive energy = E × max(0, tan φ − tan(acos threshold)); `reactiveRatio` is tan φ. */
export function calculateExcessEnergyKvarh(
  activeEnergyKwh: number,
  reactiveRatio: number,
  thresholdPowerFactor: number,
): number {
  const allowanceKvarh = calculateReactivePowerKvar(activeEnergyKwh, thresholdPowerFactor);
  return Math.max(0, calculateDifference(activeEnergyKwh * reactiveRatio, allowanceKvarh));
}
