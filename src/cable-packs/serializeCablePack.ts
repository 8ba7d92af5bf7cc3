import type { CablePackContent } from './cablePack';

/** Writes the file that `parseCablePack` reads. Ids and derived areas are left out. */
export function serializeCablePack({ name, sourceNote, conductors }: CablePackContent): string {
  const rows = conductors.map((conductor) => ({
    sizeLabel: conductor.sizeLabel,
    sizeSystem: conductor.sizeSystem,
    material: conductor.material,
    resistanceOhmPerKm: conductor.resistanceOhmPerKm,
    reactanceOhmPerKm: conductor.reactanceOhmPerKm,
    ampacityA: conductor.ampacityA,
  }));
  return `${JSON.stringify({ name, sourceNote, conductors: rows }, null, 2)}\n`;
}
