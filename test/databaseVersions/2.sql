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
CREATE INDEX readings_manual_by_room
    ON readings (roomId, takenAt, tempC, rh, id) WHERE source = 'manual';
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
CREATE TABLE session_totals (
    localMonth INTEGER NOT NULL,
    localHour INTEGER NOT NULL,
    sessionCount INTEGER NOT NULL,
    creditedMs INTEGER NOT NULL,
    PRIMARY KEY (localMonth, localHour)
  ) STRICT, WITHOUT ROWID;
CREATE TABLE streak_dates (localDate TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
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
CREATE TABLE seen_home_rooms (homeRoomId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
CREATE TABLE history_imports (
    roomId TEXT REFERENCES rooms (id) ON DELETE CASCADE,
    tempSensorId TEXT,
    humSensorId TEXT,
    importedUntil INTEGER NOT NULL
  ) STRICT;
CREATE UNIQUE INDEX history_imports_per_room ON history_imports (ifnull(roomId, ''));
INSERT INTO rooms VALUES ('kitchen', 'Küche', 'KÜCHE', 'kitchen', 40, 60, 0, 10, 'unknown', 9.5, null, null, null, 1, 1799658000000);
INSERT INTO rooms VALUES ('ea9118c3-261f-4794-9ca6-6f021941ec1b', 'Bedroom', 'BEDROOM', 'bedroom', 40, 60, 0, 10, 'unknown', null, 'bedroom-temp', 'bedroom-humidity', 'home-bedroom', 0, 1799658600000);
INSERT INTO rooms VALUES ('8b4d4b0a-6871-415c-b7f6-6e8b7ec02f7d', 'Living room', 'LIVING ROOM', 'living', 40, 60, 0, 10, 'unknown', null, 'living-room-temp', 'living-room-humidity', 'home-living-room', 0, 1799658600000);
INSERT INTO readings VALUES ('8b4d4b0a-6871-415c-b7f6-6e8b7ec02f7d', 1799658600000, 'sensor', 21.2, 45.4, 'e30cfd31-df52-49fe-ad38-bef64e103fe4');
INSERT INTO readings VALUES ('ea9118c3-261f-4794-9ca6-6f021941ec1b', 1799658600000, 'sensor', 20.2, 67.4, '330773bb-2795-4138-b777-0baedf1c5dc6');
INSERT INTO readings VALUES ('kitchen', 1799658000000, 'manual', 21.5, 65, 'kitchen-manual-1799658000000');
INSERT INTO hourly_reading_totals VALUES ('8b4d4b0a-6871-415c-b7f6-6e8b7ec02f7d', 1799658000000, 1, 21.2, 45.4, 1799658600000, 1799658600000);
INSERT INTO hourly_reading_totals VALUES ('ea9118c3-261f-4794-9ca6-6f021941ec1b', 1799658000000, 1, 20.2, 67.4, 1799658600000, 1799658600000);
INSERT INTO hourly_reading_totals VALUES ('kitchen', 1799658000000, 1, 21.5, 65, 1799658000000, 1799658000000);
INSERT INTO outdoor_snapshots VALUES ('sensor', 1799658600000, 5, 80.3, null, 12, 0, null, null, '077688eb-4525-4458-81d3-64d4c23e5f02');
INSERT INTO recommendations VALUES ('kitchen', 'airing', 'recentSession', 12.228837148163384, 5.453605699784737, 1799658600000, null, 1799664000000, null, 0);
INSERT INTO recommendations VALUES ('ea9118c3-261f-4794-9ca6-6f021941ec1b', 'notified', 'aboveTargetRh', 11.758247661222466, 5.453605699784737, 1799658600000, null, null, 1799658600000, 1);
INSERT INTO recommendations VALUES ('8b4d4b0a-6871-415c-b7f6-6e8b7ec02f7d', 'idle', 'outdoorDrier', 8.394416112073417, 5.453605699784737, 1799658600000, null, null, null, 0);
INSERT INTO ventilation_sessions VALUES ('kitchen-1799658000000', 'kitchen', 1799658000000, 10, 1799658600000, 'completed', 0, '2027-01-11', 9);
INSERT INTO ventilation_sessions VALUES ('8d5480db-c903-44af-a152-c754fd24a4c2', 'kitchen', 1799658600000, 20, null, 'running', 1, '2027-01-11', 9);
INSERT INTO session_totals VALUES (1, 9, 1, 600000);
INSERT INTO streak_dates VALUES ('2027-01-11');
INSERT INTO achievements VALUES ('sessions1', 1799658600000);
INSERT INTO settings VALUES (1, 0, '21:30', '07:00', 4, 90, 0, null, null, null, 51.34, 12.38, 'Leipzig', 'F', 1, '2027-01-11');
INSERT INTO smart_home_config VALUES (1, '638497be-deb8-445d-a11c-03ddd98a6b56', 1, 1799658600000, 'weather-station', 'weather-station', 0);
INSERT INTO sensor_links VALUES ('bedroom-humidity', 'humidity', 'Bedroom hygrometer', 'bedroom-device', 'home-bedroom', 'Bedroom', 0, 67.4, 1799658600000);
INSERT INTO sensor_links VALUES ('bedroom-temp', 'temp', 'Bedroom thermometer', 'bedroom-device', 'home-bedroom', 'Bedroom', 0, 20.2, 1799658600000);
INSERT INTO sensor_links VALUES ('living-room-humidity', 'humidity', 'Living room hygrometer', 'living-room-device', 'home-living-room', 'Living room', 0, 45.4, 1799658600000);
INSERT INTO sensor_links VALUES ('living-room-temp', 'temp', 'Living room thermometer', 'living-room-device', 'home-living-room', 'Living room', 0, 21.2, 1799658600000);
INSERT INTO sensor_links VALUES ('weather-station', 'humidity', 'Weather station', 'weather-device', null, null, 1, 80.3, 1799658600000);
INSERT INTO sensor_links VALUES ('weather-station', 'precipitation', 'Weather station', 'weather-device', null, null, 1, 0, 1799658600000);
INSERT INTO sensor_links VALUES ('weather-station', 'temp', 'Weather station', 'weather-device', null, null, 1, 5, 1799658600000);
INSERT INTO sensor_links VALUES ('weather-station', 'wind', 'Weather station', 'weather-device', null, null, 1, 12, 1799658600000);
INSERT INTO seen_home_rooms VALUES ('home-bedroom');
INSERT INTO seen_home_rooms VALUES ('home-living-room');
INSERT INTO history_imports VALUES ('ea9118c3-261f-4794-9ca6-6f021941ec1b', 'bedroom-temp', 'bedroom-humidity', 1799658600000);
INSERT INTO history_imports VALUES ('8b4d4b0a-6871-415c-b7f6-6e8b7ec02f7d', 'living-room-temp', 'living-room-humidity', 1799658600000);
INSERT INTO history_imports VALUES (null, 'weather-station', 'weather-station', 1799658600000);
CREATE TRIGGER readings_after_insert AFTER INSERT ON readings BEGIN
    INSERT INTO hourly_reading_totals VALUES (
      NEW.roomId, NEW.takenAt / 3600000 * 3600000, 1, NEW.tempC, NEW.rh, NEW.takenAt, NEW.takenAt
    )
    ON CONFLICT DO UPDATE SET
      readingCount = readingCount + 1, tempSumC = tempSumC + NEW.tempC, rhSum = rhSum + NEW.rh,
      firstTakenAt = min(firstTakenAt, NEW.takenAt), lastTakenAt = max(lastTakenAt, NEW.takenAt);
  END;
CREATE TRIGGER readings_after_update AFTER UPDATE ON readings BEGIN
    
    DELETE FROM hourly_reading_totals WHERE roomId = OLD.roomId AND hourStart = OLD.takenAt / 3600000 * 3600000;
    INSERT INTO hourly_reading_totals
    SELECT roomId, OLD.takenAt / 3600000 * 3600000, count(*), sum(tempC), sum(rh), min(takenAt), max(takenAt)
    FROM readings
    WHERE roomId = OLD.roomId AND takenAt >= OLD.takenAt / 3600000 * 3600000 AND takenAt < OLD.takenAt / 3600000 * 3600000 + 3600000
    GROUP BY roomId;
    
    DELETE FROM hourly_reading_totals WHERE roomId = NEW.roomId AND hourStart = NEW.takenAt / 3600000 * 3600000;
    INSERT INTO hourly_reading_totals
    SELECT roomId, NEW.takenAt / 3600000 * 3600000, count(*), sum(tempC), sum(rh), min(takenAt), max(takenAt)
    FROM readings
    WHERE roomId = NEW.roomId AND takenAt >= NEW.takenAt / 3600000 * 3600000 AND takenAt < NEW.takenAt / 3600000 * 3600000 + 3600000
    GROUP BY roomId;
  END;
CREATE TRIGGER readings_after_delete AFTER DELETE ON readings
  WHEN EXISTS (SELECT 1 FROM rooms WHERE id = OLD.roomId) BEGIN
    
    DELETE FROM hourly_reading_totals WHERE roomId = OLD.roomId AND hourStart = OLD.takenAt / 3600000 * 3600000;
    INSERT INTO hourly_reading_totals
    SELECT roomId, OLD.takenAt / 3600000 * 3600000, count(*), sum(tempC), sum(rh), min(takenAt), max(takenAt)
    FROM readings
    WHERE roomId = OLD.roomId AND takenAt >= OLD.takenAt / 3600000 * 3600000 AND takenAt < OLD.takenAt / 3600000 * 3600000 + 3600000
    GROUP BY roomId;
  END;
CREATE TRIGGER ventilation_sessions_after_insert AFTER INSERT ON ventilation_sessions BEGIN
    
    INSERT INTO session_totals
    SELECT CAST(substr(NEW.localDate, 6, 2) AS INTEGER), NEW.localHour,
           1, 1 * (NEW.endedAt - NEW.startedAt)
    WHERE NEW.status = 'completed'
    ON CONFLICT DO UPDATE SET
      sessionCount = sessionCount + excluded.sessionCount,
      creditedMs = creditedMs + excluded.creditedMs;
    DELETE FROM session_totals WHERE sessionCount = 0;
  END;
CREATE TRIGGER ventilation_sessions_after_update AFTER UPDATE ON ventilation_sessions BEGIN
    
    INSERT INTO session_totals
    SELECT CAST(substr(OLD.localDate, 6, 2) AS INTEGER), OLD.localHour,
           -1, -1 * (OLD.endedAt - OLD.startedAt)
    WHERE OLD.status = 'completed'
    ON CONFLICT DO UPDATE SET
      sessionCount = sessionCount + excluded.sessionCount,
      creditedMs = creditedMs + excluded.creditedMs;
    DELETE FROM session_totals WHERE sessionCount = 0;
    
    INSERT INTO session_totals
    SELECT CAST(substr(NEW.localDate, 6, 2) AS INTEGER), NEW.localHour,
           1, 1 * (NEW.endedAt - NEW.startedAt)
    WHERE NEW.status = 'completed'
    ON CONFLICT DO UPDATE SET
      sessionCount = sessionCount + excluded.sessionCount,
      creditedMs = creditedMs + excluded.creditedMs;
    DELETE FROM session_totals WHERE sessionCount = 0;
  END;
CREATE TRIGGER ventilation_sessions_after_delete AFTER DELETE ON ventilation_sessions BEGIN
    
    INSERT INTO session_totals
    SELECT CAST(substr(OLD.localDate, 6, 2) AS INTEGER), OLD.localHour,
           -1, -1 * (OLD.endedAt - OLD.startedAt)
    WHERE OLD.status = 'completed'
    ON CONFLICT DO UPDATE SET
      sessionCount = sessionCount + excluded.sessionCount,
      creditedMs = creditedMs + excluded.creditedMs;
    DELETE FROM session_totals WHERE sessionCount = 0;
  END;
PRAGMA user_version = 2;
