import { z } from 'zod';

import {
  MATERIALS,
  SIZE_SYSTEMS,
  type Conductor,
  type ConductorSnapshot,
  type Verification,
} from '@/calculators/core/conductor';

export const MAXIMUM_CONDUCTOR_COUNT = 5000;

export const conductorSchema = z.object({
  id: z.string(),
  packId: z.string(),
  sizeLabel: z.string(),
  sizeSystem: z.enum(SIZE_SYSTEMS),
  areaMm2: z.number(),
  material: z.enum(MATERIALS),
  resistanceOhmPerKm: z.number(),
  reactanceOhmPerKm: z.number().nullable(),
  ampacityA: z.number().nullable(),
});

/** A conductor that does not belong to a pack yet. */
export type ConductorValues = Omit<Conductor, 'id' | 'packId'>;

export interface CablePackDetails {
  name: string;
  sourceNote: string;
}

export interface CablePackContent extends CablePackDetails {
  conductors: readonly ConductorValues[];
}

export interface CablePack extends CablePackDetails {
  id: string;
  verification: Verification;
  conductors: readonly Conductor[];
}

export interface CablePackSummary extends Omit<CablePack, 'conductors'> {
  conductorCount: number;
}

/** Gives `content` and each of its rows a new id. A user's pack is always unverified. */
export function createCablePack(content: CablePackContent, createId: () => string): CablePack {
  const packId = createId();
  return {
    id: packId,
    name: content.name,
    sourceNote: content.sourceNote,
    verification: 'unverified',
    conductors: content.conductors.map((values) => ({ ...values, id: createId(), packId })),
  };
}

export function getProvenance(pack: Omit<CablePack, 'conductors'>) {
  return { packName: pack.name, sourceNote: pack.sourceNote, verification: pack.verification };
}

export function createSnapshots(pack: CablePack): ConductorSnapshot[] {
  const provenance = getProvenance(pack);
  return pack.conductors.map((conductor) => ({ ...conductor, ...provenance }));
}
