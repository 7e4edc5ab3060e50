/** Stops keep their position in millionths of a degree, which SQLite stores in four bytes. */
export const DEGREE_SCALE = 1e6;

/** Rises with each change to the tables or their packing, so that an older file is refused. */
export const BUNDLE_FORMAT = 1;

/** A `key` is valid within one bundle; an `id` is TDX's. Blobs are packed by `packing.ts`. */
export const BUNDLE_SCHEMA = `
PRAGMA user_version = ${BUNDLE_FORMAT};
CREATE TABLE bundle (version TEXT NOT NULL, built_at TEXT NOT NULL, source TEXT NOT NULL);
CREATE TABLE holidays (date TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE cities (
  code TEXT NOT NULL UNIQUE, name_zh TEXT NOT NULL, name_en TEXT NOT NULL,
  lat REAL NOT NULL, lon REAL NOT NULL
);
CREATE TABLE towns (
  id INTEGER PRIMARY KEY, city TEXT NOT NULL, name_zh TEXT NOT NULL, name_en TEXT NOT NULL
);
CREATE TABLE operators (
  id TEXT PRIMARY KEY, name_zh TEXT NOT NULL, name_en TEXT NOT NULL, phone TEXT, url TEXT
) WITHOUT ROWID;

CREATE TABLE routes (
  key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
  region TEXT NOT NULL, mode TEXT NOT NULL, road TEXT,
  name_zh TEXT NOT NULL, name_en TEXT NOT NULL,
  origin_zh TEXT NOT NULL, origin_en TEXT NOT NULL,
  destination_zh TEXT NOT NULL, destination_en TEXT NOT NULL,
  operator_ids TEXT NOT NULL, -- comma-separated
  line_code TEXT, line_colour TEXT
);

CREATE TABLE sites (
  key INTEGER PRIMARY KEY, kind TEXT NOT NULL, name_zh TEXT NOT NULL, name_en TEXT NOT NULL
);
CREATE TABLE stops (
  key INTEGER PRIMARY KEY, id TEXT NOT NULL, site_key INTEGER NOT NULL,
  lat INTEGER NOT NULL, lon INTEGER NOT NULL, heading TEXT, city TEXT NOT NULL, town_id INTEGER
);
CREATE INDEX stops_by_site ON stops (site_key);
CREATE INDEX stops_by_position ON stops (lat, lon);
CREATE TABLE poles (id TEXT PRIMARY KEY, stop_key INTEGER NOT NULL) WITHOUT ROWID;

-- Within a route direction, the main pattern has the lowest key.
CREATE TABLE patterns (
  key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
  route_key INTEGER NOT NULL, direction INTEGER NOT NULL, sub_route_id TEXT NOT NULL,
  name_zh TEXT NOT NULL, name_en TEXT NOT NULL,
  headsign_zh TEXT NOT NULL, headsign_en TEXT NOT NULL,
  description_zh TEXT, description_en TEXT,
  operator_ids TEXT NOT NULL, shape_key INTEGER,
  -- One entry for each call. Boardings index BOARDINGS; pole ids are comma-separated.
  stop_keys BLOB NOT NULL, boardings BLOB NOT NULL, sequences BLOB NOT NULL,
  run_seconds BLOB NOT NULL, pole_ids TEXT NOT NULL
);
CREATE INDEX patterns_by_route ON patterns (route_key);
-- Each visit of a route direction to a stop, as a call of the main pattern that makes it.
CREATE TABLE stop_services (
  stop_key INTEGER, pattern_key INTEGER, call_order INTEGER,
  visit INTEGER NOT NULL, boarding INTEGER NOT NULL, terminates INTEGER NOT NULL,
  pole_id TEXT NOT NULL, PRIMARY KEY (stop_key, pattern_key, call_order)
) WITHOUT ROWID;
CREATE TABLE shapes (key INTEGER PRIMARY KEY, points BLOB NOT NULL);

CREATE TABLE services (key INTEGER PRIMARY KEY, days TEXT NOT NULL); -- a Service as JSON
-- Trips that differ only in their departure share a row.
CREATE TABLE trips (
  pattern_key INTEGER NOT NULL, service_key INTEGER NOT NULL, operator_id TEXT,
  departures BLOB NOT NULL, offsets BLOB NOT NULL
);
CREATE INDEX trips_by_pattern ON trips (pattern_key);
CREATE TABLE headway_bands (
  pattern_key INTEGER NOT NULL, service_key INTEGER NOT NULL, operator_id TEXT,
  starts INTEGER NOT NULL, ends INTEGER NOT NULL,
  min_minutes INTEGER NOT NULL, max_minutes INTEGER NOT NULL
);
CREATE INDEX headway_bands_by_pattern ON headway_bands (pattern_key);
CREATE TABLE service_hours (
  pattern_key INTEGER NOT NULL, service_key INTEGER NOT NULL,
  first_departure INTEGER NOT NULL, last_departure INTEGER NOT NULL
);
CREATE INDEX service_hours_by_pattern ON service_hours (pattern_key);

CREATE TABLE stations (
  key INTEGER PRIMARY KEY, kind TEXT NOT NULL, id TEXT NOT NULL,
  name_zh TEXT NOT NULL, name_en TEXT NOT NULL,
  lat REAL NOT NULL, lon REAL NOT NULL, city TEXT NOT NULL, town_id INTEGER,
  grade INTEGER NOT NULL, UNIQUE (kind, id)
);
CREATE TABLE train_numbers (kind TEXT, number TEXT, PRIMARY KEY (kind, number)) WITHOUT ROWID;

-- From one platform to one destination on one kind of day. The pattern gives their headways.
CREATE TABLE metro_trains (
  key INTEGER PRIMARY KEY, pole_id TEXT NOT NULL, pattern_id TEXT NOT NULL,
  headsign_zh TEXT NOT NULL, headsign_en TEXT NOT NULL, express INTEGER NOT NULL,
  days TEXT NOT NULL, -- a Service as JSON
  first_departure INTEGER NOT NULL, last_departure INTEGER NOT NULL, departures BLOB
);
CREATE INDEX metro_trains_by_pole ON metro_trains (pole_id);
CREATE TABLE metro_maps (
  system_id TEXT PRIMARY KEY, width INTEGER NOT NULL, height INTEGER NOT NULL, uri TEXT NOT NULL
);

-- What nobody can walk through, for each row of the grid in @lailo/transit/plan.
CREATE TABLE barriers (grid_row INTEGER PRIMARY KEY, cells BLOB NOT NULL);

-- The last three columns are packed by search/term-list.ts.
CREATE TABLE search_terms (
  kind TEXT NOT NULL, area TEXT NOT NULL,
  names TEXT NOT NULL, codes TEXT NOT NULL, keywords TEXT NOT NULL
);
`;
