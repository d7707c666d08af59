export const SMART_HOME_TABLES_MIGRATION = `
  -- The row exists from the start of a connection attempt until its failure or a disconnect.
  CREATE TABLE smart_home_config (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    connectionId TEXT NOT NULL,
    isConnected INTEGER NOT NULL CHECK (isConnected IN (0, 1)),
    syncedAt INTEGER,
    outdoorTempSensorId TEXT,
    outdoorHumSensorId TEXT,
    isOutdoorUserSelected INTEGER NOT NULL CHECK (isOutdoorUserSelected IN (0, 1))
  ) STRICT;

  CREATE TABLE sensor_links (
    accessoryId TEXT NOT NULL,
    characteristic TEXT NOT NULL
      CHECK (characteristic IN ('temp', 'humidity', 'wind', 'precipitation')),
    name TEXT NOT NULL,
    deviceId TEXT,
    homeRoomId TEXT,
    homeRoomName TEXT,
    isOutdoor INTEGER NOT NULL CHECK (isOutdoor IN (0, 1)),
    lastValue REAL,
    lastAt INTEGER,
    PRIMARY KEY (accessoryId, characteristic),
    CHECK ((lastValue IS NULL) = (lastAt IS NULL))
  ) STRICT, WITHOUT ROWID;

  -- Independent of rooms, so that sync does not create a deleted room again.
  CREATE TABLE seen_home_rooms (homeRoomId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- The watermark belongs to a room and its sensor pair, not to a sensor: one that is linked to
  -- another room has no history there yet. A null roomId stands for the outdoor sensors.
  CREATE TABLE history_imports (
    roomId TEXT REFERENCES rooms (id) ON DELETE CASCADE,
    tempSensorId TEXT,
    humSensorId TEXT,
    importedUntil INTEGER NOT NULL
  ) STRICT;

  CREATE UNIQUE INDEX history_imports_per_room ON history_imports (ifnull(roomId, ''));
`;
