/** Trigger statements that rebuild the total of the hour that contains the OLD or NEW reading. */
function createHourRebuildSql(row: 'OLD' | 'NEW'): string {
  const hourStart = `${row}.takenAt / 3600000 * 3600000`;
  return `
    DELETE FROM hourly_reading_totals WHERE roomId = ${row}.roomId AND hourStart = ${hourStart};
    INSERT INTO hourly_reading_totals
    SELECT roomId, ${hourStart}, count(*), sum(tempC), sum(rh), min(takenAt), max(takenAt)
    FROM readings
    WHERE roomId = ${row}.roomId AND takenAt >= ${hourStart} AND takenAt < ${hourStart} + 3600000
    GROUP BY roomId;`;
}

/** Trigger statements that add (`sign` 1) or subtract (-1) the OLD or NEW session, if completed. */
function createSessionTotalSql(row: 'OLD' | 'NEW', sign: 1 | -1): string {
  return `
    INSERT INTO session_totals
    SELECT CAST(substr(${row}.localDate, 6, 2) AS INTEGER), ${row}.localHour,
           ${sign}, ${sign} * (${row}.endedAt - ${row}.startedAt)
    WHERE ${row}.status = 'completed'
    ON CONFLICT DO UPDATE SET
      sessionCount = sessionCount + excluded.sessionCount,
      creditedMs = creditedMs + excluded.creditedMs;
    DELETE FROM session_totals WHERE sessionCount = 0;`;
}

