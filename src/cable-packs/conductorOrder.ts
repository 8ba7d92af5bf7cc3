import type { ConductorValues } from './cablePack';

/** AWG and kcmil are one series of sizes, and mm² is the other. */
function isMetricSize({ sizeSystem }: ConductorValues): boolean {
  return sizeSystem === 'mm2';
}

/** True if both rows are of one size series and one material. */
export function isSameGroup(first: ConductorValues, second: ConductorValues | undefined): boolean {
  return first.material === second?.material && isMetricSize(first) === isMetricSize(second);
}

/** Orders by size series, then copper before aluminum, then area. Equal rows keep their order. */
export function sortConductors<Row extends ConductorValues>(
  conductors: readonly Row[],
  isMetricFirst: boolean,
): Row[] {
  const rankSeries = (row: Row) => Number(isMetricSize(row) !== isMetricFirst);
  const rankMaterial = (row: Row) => Number(row.material !== 'Cu');
  return [...conductors].sort(
    (first, second) =>
      rankSeries(first) - rankSeries(second) ||
      rankMaterial(first) - rankMaterial(second) ||
      first.areaMm2 - second.areaMm2,
  );
}
