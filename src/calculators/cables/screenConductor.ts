import { calculateDifference, isAbove, isBelow } from '../core/comparison';
import type { ConductorSnapshot } from '../core/conductor';
import type { CheckStatus } from '../core/result';
import { findWorstStatus } from '../core/ResultBuilder';
import { calculateDropV } from './cableFormulas';
import type { Circuit } from './circuit';

interface Ampacity {
  ratedA: number;
  /** Rated × derating factor × set count. */
  usableA: number;
  /** Usable − design current. */
  marginA: number;
}

/** How one conductor performs in one circuit. */
export interface Screening {
  conductor: ConductorSnapshot;
  dropV: number;
  dropPercent: number;
  totalDropPercent: number;
  /** The reactance is missing and matters, so the true drop is higher. */
  isLowerBound: boolean;
  /** The total drop leaves no voltage at the load. */
  exceedsSupply: boolean;
  ampacity: Ampacity | null;
  branchDropStatus: CheckStatus;
  totalDropStatus: CheckStatus;
  /** The worse of the two drop statuses. */
  dropStatus: CheckStatus;
  ampacityStatus: CheckStatus;
  status: CheckStatus;
}

function calculateAmpacity(circuit: Circuit, ratedA: number): Ampacity {
  const usableA = ratedA * circuit.deratingFactor * circuit.parallelSetCount;
  return { ratedA, usableA, marginA: calculateDifference(usableA, circuit.designCurrentA) };
}

function getAmpacityStatus(ampacity: Ampacity | null): CheckStatus {
  if (!ampacity) return 'notChecked';
  return ampacity.marginA < 0 ? 'fail' : 'pass';
}

export function screenConductor(circuit: Circuit, conductor: ConductorSnapshot): Screening {
  const dropV = calculateDropV(circuit, conductor);
  const dropPercent = (100 * dropV) / circuit.voltageV;
  const totalDropPercent = circuit.upstreamDropPercent + dropPercent;
  const isLowerBound = conductor.reactanceOhmPerKm === null && circuit.powerFactor < 1;
  const exceedsSupply = !isBelow(totalDropPercent, 100);

  function getDropStatus(valuePercent: number, limitPercent: number): CheckStatus {
    if (exceedsSupply) return 'fail';
    if (isAbove(valuePercent, limitPercent)) return 'warning';
    return isLowerBound ? 'notChecked' : 'pass';
  }

  const branchDropStatus = getDropStatus(dropPercent, circuit.branchLimitPercent);
  const totalDropStatus = getDropStatus(totalDropPercent, circuit.totalLimitPercent);
  const dropStatus = findWorstStatus([branchDropStatus, totalDropStatus]) ?? 'notChecked';
  const ampacity =
    conductor.ampacityA === null ? null : calculateAmpacity(circuit, conductor.ampacityA);
  const ampacityStatus = getAmpacityStatus(ampacity);
  return {
    conductor,
    dropV,
    dropPercent,
    totalDropPercent,
    isLowerBound,
    exceedsSupply,
    ampacity,
    branchDropStatus,
    totalDropStatus,
    dropStatus,
    ampacityStatus,
    status: findWorstStatus([dropStatus, ampacityStatus]) ?? 'notChecked',
  };
}

export function getScreeningOutputs(screening: Screening): Record<string, number> {
  const { conductor, dropV, dropPercent, totalDropPercent, ampacity } = screening;
  return {
    areaMm2: conductor.areaMm2,
    dropV,
    dropPercent,
    totalDropPercent,
    ...(ampacity && { usableAmpacityA: ampacity.usableA, ampacityMarginA: ampacity.marginA }),
  };
}
