import { z } from 'zod';

import type { ConductorSnapshot } from '@/calculators/core/conductor';

import {
  filterConductors,
  MATERIAL_FILTERS,
  SIZE_FILTERS,
  type ConductorFilter,
} from './conductorFilter';

const referenceBase = { packId: z.string(), digest: z.number() };

export const conductorReferenceSchema = z.union([
  z.object({ ...referenceBase, conductorId: z.string() }),
  z.object({
    ...referenceBase,
    filter: z.object({ material: z.enum(MATERIAL_FILTERS), size: z.enum(SIZE_FILTERS) }),
  }),
]);

/**
 * What a draft holds in place of snapshots: one row, or the rows of a pack that match a filter.
 * `digest` identifies the values that those rows had when the reference was last resolved.
 */
export type ConductorReference = z.infer<typeof conductorReferenceSchema>;

/** Returns the current rows of a pack, or undefined if it was deleted. */
export type SnapshotReader = (packId: string) => ConductorSnapshot[] | undefined;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A reopened record asks for the digest of the same thousands of rows on every change. */
const digests = new WeakMap<readonly ConductorSnapshot[], number>();

/** The 32-bit FNV-1a hash of the values of `snapshots`, which belong to one pack. */
export function calculateDigest(snapshots: readonly ConductorSnapshot[]): number {
  const cachedDigest = digests.get(snapshots);
  if (cachedDigest !== undefined) return cachedDigest;

  const rows = snapshots.map((row) => [
    row.id,
    row.sizeLabel,
    row.sizeSystem,
    row.material,
    row.resistanceOhmPerKm,
    row.reactanceOhmPerKm,
    row.ampacityA,
  ]);
  const text = JSON.stringify([snapshots[0]?.packName, snapshots[0]?.sourceNote, rows]);
  let digest = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    digest = Math.imul(digest ^ text.charCodeAt(index), FNV_PRIME);
  }
  digests.set(snapshots, digest);
  return digest;
}

export function createRowReference(snapshot: ConductorSnapshot): ConductorReference {
  return { packId: snapshot.packId, conductorId: snapshot.id, digest: calculateDigest([snapshot]) };
}

/** `snapshots` are the rows of the pack that match `filter`. */
export function createPackReference(
  packId: string,
  filter: ConductorFilter,
  snapshots: readonly ConductorSnapshot[],
): ConductorReference {
  return { packId, filter, digest: calculateDigest(snapshots) };
}

export function getConductorId(reference: ConductorReference): string | undefined {
  return 'conductorId' in reference ? reference.conductorId : undefined;
}

/** Returns the rows of `packRows` that `reference` selects. */
export function selectRows(
  reference: ConductorReference,
  packRows: readonly ConductorSnapshot[] = [],
): ConductorSnapshot[] {
  return 'filter' in reference
    ? filterConductors(packRows, reference.filter)
    : packRows.filter(({ id }) => id === reference.conductorId);
}

/**
 * Returns the rows of `savedSnapshots` that `reference` was made from, if any, and otherwise its
 * rows as they are in the pack now. The result is empty if they were deleted.
 */
export function resolveReference(
  reference: ConductorReference,
  savedSnapshots: ConductorSnapshot[],
  readSnapshots: SnapshotReader,
): ConductorSnapshot[] {
  const savedRows = 'filter' in reference ? savedSnapshots : selectRows(reference, savedSnapshots);
  return savedRows.length > 0 && calculateDigest(savedRows) === reference.digest
    ? savedRows
    : selectRows(reference, readSnapshots(reference.packId));
}
