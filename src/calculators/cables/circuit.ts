import type { PhaseCount } from '../core/acFormulas';
import { calculateDifference } from '../core/comparison';
import type { CalculatorInputs } from '../core/inputs';
import type { UnitId } from '../core/units';
import { circuitFields } from './fields';

export interface Load {
  /** The current at which drop and loss are calculated. */
  loadCurrentA: number;
  /** The current that the ampacity must cover. */
  designCurrentA: number;
}

/** Everything about a run except its conductor. Percentages are of `voltageV`. */
export interface Circuit extends Load {
  phaseCount: PhaseCount;
  voltageV: number;
  /** One way. */
  lengthM: number;
  /** The unit in which the length was entered, and in which lengths are displayed. */
  lengthUnit: UnitId;
  /** Lagging. */
  powerFactor: number;
  parallelSetCount: number;
  deratingFactor: number;
  upstreamDropPercent: number;
  branchLimitPercent: number;
  totalLimitPercent: number;
  /** The largest drop on this run within both limits; 0 if the upstream drop leaves none. */
  allowedDropPercent: number;
}

export function readCircuit(inputs: CalculatorInputs, load: Load): Circuit {
  const upstreamDropPercent = inputs.getNumber(circuitFields.upstreamDropPercent);
  const branchLimitPercent = inputs.getNumber(circuitFields.branchLimitPercent);
  const totalLimitPercent = inputs.getNumber(circuitFields.totalLimitPercent);
  const remainingPercent = calculateDifference(totalLimitPercent, upstreamDropPercent);
  return {
    ...load,
    phaseCount: inputs.getChoice(circuitFields.phaseCount),
    voltageV: inputs.getNumber(circuitFields.voltage),
    lengthM: inputs.getNumber(circuitFields.length),
    lengthUnit: inputs.getEnteredUnit(circuitFields.length),
    powerFactor: inputs.getNumber(circuitFields.powerFactor),
    parallelSetCount: inputs.getNumber(circuitFields.parallelSetCount),
    deratingFactor: inputs.getNumber(circuitFields.deratingFactor),
    upstreamDropPercent,
    branchLimitPercent,
    totalLimitPercent,
    allowedDropPercent: Math.max(0, Math.min(branchLimitPercent, remainingPercent)),
  };
}
