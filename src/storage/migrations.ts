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

  CREATE TABLE projects (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    notes TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  -- What a list row shows. AUTOINCREMENT keeps the sequence of a deleted record free for Undo.
  CREATE TABLE calculations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    calculator_id TEXT NOT NULL,
    title TEXT NOT NULL,
    project_id TEXT REFERENCES projects (id) ON DELETE SET NULL,
    is_favorite INTEGER NOT NULL,
    data_source TEXT NOT NULL,
    headline TEXT NOT NULL,
    failed_check_count INTEGER NOT NULL,
    warning_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX calculations_by_project ON calculations (project_id);
  CREATE INDEX calculations_by_calculator ON calculations (calculator_id);
  CREATE INDEX favorite_calculations ON calculations (is_favorite) WHERE is_favorite = 1;

  CREATE TABLE calculation_contents (
    sequence INTEGER PRIMARY KEY REFERENCES calculations (sequence) ON DELETE CASCADE,
    result TEXT NOT NULL,
    inputs TEXT NOT NULL,
    conductor_options TEXT NOT NULL
  );

  -- The user's packs that a record took conductors from. A row outlives its pack.
  CREATE TABLE calculation_packs (
    sequence INTEGER NOT NULL REFERENCES calculations (sequence) ON DELETE CASCADE,
    pack_id TEXT NOT NULL,
    PRIMARY KEY (sequence, pack_id)
  ) WITHOUT ROWID;
  CREATE INDEX calculation_packs_by_pack ON calculation_packs (pack_id);

  -- The rowid of each index is the sequence of its calculation or project.
  CREATE VIRTUAL TABLE calculation_search USING fts5 (
    title, project, search_text, tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2'
  );
  CREATE VIRTUAL TABLE title_search USING fts5 (
    title, tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2'
  );
  CREATE VIRTUAL TABLE project_search USING fts5 (
    name, notes, tokenize = 'unicode61 remove_diacritics 2'
  );
  `,
];
