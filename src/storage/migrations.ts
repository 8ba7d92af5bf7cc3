/** Migration n takes the schema from `user_version` n to n + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE app_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE cable_packs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    source_note TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE conductors (
    id TEXT PRIMARY KEY,
    pack_id TEXT NOT NULL REFERENCES cable_packs (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    size_label TEXT NOT NULL,
    size_system TEXT NOT NULL CHECK (size_system IN ('AWG', 'kcmil', 'mm2')),
    area_mm2 REAL NOT NULL,
    material TEXT NOT NULL CHECK (material IN ('Cu', 'Al')),
    resistance_ohm_per_km REAL NOT NULL CHECK (resistance_ohm_per_km > 0),
    reactance_ohm_per_km REAL,
    ampacity_a REAL
  );
  CREATE INDEX conductors_by_pack ON conductors (pack_id, position);
  `,
];
