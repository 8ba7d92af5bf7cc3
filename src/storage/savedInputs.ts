import { z } from 'zod';

import { conductorSchema } from '@/cable-packs/cablePack';
import type { ConductorSnapshot } from '@/calculators/core/conductor';
import type { FormValue, FormValues } from '@/calculators/core/fields';

import { parseStoredJson } from './parseStoredJson';

const packSchema = z.object({
  packId: z.string(),
  packName: z.string(),
  sourceNote: z.string(),
  verification: z.enum(['example', 'unverified']),
});

/** Consecutive conductors of one pack, which share one copy of its name and source note. */
const conductorGroupSchema = z.object({
  pack: packSchema,
  conductors: z.array(conductorSchema.omit({ packId: true })),
});

type ConductorGroup = z.infer<typeof conductorGroupSchema>;

function groupByPack(snapshots: readonly ConductorSnapshot[]): ConductorGroup[] {
  const groups: ConductorGroup[] = [];
  for (const { packId, packName, sourceNote, verification, ...conductor } of snapshots) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.pack.packId === packId) lastGroup.conductors.push(conductor);
    else
      groups.push({
        pack: { packId, packName, sourceNote, verification },
        conductors: [conductor],
      });
  }
  return groups;
}

function listSnapshots(groups: readonly ConductorGroup[]): ConductorSnapshot[] {
  return groups.flatMap(({ pack, conductors }) =>
    conductors.map((conductor) => ({ ...conductor, ...pack })),
  );
}

const inputsSchema: z.ZodType<Record<string, FormValue>> = z.record(
  z.string(),
  z.union([
    z.string(),
    z.boolean(),
    conductorSchema.extend(packSchema.shape),
    z.array(conductorGroupSchema).transform(listSnapshots),
  ]),
);

export function serializeInputs(formValues: FormValues): string {
  const entries = Object.entries(formValues).map(([name, value]) => [
    name,
    Array.isArray(value) ? groupByPack(value) : value,
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

export function parseInputs(text: string): FormValues | undefined {
  return parseStoredJson(text, inputsSchema);
}
