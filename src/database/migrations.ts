/**
 * Entry N upgrades format version N to N + 1. A released entry never changes: append a new one.
 * docs/storage.md describes the tables.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE readings (
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    value REAL,
    unit TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    end_at INTEGER NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    source_id TEXT NOT NULL,
    source_name TEXT NOT NULL,
    source_kind TEXT NOT NULL,
    sleep_stage TEXT,
    imported_at INTEGER NOT NULL,
    generation INTEGER NOT NULL,
    wall_start INTEGER GENERATED ALWAYS AS (start_at + start_offset * 60000) STORED,
    wall_end INTEGER GENERATED ALWAYS AS (end_at + end_offset * 60000) STORED,
    start_day INTEGER GENERATED ALWAYS AS (CAST(start_at / 86400000 AS INTEGER)) STORED,
    UNIQUE (start_day, id)
  );
  CREATE INDEX readings_by_type ON readings (type, wall_start, wall_end);
  CREATE INDEX readings_by_time ON readings (wall_start, wall_end);

  CREATE TABLE import_cursors (
    type TEXT PRIMARY KEY,
    anchor TEXT,
    anchor_saved_at INTEGER,
    last_sync INTEGER,
    last_sync_date TEXT,
    authorized_from INTEGER,
    generation INTEGER NOT NULL,
    needs_reconciliation INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE pending_dates (
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    PRIMARY KEY (date, type)
  ) WITHOUT ROWID;

  CREATE TABLE daily_metrics (
    date TEXT NOT NULL,
    metric TEXT NOT NULL,
    value REAL NOT NULL,
    sample_count INTEGER NOT NULL,
    source_id TEXT,
    source_name TEXT,
    settled_at INTEGER,
    PRIMARY KEY (date, metric)
  ) WITHOUT ROWID;

  CREATE TABLE baselines (
    period TEXT NOT NULL,
    metric TEXT NOT NULL,
    computed_for TEXT NOT NULL,
    median REAL NOT NULL,
    mad REAL NOT NULL,
    robust_sd REAL NOT NULL,
    days_used INTEGER NOT NULL,
    ready INTEGER NOT NULL,
    PRIMARY KEY (period, metric)
  ) WITHOUT ROWID;

  CREATE TABLE dimension_states (
    period TEXT NOT NULL,
    dimension TEXT NOT NULL,
    z REAL,
    state TEXT NOT NULL,
    days_available INTEGER NOT NULL,
    evidence TEXT NOT NULL,
    PRIMARY KEY (period, dimension)
  );

  CREATE TABLE insights (
    id TEXT PRIMARY KEY,
    period TEXT NOT NULL,
    kind TEXT NOT NULL,
    dimensions TEXT NOT NULL,
    metric TEXT,
    direction TEXT NOT NULL,
    second_metric TEXT,
    second_direction TEXT,
    magnitude REAL NOT NULL,
    text TEXT NOT NULL,
    detail TEXT,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE checkpoints (
    name TEXT PRIMARY KEY,
    instant INTEGER NOT NULL,
    date TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE screen_time_events (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    minutes INTEGER NOT NULL,
    recorded_at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX screen_time_events_by_time
    ON screen_time_events (recorded_at, utc_offset, kind, minutes);

  CREATE TABLE day_notes (
    date TEXT PRIMARY KEY,
    tags TEXT NOT NULL,
    is_excluded INTEGER NOT NULL
  ) WITHOUT ROWID;
  `,
];
