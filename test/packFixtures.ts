import { createCablePack } from '@/cable-packs/cablePack';
import { parseCablePack } from '@/cable-packs/parseCablePack';

/** A valid row of a pack file: 6 AWG copper. */
export function createFileRow(overrides = {}) {
  return {
    sizeLabel: '6',
    sizeSystem: 'AWG',
    material: 'Cu',
    resistanceOhmPerKm: 1.6,
    reactanceOhmPerKm: 0.17,
    ampacityA: 55,
    ...overrides,
  };
}

export function createPackFile(conductors = [createFileRow()], overrides = {}) {
  return JSON.stringify({ name: 'Site cables', sourceNote: 'Datasheet', conductors, ...overrides });
}

/** Returns the content of a file that is expected to be valid. */
export function parseValidPack(text) {
  const parsed = parseCablePack(text);
  if (!parsed.ok) throw new Error(`Unexpected errors: ${JSON.stringify(parsed.errors)}`);
  return parsed.pack;
}

/** The pack's id is `<prefix>-0`, and its rows' ids are `<prefix>-1` and so on. */
export function createTestPack(fileRows = [createFileRow()], prefix = 'pack') {
  let idCount = 0;
  return createCablePack(parseValidPack(createPackFile(fileRows)), () => `${prefix}-${idCount++}`);
}
