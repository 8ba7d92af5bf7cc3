import { z } from 'zod';

import { createSnapshots } from '@/cable-packs/cablePack';
import { inferFilter } from '@/cable-packs/conductorFilter';
import {
  calculateDigest,
  conductorReferenceSchema,
  createPackReference,
  createRowReference,
  resolveReference,
  type ConductorReference,
  type SnapshotReader,
} from '@/cable-packs/conductorReference';
import type { ConductorSnapshot } from '@/calculators/core/conductor';
import type { ConductorField, FormValue, FormValues, Section } from '@/calculators/core/fields';
import type { Database } from '@/services/database';
import { findCablePack } from '@/storage/cablePackRepository';
import { parseStoredJson } from '@/storage/parseStoredJson';

import type { Draft } from './draftStore';

/** Where the references of a form find their rows. */
interface ConductorSources {
  /** The inputs of a reopened record, whose snapshots take precedence over the packs. */
  savedInputs: FormValues | undefined;
  readSnapshots: SnapshotReader;
}

const referencesSchema = z.array(conductorReferenceSchema);

/** Reads each pack at most once, so it must be replaced after a write. */
export function createSnapshotReader(database: Database): SnapshotReader {
  const snapshotsByPackId = new Map<string, ConductorSnapshot[] | undefined>();
  return (packId) => {
    if (!snapshotsByPackId.has(packId)) {
      const pack = findCablePack(database, packId);
      snapshotsByPackId.set(packId, pack && createSnapshots(pack));
    }
    return snapshotsByPackId.get(packId);
  };
}

export function listConductorFields(sections: readonly Section[]): ConductorField[] {
  return sections.flatMap(({ fields }) => fields.filter((field) => field.type === 'conductor'));
}

/** A conductor field's draft value is the JSON of its references, or empty. */
export function serializeReferences(references: readonly ConductorReference[]): string {
  return references.length > 0 ? JSON.stringify(references) : '';
}

export function parseReferences(draftValue: Draft[string]): ConductorReference[] {
  if (typeof draftValue !== 'string' || draftValue === '') return [];
  return parseStoredJson(draftValue, referencesSchema) ?? [];
}

function listSnapshots(value: FormValue | undefined): ConductorSnapshot[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'object' ? [value] : [];
}

export function createReferences(
  field: ConductorField,
  value: FormValue | undefined,
): ConductorReference[] {
  const snapshots = listSnapshots(value);
  if (field.selection !== 'pack') return snapshots.map(createRowReference);
  const [first] = snapshots;
  return first ? [createPackReference(first.packId, inferFilter(snapshots), snapshots)] : [];
}

/** Pairs each reference of `field` with its rows, which are empty if they were deleted. */
export function resolveField(
  field: ConductorField,
  draftValue: Draft[string],
  { savedInputs, readSnapshots }: ConductorSources,
): { reference: ConductorReference; snapshots: ConductorSnapshot[] }[] {
  const savedSnapshots = listSnapshots(savedInputs?.[field.name]);
  return parseReferences(draftValue).map((reference) => ({
    reference,
    snapshots: resolveReference(reference, savedSnapshots, readSnapshots),
  }));
}

/** Updates the digests in `draft`, so that an edit to a pack changes the draft's fingerprint. */
export function refreshReferences(
  sections: readonly Section[],
  draft: Draft,
  sources: ConductorSources,
): Draft {
  const refreshed = { ...draft };
  for (const field of listConductorFields(sections)) {
    refreshed[field.name] = serializeReferences(
      resolveField(field, draft[field.name], sources).map(({ reference, snapshots }) => ({
        ...reference,
        digest: calculateDigest(snapshots),
      })),
    );
  }
  return refreshed;
}

/**
 * Replaces references with snapshots. A field that refers to a deleted row is left empty and named
 * in `brokenFieldNames`, because a comparison must not silently lose one of its options.
 */
export function takeSnapshots(
  sections: readonly Section[],
  draft: Draft,
  sources: ConductorSources,
): { formValues: FormValues; brokenFieldNames: string[] } {
  const formValues: FormValues = { ...draft };
  const brokenFieldNames: string[] = [];
  for (const field of listConductorFields(sections)) {
    const groups = resolveField(field, draft[field.name], sources).map((item) => item.snapshots);
    const isBroken = groups.some((group) => group.length === 0);
    if (isBroken) brokenFieldNames.push(field.name);
    const snapshots = isBroken ? [] : groups.flat();
    formValues[field.name] = field.selection === 'single' ? snapshots[0] : snapshots;
  }
  return { formValues, brokenFieldNames };
}
