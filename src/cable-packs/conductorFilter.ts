import type { Conductor, Material, SizeSystem } from '@/calculators/core/conductor';

export const MATERIAL_FILTERS = ['all', 'Cu', 'Al'] as const;
export const SIZE_FILTERS = ['all', 'AWG', 'kcmil', 'awgAndKcmil', 'mm2'] as const;

export type SizeFilter = (typeof SIZE_FILTERS)[number];

export interface ConductorFilter {
  material: Material | 'all';
  size: SizeFilter;
}

type FilterableRow = Pick<Conductor, 'material' | 'sizeSystem'>;

export const NO_FILTER: ConductorFilter = { material: 'all', size: 'all' };

function matchesSize(sizeSystem: SizeSystem, size: SizeFilter): boolean {
  return size === 'awgAndKcmil' ? sizeSystem !== 'mm2' : size === 'all' || size === sizeSystem;
}

export function filterConductors<Row extends FilterableRow>(
  conductors: readonly Row[],
  { material, size }: ConductorFilter,
): Row[] {
  return conductors.filter(
    (row) => (material === 'all' || row.material === material) && matchesSize(row.sizeSystem, size),
  );
}

/** Returns the narrowest filter that keeps all of `conductors`, with AWG and kcmil as one series. */
export function inferFilter(conductors: readonly FilterableRow[]): ConductorFilter {
  const material = (['Cu', 'Al'] as const).find((candidate) =>
    conductors.every((row) => row.material === candidate),
  );
  const size = (['awgAndKcmil', 'mm2'] as const).find((candidate) =>
    conductors.every((row) => matchesSize(row.sizeSystem, candidate)),
  );
  return { material: material ?? 'all', size: size ?? 'all' };
}

/** Drops the parts of `filter` that would hide every row of `conductors`. */
export function relaxFilter(
  conductors: readonly FilterableRow[],
  filter: ConductorFilter,
): ConductorFilter {
  const candidates: ConductorFilter[] = [
    filter,
    { ...filter, material: 'all' },
    { ...filter, size: 'all' },
  ];
  return (
    candidates.find((candidate) => filterConductors(conductors, candidate).length > 0) ?? NO_FILTER
  );
}
