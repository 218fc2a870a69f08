/**
 * Entry n takes the database from version n to n + 1.
 * A released entry is never edited: add another, and a fixture for it under tests/storage/fixtures/.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE feePlans (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    freeMinutes INTEGER NOT NULL,
    freeKind TEXT NOT NULL,
    firstBlockMinutes INTEGER,
    firstBlockYen INTEGER,
    rounding TEXT NOT NULL,
    hasUnsupported INTEGER NOT NULL,
    unsupportedNote TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    isDraft INTEGER NOT NULL CHECK (isDraft = 0)
  );
  CREATE INDEX feePlansByUpdate ON feePlans (updatedAt, id);

  CREATE TABLE ratePeriods (
    id TEXT PRIMARY KEY NOT NULL,
    planId TEXT NOT NULL REFERENCES feePlans (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    dayType TEXT NOT NULL,
    startMin INTEGER NOT NULL,
    endMin INTEGER NOT NULL,
    unitMinutes INTEGER NOT NULL CHECK (unitMinutes > 0),
    unitYen INTEGER NOT NULL CHECK (unitYen >= 0)
  );
  CREATE INDEX ratePeriodsByPlan ON ratePeriods (planId, position);

  CREATE TABLE caps (
    id TEXT PRIMARY KEY NOT NULL,
    planId TEXT NOT NULL REFERENCES feePlans (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    kind TEXT NOT NULL,
    amountYen INTEGER NOT NULL CHECK (amountYen >= 0),
    dayType TEXT NOT NULL,
    repeats INTEGER NOT NULL,
    hours INTEGER CHECK (hours > 0),
    windowStartMin INTEGER,
    windowEndMin INTEGER
  );
  CREATE INDEX capsByPlan ON caps (planId, position);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK (endedAt >= startedAt),
    startSource TEXT NOT NULL,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    locationStatus TEXT NOT NULL,
    locationProblem TEXT,
    pinByHand INTEGER NOT NULL,
    addressLabel TEXT,
    floor TEXT NOT NULL,
    bay TEXT NOT NULL,
    note TEXT NOT NULL,
    feePlanId TEXT REFERENCES feePlans (id) ON DELETE SET NULL,
    frozenPlan TEXT,
    finalEstimateYen INTEGER,
    finalEstimateReason TEXT
  );
  CREATE UNIQUE INDEX oneActiveSession ON sessions ((endedAt IS NULL)) WHERE endedAt IS NULL;
  CREATE INDEX sessionsByStart ON sessions (startedAt, id) WHERE endedAt IS NOT NULL;
  CREATE INDEX sessionsByPlan ON sessions (feePlanId);
  CREATE INDEX sessionsByPlace ON sessions (lat, lng, accuracyM, startedAt, feePlanId) WHERE feePlanId IS NOT NULL;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX photosBySession ON photos (sessionId, createdAt);

  CREATE TABLE takenPresses (id TEXT PRIMARY KEY NOT NULL);
  `,
  // A plan's rules become one JSON value, in the spec's shorthand. Patching onto {} drops what a cap's kind leaves null.
  `
  ALTER TABLE feePlans ADD COLUMN rules TEXT NOT NULL DEFAULT '';
  ALTER TABLE feePlans ADD COLUMN autoNamed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feePlans ADD COLUMN madeFor TEXT;
  UPDATE feePlans SET
    autoNamed = name GLOB '*¥*' AND trim(name, '0123456789分 ¥,・最大') = '',
    rules = json_object(
      'freeMinutes', freeMinutes,
      'freeKind', freeKind,
      'firstBlock', json(iif(firstBlockMinutes IS NULL, 'null', json_object('minutes', firstBlockMinutes, 'yen', firstBlockYen))),
      'rounding', rounding,
      'hasUnsupported', json(iif(hasUnsupported, 'true', 'false')),
      'periods', json((
        SELECT json_group_array(json_object('dayType', dayType, 'startMin', startMin, 'endMin', endMin,
          'unitMinutes', unitMinutes, 'unitYen', unitYen))
        FROM (SELECT * FROM ratePeriods WHERE planId = feePlans.id ORDER BY position))),
      'caps', json((
        SELECT json_group_array(json_patch('{}', json_object('kind', kind, 'hours', hours,
          'windowStartMin', windowStartMin, 'windowEndMin', windowEndMin,
          'amountYen', amountYen, 'dayType', dayType, 'repeats', json(iif(repeats, 'true', 'false')))))
        FROM (SELECT * FROM caps WHERE planId = feePlans.id ORDER BY position))));
  DROP TABLE ratePeriods;
  DROP TABLE caps;
  ALTER TABLE feePlans DROP COLUMN freeMinutes;
  ALTER TABLE feePlans DROP COLUMN freeKind;
  ALTER TABLE feePlans DROP COLUMN firstBlockMinutes;
  ALTER TABLE feePlans DROP COLUMN firstBlockYen;
  ALTER TABLE feePlans DROP COLUMN rounding;
  ALTER TABLE feePlans DROP COLUMN hasUnsupported;

  ALTER TABLE sessions ADD COLUMN discountMinutes INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN discountYen INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN leaveBy INTEGER;
  ALTER TABLE sessions ADD COLUMN finalOnceYen INTEGER;

  ALTER TABLE photos ADD COLUMN kind TEXT NOT NULL DEFAULT 'spot';
  `,
];
