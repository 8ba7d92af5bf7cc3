import { z } from 'zod';

import {
  MATERIALS,
  SIZE_SYSTEMS,
  type Conductor,
  type ConductorSnapshot,
} from '@/calculators/core/conductor';
import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { createSnapshots, type CablePack } from './cablePack';
import { validateSize } from './conductorRules';
import packFile from './examplePack.json';

export const EXAMPLE_PACK_ID = 'example';

type PackProvenance = Pick<ConductorSnapshot, 'verification' | 'packName' | 'sourceNote'>;

const sizeSystemSchema = z.enum(SIZE_SYSTEMS);
const materialSchema = z.enum(MATERIALS);

function createConductor(row: (typeof packFile.conductors)[number]): Conductor {
  const sizeSystem = sizeSystemSchema.parse(row.sizeSystem);
  const material = materialSchema.parse(row.material);
  const size = validateSize(row.sizeLabel, sizeSystem, '.');
  if (!size.ok) throw new Error(`Invalid sizeLabel in examplePack.json: "${row.sizeLabel}"`);
  return {
    ...row,
    ...size.value,
    // Drafts store this id, so it must not depend on the row's index in the file.
    id: [EXAMPLE_PACK_ID, material, row.sizeLabel, sizeSystem].join('-'),
    packId: EXAMPLE_PACK_ID,
    sizeSystem,
    material,
  };
}

export const EXAMPLE_PACK: CablePack = {
  id: EXAMPLE_PACK_ID,
  name: packFile.name,
  sourceNote: packFile.sourceNote,
  verification: 'example',
  conductors: packFile.conductors.map(createConductor),
};

export const EXAMPLE_SNAPSHOTS = createSnapshots(EXAMPLE_PACK);

/** The example pack's name is translated; a user's own text is shown verbatim. */
export function describePackName(pack: PackProvenance): DisplayValue {
  return pack.verification === 'example' ? createMessage('cables.examplePack.name') : pack.packName;
}

export function describeSourceNote(pack: PackProvenance): DisplayValue {
  return pack.verification === 'example'
    ? createMessage('cables.examplePack.sourceNote')
    : pack.sourceNote;
}
