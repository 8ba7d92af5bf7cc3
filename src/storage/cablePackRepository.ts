import { z } from 'zod';

import { conductorSchema, type CablePack, type CablePackSummary } from '@/cable-packs/cablePack';
import { EXAMPLE_PACK, EXAMPLE_PACK_ID } from '@/cable-packs/examplePack';
import type { Conductor } from '@/calculators/core/conductor';
import type { Database } from '@/services/database';

import { deletePackDraft } from './packDraftRepository';
import { runTransaction } from './transaction';

/** Rows per INSERT. Each statement is a native call, so one per row would be slow. */
const INSERT_BATCH_SIZE = 100;

const PACK_COLUMNS = `id, name, source_note AS sourceNote, 'unverified' AS verification`;

const packSchema = z.object({
  id: z.string(),
  name: z.string(),
  sourceNote: z.string(),
  verification: z.literal('unverified'),
});
const summariesSchema = z.array(packSchema.extend({ conductorCount: z.number() }));
const conductorsSchema = z.array(conductorSchema);

/** Returns the user's packs, newest first, and then the example pack. */
export function listCablePacks(database: Database): CablePackSummary[] {
  const rows = database.query(
    `SELECT ${PACK_COLUMNS},
       (SELECT count(*) FROM conductors WHERE pack_id = cable_packs.id) AS conductorCount
     FROM cable_packs ORDER BY rowid DESC`,
  );
  const { conductors, ...examplePack } = EXAMPLE_PACK;
  return [...summariesSchema.parse(rows), { ...examplePack, conductorCount: conductors.length }];
}

/** Also finds the example pack, which is bundled and not stored. */
export function findCablePack(database: Database, packId: string): CablePack | undefined {
  if (packId === EXAMPLE_PACK_ID) return EXAMPLE_PACK;
  const [packRow] = database.query(`SELECT ${PACK_COLUMNS} FROM cable_packs WHERE id = ?`, [
    packId,
  ]);
  if (packRow === undefined) return undefined;

  const conductorRows = database.query(
    `SELECT id, pack_id AS packId, size_label AS sizeLabel, size_system AS sizeSystem,
       area_mm2 AS areaMm2, material, resistance_ohm_per_km AS resistanceOhmPerKm,
       reactance_ohm_per_km AS reactanceOhmPerKm, ampacity_a AS ampacityA
     FROM conductors WHERE pack_id = ? ORDER BY position`,
    [packId],
  );
  return { ...packSchema.parse(packRow), conductors: conductorsSchema.parse(conductorRows) };
}

/** Returns each of `packIds` that no longer exists, once. The example pack always exists. */
export function listDeletedPackIds(database: Database, packIds: readonly string[]): string[] {
  return [...new Set(packIds)].filter(
    (packId) =>
      packId !== EXAMPLE_PACK_ID &&
      database.query('SELECT 1 FROM cable_packs WHERE id = ?', [packId]).length === 0,
  );
}

function insertConductors(database: Database, conductors: readonly Conductor[]): void {
  for (let start = 0; start < conductors.length; start += INSERT_BATCH_SIZE) {
    const batch = conductors.slice(start, start + INSERT_BATCH_SIZE);
    database.run(
      `INSERT INTO conductors (id, pack_id, position, size_label, size_system, area_mm2, material,
         resistance_ohm_per_km, reactance_ohm_per_km, ampacity_a)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap((conductor, index) => [
        conductor.id,
        conductor.packId,
        start + index,
        conductor.sizeLabel,
        conductor.sizeSystem,
        conductor.areaMm2,
        conductor.material,
        conductor.resistanceOhmPerKm,
        conductor.reactanceOhmPerKm,
        conductor.ampacityA,
      ]),
    );
  }
}

/** Inserts `pack`, or replaces the details and rows of the stored pack with its id. */
export function saveCablePack(database: Database, pack: CablePack, currentTime: Date): void {
  if (pack.id === EXAMPLE_PACK_ID) throw new Error(`packId "${pack.id}" is read-only`);
  runTransaction(database, () => {
    database.run(
      `INSERT INTO cable_packs (id, name, source_note, created_at) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, source_note = excluded.source_note`,
      [pack.id, pack.name, pack.sourceNote, currentTime.toISOString()],
    );
    database.run('DELETE FROM conductors WHERE pack_id = ?', [pack.id]);
    insertConductors(database, pack.conductors);
  });
}

/** Saved calculations keep their snapshots of the pack's rows. */
export function deleteCablePack(database: Database, packId: string): void {
  runTransaction(database, () => {
    database.run('DELETE FROM cable_packs WHERE id = ?', [packId]);
    deletePackDraft(database, packId);
  });
}
