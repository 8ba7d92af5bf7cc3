import type { Conductor } from '../core/conductor';
import type { Circuit } from './circuit';

/** One-way length in km, divided by the set count because equal sets share the current. */
function calculateEffectiveLengthKm({ lengthM, parallelSetCount }: Circuit): number {
  return lengthM / 1000 / parallelSetCount;
}

/**
 * ΔV = k × I × L × (R × cos φ + X × sin φ) ÷ n, with k = 2 for a single phase and √3 for three:
 * the in-phase part of the phasor drop. A missing reactance counts as 0, which gives a lower bound.
 */
export function calculateDropV(circuit: Circuit, conductor: Conductor): number {
  const { phaseCount, loadCurrentA, powerFactor } = circuit;
  const impedanceOhmPerKm =
    conductor.resistanceOhmPerKm * powerFactor +
    (conductor.reactanceOhmPerKm ?? 0) * Math.sin(Math.acos(powerFactor));
  const phaseFactor = phaseCount === '3' ? Math.sqrt(3) : 2;
  return phaseFactor * loadCurrentA * calculateEffectiveLengthKm(circuit) * impedanceOhmPerKm;
}

export function countLoadedConductors({ phaseCount }: Circuit): number {
  return phaseCount === '3' ? 3 : 2;
}

/** P = m × I² × R × L ÷ n, with m loaded conductors in each set. */
export function calculatePowerLossW(circuit: Circuit, conductor: Conductor): number {
  const resistanceOhm = conductor.resistanceOhmPerKm * calculateEffectiveLengthKm(circuit);
  return countLoadedConductors(circuit) * circuit.loadCurrentA ** 2 * resistanceOhm;
}