export const CORE_TABLES_MIGRATION = `
  CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    -- NOCASE folds ASCII only, so the app stores the case-folded name.
    nameKey TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL
      CHECK (type IN ('living', 'bedroom', 'kids', 'office', 'kitchen', 'bathroom', 'other')),
    targetRhMin INTEGER NOT NULL CHECK (targetRhMin >= 0),
    targetRhMax INTEGER NOT NULL CHECK (targetRhMax > targetRhMin AND targetRhMax <= 100),
    heatingSeason INTEGER NOT NULL CHECK (heatingSeason IN (0, 1)),
    defaultSessionMin INTEGER NOT NULL CHECK (defaultSessionMin BETWEEN 1 AND 60),
    wallType TEXT NOT NULL CHECK (wallType IN ('uninsulated', 'unknown', 'renovated', 'new')),
    floorAreaM2 REAL CHECK (floorAreaM2 > 0),
    tempSensorId TEXT,
    humSensorId TEXT,
    homeRoomId TEXT,
    userEdited INTEGER NOT NULL CHECK (userEdited IN (0, 1)),
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- Clustered by room and time, so that a time range is one sequential scan.
  CREATE TABLE readings (
    roomId TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    takenAt INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('sensor', 'manual')),
    tempC REAL NOT NULL CHECK (tempC BETWEEN -10 AND 45),
    rh REAL NOT NULL CHECK (rh BETWEEN 0 AND 100),
    id TEXT NOT NULL,
    PRIMARY KEY (roomId, takenAt, source)
  ) STRICT, WITHOUT ROWID;

  CREATE UNIQUE INDEX readings_sensor_per_5_min
    ON readings (roomId, takenAt / 300000) WHERE source = 'sensor';

  -- Covers every column; otherwise the planner prefers to scan the room's sensor readings.
  CREATE INDEX readings_manual_by_room
    ON readings (roomId, takenAt, tempC, rh, id) WHERE source = 'manual';

  -- The readings of each UTC hour, written only by the triggers below. Long ranges read these rows.
  CREATE TABLE hourly_reading_totals (
    roomId TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    hourStart INTEGER NOT NULL,
    readingCount INTEGER NOT NULL,
    tempSumC REAL NOT NULL,
    rhSum REAL NOT NULL,
    firstTakenAt INTEGER NOT NULL,
    lastTakenAt INTEGER NOT NULL,
    PRIMARY KEY (roomId, hourStart)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER readings_after_insert AFTER INSERT ON readings BEGIN
    INSERT INTO hourly_reading_totals VALUES (
      NEW.roomId, NEW.takenAt / 3600000 * 3600000, 1, NEW.tempC, NEW.rh, NEW.takenAt, NEW.takenAt
    )
    ON CONFLICT DO UPDATE SET
      readingCount = readingCount + 1, tempSumC = tempSumC + NEW.tempC, rhSum = rhSum + NEW.rh,
      firstTakenAt = min(firstTakenAt, NEW.takenAt), lastTakenAt = max(lastTakenAt, NEW.takenAt);
  END;

  CREATE TRIGGER readings_after_update AFTER UPDATE ON readings BEGIN
    ${createHourRebuildSql('OLD')}
    ${createHourRebuildSql('NEW')}
  END;

  -- When the room itself is deleted, the cascade deletes its totals.
  CREATE TRIGGER readings_after_delete AFTER DELETE ON readings
  WHEN EXISTS (SELECT 1 FROM rooms WHERE id = OLD.roomId) BEGIN
    ${createHourRebuildSql('OLD')}
  END;

  CREATE TABLE outdoor_snapshots (
    source TEXT NOT NULL CHECK (source IN ('manual', 'sensor', 'weather')),
    fetchedAt INTEGER NOT NULL,
    tempC REAL NOT NULL CHECK (tempC BETWEEN -50 AND 55),
    rh REAL NOT NULL CHECK (rh BETWEEN 0 AND 100),
    isDay INTEGER CHECK (isDay IN (0, 1)),
    windKmh REAL CHECK (windKmh >= 0),
    precipMm REAL CHECK (precipMm >= 0),
    lat REAL,
    lon REAL,
    id TEXT NOT NULL,
    PRIMARY KEY (source, fetchedAt)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX outdoor_snapshots_by_time ON outdoor_snapshots (fetchedAt, tempC, rh);

  CREATE UNIQUE INDEX outdoor_snapshots_sensor_per_5_min
    ON outdoor_snapshots (fetchedAt / 300000) WHERE source = 'sensor';

  CREATE TABLE recommendations (
    roomId TEXT PRIMARY KEY REFERENCES rooms (id) ON DELETE CASCADE,
    state TEXT NOT NULL
      CHECK (state IN ('idle', 'suggested', 'notified', 'snoozed', 'airing', 'cooldown')),
    reason TEXT NOT NULL,
    indoorAbsHum REAL,
    outdoorAbsHum REAL,
    updatedAt INTEGER NOT NULL,
    snoozeUntil INTEGER,
    cooldownUntil INTEGER,
    lastNotifiedAt INTEGER,
    hasActiveNotification INTEGER NOT NULL CHECK (hasActiveNotification IN (0, 1))
  ) STRICT;

  CREATE TABLE ventilation_sessions (
    id TEXT PRIMARY KEY,
    roomId TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    plannedMin INTEGER NOT NULL CHECK (plannedMin BETWEEN 1 AND 120),
    endedAt INTEGER CHECK (endedAt >= startedAt),
    status TEXT NOT NULL CHECK (status IN ('running', 'completed', 'discarded')),
    triggeredByRecommendation INTEGER NOT NULL CHECK (triggeredByRecommendation IN (0, 1)),
    localDate TEXT NOT NULL,
    localHour INTEGER NOT NULL CHECK (localHour BETWEEN 0 AND 23),
    CHECK (status = 'running' OR endedAt IS NOT NULL)
  ) STRICT;

  CREATE INDEX ventilation_sessions_by_room ON ventilation_sessions (roomId, status, endedAt);

  CREATE UNIQUE INDEX ventilation_sessions_running_per_room
    ON ventilation_sessions (roomId) WHERE status = 'running';

  -- The completed sessions of each local month and hour, written only by the triggers below.
  CREATE TABLE session_totals (
    localMonth INTEGER NOT NULL,
    localHour INTEGER NOT NULL,
    sessionCount INTEGER NOT NULL,
    creditedMs INTEGER NOT NULL,
    PRIMARY KEY (localMonth, localHour)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER ventilation_sessions_after_insert AFTER INSERT ON ventilation_sessions BEGIN
    ${createSessionTotalSql('NEW', 1)}
  END;

  CREATE TRIGGER ventilation_sessions_after_update AFTER UPDATE ON ventilation_sessions BEGIN
    ${createSessionTotalSql('OLD', -1)}
    ${createSessionTotalSql('NEW', 1)}
  END;

  CREATE TRIGGER ventilation_sessions_after_delete AFTER DELETE ON ventilation_sessions BEGIN
    ${createSessionTotalSql('OLD', -1)}
  END;

  -- Independent of rooms, so that deleting a room does not break a streak.
  CREATE TABLE streak_dates (localDate TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- Progress is calculated from the sessions; only the unlock is permanent.
  CREATE TABLE achievements (id TEXT PRIMARY KEY, unlockedAt INTEGER NOT NULL) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    daylightOnly INTEGER NOT NULL CHECK (daylightOnly IN (0, 1)),
    quietStart TEXT NOT NULL CHECK (quietStart GLOB '[0-2][0-9]:[0-5][0-9]'),
    quietEnd TEXT NOT NULL CHECK (quietEnd GLOB '[0-2][0-9]:[0-5][0-9]'),
    maxPerDay INTEGER NOT NULL CHECK (maxPerDay BETWEEN 1 AND 10),
    cooldownMin INTEGER NOT NULL CHECK (cooldownMin BETWEEN 30 AND 240),
    useDeviceLocation INTEGER NOT NULL CHECK (useDeviceLocation IN (0, 1)),
    deviceLat REAL CHECK (deviceLat BETWEEN -90 AND 90),
    deviceLon REAL CHECK (deviceLon BETWEEN -180 AND 180),
    deviceCityName TEXT,
    manualLat REAL CHECK (manualLat BETWEEN -90 AND 90),
    manualLon REAL CHECK (manualLon BETWEEN -180 AND 180),
    manualCityName TEXT,
    unit TEXT NOT NULL CHECK (unit IN ('C', 'F')),
    notifSentToday INTEGER NOT NULL CHECK (notifSentToday >= 0),
    notifDay TEXT
  ) STRICT;
`;
