/**
 * `MIGRATIONS[n]` upgrades a database from `user_version` n to n + 1. Released entries never
 * change: append a new one instead.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE drives (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('recording', 'saved')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    distanceM REAL NOT NULL DEFAULT 0,
    topSpeedKmh REAL NOT NULL DEFAULT 0,
    avgSpeedKmh REAL NOT NULL DEFAULT 0,
    movingS INTEGER NOT NULL DEFAULT 0,
    stoppedS INTEGER NOT NULL DEFAULT 0,
    durationS INTEGER NOT NULL DEFAULT 0,
    zeroToHundredS REAL,
    speedProfileKmh TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX drivesByStart ON drives (status, startedAt, id);

  CREATE TABLE trackPoints (
    id INTEGER PRIMARY KEY,
    driveId TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speedKmh REAL,
    accuracyM REAL NOT NULL,
    UNIQUE (driveId, ts)
  );

  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    destLabel TEXT NOT NULL,
    destLat REAL NOT NULL,
    destLon REAL NOT NULL,
    totalDistanceM REAL NOT NULL,
    totalTimeS INTEGER NOT NULL,
    drivingSide TEXT NOT NULL,
    tracking INTEGER NOT NULL,
    completedDistanceM REAL NOT NULL,
    createdAt TEXT NOT NULL,
    steps TEXT NOT NULL,
    geometry TEXT NOT NULL
  );

  -- Separate from routes, so that saving progress does not rewrite the geometry.
  CREATE TABLE routeProgress (
    routeId TEXT PRIMARY KEY REFERENCES routes (id) ON DELETE CASCADE,
    progressM REAL NOT NULL,
    milestonesFired TEXT NOT NULL
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    carActive INTEGER NOT NULL,
    expiresAt TEXT,
    checkedAt TEXT NOT NULL
  );
  `,
  `
  CREATE TABLE savedPlaces (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );

  -- A cache of GET /localities, clustered by lat for the nearest-locality query.
  CREATE TABLE localities (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (lat, lon)
  ) WITHOUT ROWID;

  CREATE TABLE localitiesVersion (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    etag TEXT
  );
  `,
  `
  ALTER TABLE drives ADD COLUMN title TEXT;
  ALTER TABLE drives ADD COLUMN zeroToSixtyMphS REAL;
  ALTER TABLE drives ADD COLUMN noSignalS INTEGER NOT NULL DEFAULT 0;

  -- Both are null in the points of version 1, which were stored before the track filter.
  ALTER TABLE trackPoints ADD COLUMN isSpeedDerived INTEGER;
  ALTER TABLE trackPoints ADD COLUMN isSegmentStart INTEGER;

  -- The totals up to where the car was parked, as JSON, until the driver chooses an end.
  CREATE TABLE earlierEnds (
    driveId TEXT PRIMARY KEY REFERENCES drives (id) ON DELETE CASCADE,
    totals TEXT NOT NULL
  );
  `,
  `
  ALTER TABLE routes ADD COLUMN roadSegments TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE routes ADD COLUMN avoidsTolls INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE routeProgress ADD COLUMN savedAt TEXT NOT NULL DEFAULT '';
  UPDATE routeProgress SET savedAt = (SELECT createdAt FROM routes WHERE id = routeId);
  `,
  `
  CREATE INDEX drivesByZeroToHundred ON drives (status, zeroToHundredS);
  CREATE INDEX drivesByZeroToSixtyMph ON drives (status, zeroToSixtyMphS);

  -- Derived from the saved drives by the triggers below. month is yyyy-MM.
  CREATE TABLE utcMonthTotals (
    month TEXT PRIMARY KEY,
    driveCount INTEGER,
    distanceM REAL,
    durationS INTEGER
  ) WITHOUT ROWID;

  INSERT INTO utcMonthTotals
  SELECT substr(startedAt, 1, 7), COUNT(*), TOTAL(distanceM), TOTAL(durationS)
  FROM drives WHERE status = 'saved' GROUP BY 1;

  CREATE TRIGGER updateTotalsAfterInsert AFTER INSERT ON drives BEGIN
    INSERT INTO utcMonthTotals
    SELECT substr(NEW.startedAt, 1, 7), 1, NEW.distanceM, NEW.durationS
    WHERE NEW.status = 'saved'
    ON CONFLICT (month) DO UPDATE SET driveCount = driveCount + 1,
      distanceM = distanceM + excluded.distanceM, durationS = durationS + excluded.durationS;
  END;

  CREATE TRIGGER updateTotalsAfterDelete AFTER DELETE ON drives BEGIN
    UPDATE utcMonthTotals SET driveCount = driveCount - 1,
      distanceM = distanceM - OLD.distanceM, durationS = durationS - OLD.durationS
    WHERE month = substr(OLD.startedAt, 1, 7) AND OLD.status = 'saved';
    DELETE FROM utcMonthTotals WHERE month = substr(OLD.startedAt, 1, 7) AND driveCount = 0;
  END;

  CREATE TRIGGER updateTotalsAfterUpdate
  AFTER UPDATE OF status, startedAt, distanceM, durationS ON drives BEGIN
    UPDATE utcMonthTotals SET driveCount = driveCount - 1,
      distanceM = distanceM - OLD.distanceM, durationS = durationS - OLD.durationS
    WHERE month = substr(OLD.startedAt, 1, 7) AND OLD.status = 'saved';
    DELETE FROM utcMonthTotals WHERE month = substr(OLD.startedAt, 1, 7) AND driveCount = 0;
    INSERT INTO utcMonthTotals
    SELECT substr(NEW.startedAt, 1, 7), 1, NEW.distanceM, NEW.durationS
    WHERE NEW.status = 'saved'
    ON CONFLICT (month) DO UPDATE SET driveCount = driveCount + 1,
      distanceM = distanceM + excluded.distanceM, durationS = durationS + excluded.durationS;
  END;
  `,
];
