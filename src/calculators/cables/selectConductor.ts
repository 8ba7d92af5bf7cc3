import { isBelow } from '../core/comparison';
import type { ConductorSnapshot } from '../core/conductor';
import type { Circuit } from './circuit';
import { screenConductor, type Screening } from './screenConductor';

export type GoverningCriterion = 'ampacity' | 'drop' | 'both' | 'missingData' | 'smallestListed';

/** Screens every conductor, in order of area and, within one size, of drop. */
export function screenConductors(circuit: Circuit, conductors: ConductorSnapshot[]): Screening[] {
  return conductors
    .map((conductor) => screenConductor(circuit, conductor))
    .sort(
      (first, second) =>
        first.conductor.areaMm2 - second.conductor.areaMm2 ||
        first.dropPercent - second.dropPercent,
    );
}

/** The limit that a row's drop is measured against. It is positive even if no drop is allowed. */
export function getReferenceDropPercent(circuit: Circuit): number {
  return circuit.allowedDropPercent > 0 ? circuit.allowedDropPercent : circuit.branchLimitPercent;
}

/** The larger of drop ÷ its limit and design current ÷ usable ampacity. */
export function calculateUtilization(circuit: Circuit, screening: Screening): number {
  const { dropPercent, ampacity } = screening;
  const ampacityUtilization = ampacity ? circuit.designCurrentA / ampacity.usableA : 0;
  return Math.max(dropPercent / getReferenceDropPercent(circuit), ampacityUtilization);
}

/**
 * Returns the row that a result describes: the smallest that passes, else the smallest that only
 * lacks data, else the one nearest to passing. `screenings` is ordered and not empty.
 */
export function selectReportedScreening(circuit: Circuit, screenings: Screening[]): Screening {
  const smallestCandidate =
    screenings.find(({ status }) => status === 'pass') ??
    screenings.find(({ status }) => status === 'notChecked');
  if (smallestCandidate) return smallestCandidate;

  const overDropLimit = screenings.filter(({ status }) => status === 'warning');
  return (overDropLimit.length > 0 ? overDropLimit : screenings).reduce((nearest, screening) =>
    calculateUtilization(circuit, screening) < calculateUtilization(circuit, nearest)
      ? screening
      : nearest,
  );
}

/** Returns what rules out the sizes below `smallestPassing`. */
export function findGoverningCriterion(
  screenings: Screening[],
  smallestPassing: Screening,
): GoverningCriterion {
  const smallerRows = screenings.filter(({ conductor }) =>
    isBelow(conductor.areaMm2, smallestPassing.conductor.areaMm2),
  );
  if (smallerRows.length === 0) return 'smallestListed';
  if (smallerRows.some(({ status }) => status === 'notChecked')) return 'missingData';

  const allFailAmpacity = smallerRows.every(({ ampacityStatus }) => ampacityStatus === 'fail');
  const allExceedDrop = smallerRows.every(
    ({ dropStatus }) => dropStatus === 'warning' || dropStatus === 'fail',
  );
  if (allFailAmpacity === allExceedDrop) return 'both';
  return allFailAmpacity ? 'ampacity' : 'drop';
}
