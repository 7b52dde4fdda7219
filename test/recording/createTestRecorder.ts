import { vi } from 'vitest';

import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/sql/sqlJsConnection';
import { LocationService } from '../../src/services/location/locationService';
import { RecordingService } from '../../src/services/recording/recordingService';
import type { SqlConnection } from '../../src/types/device';
import type { Drive } from '../../src/types/drive';
import type { LocationFix } from '../../src/types/location';
import { buildFix, buildFixSequence } from '../builders/fixes';
import { createFakeDevice, createTestCore } from '../fakes/createTestCore';

/** Runs before each SQL statement, which it can delay or fail. */
type SqlInterceptor = (sql: string) => void | Promise<void>;

/** The location and recording services on real SQLite, empty or opened from `databaseFile`. */
export async function createTestRecorder(databaseFile?: Uint8Array) {
  const sqlDatabase = await openSqlJsDatabase(databaseFile);
  const connection = createSqlJsConnection(sqlDatabase);
  const interceptSql = vi.fn<SqlInterceptor>();
  const core = await createTestCore({
    ...(await createFakeDevice()),
    createId: () => crypto.randomUUID(),
    openSqlConnection: async () => addInterceptor(connection, interceptSql),
  });
  const locationService = new LocationService(core);
  core.locationProvider.setFixHandler((fixes) => locationService.handleFixes(fixes));
  core.appLifecycle.addChangeListener((isInForeground) =>
    locationService.handleLifecycleChange(isInForeground),
  );
  return {
    ...core,
    locationService,
    recordingService: new RecordingService({ ...core, locationService }),
    interceptSql,
    /** Returns the committed data, which is what a killed process leaves on disk. */
    exportDatabaseFile() {
      // SAVEPOINT makes ROLLBACK valid whether or not a transaction is open.
      sqlDatabase.exec('SAVEPOINT export; ROLLBACK');
      return sqlDatabase.export();
    },
  };
}

export type TestRecorder = Awaited<ReturnType<typeof createTestRecorder>>;

function addInterceptor(connection: SqlConnection, interceptSql: SqlInterceptor): SqlConnection {
  async function runIntercepted<Result>(sql: string, operation: () => Promise<Result>) {
    await interceptSql(sql);
    return operation();
  }
  return {
    ...connection,
    executeScript: (sql) => runIntercepted(sql, () => connection.executeScript(sql)),
    runStatement: (sql, values) => runIntercepted(sql, () => connection.runStatement(sql, values)),
    selectRows: (sql, values) => runIntercepted(sql, () => connection.selectRows(sql, values)),
  };
}

/** Makes every statement that contains `sqlFragment` fail, until `interceptSql` is reset. */
export function failStatements(recorder: TestRecorder, sqlFragment: string) {
  recorder.interceptSql.mockImplementation((sql) => {
    if (sql.includes(sqlFragment)) throw new Error('database or disk is full');
  });
}

/** Delivers each fix as its own batch, when the clock reaches its `ts`. */
export async function replayFixes(recorder: TestRecorder, fixes: LocationFix[]) {
  for (const fix of fixes) {
    vi.advanceTimersByTime(Math.round(fix.ts) - Date.now());
    await recorder.locationProvider.deliverFixes([fix]);
  }
}

/** Delivers fixes from the last position, one second per entry of `speedsKmh`. */
export async function replaySpeeds(recorder: TestRecorder, speedsKmh: number[]) {
  const start = buildFix({ ...recorder.stores.location.getState().lastFix, ts: Date.now() });
  await replayFixes(recorder, buildFixSequence(start, speedsKmh));
}

/** A recorder whose drive in progress has covered `speedsKmh`. */
export async function startTestDrive(speedsKmh: number[] = []) {
  const recorder = await createTestRecorder();
  await recorder.recordingService.startRecording();
  await replaySpeeds(recorder, speedsKmh);
  return recorder;
}

export async function selectDrives({ database }: TestRecorder): Promise<Drive[]> {
  const rows = await database.selectRows<Drive>('SELECT * FROM drives ORDER BY startedAt');
  return rows.map((row) => ({ ...row, speedProfileKmh: JSON.parse(String(row.speedProfileKmh)) }));
}

export async function countTrackPoints({ database }: TestRecorder) {
  return (await database.selectRows('SELECT id FROM trackPoints')).length;
}

/** Stops the recording and returns the newest stored drive. */
export async function stopTestDrive(recorder: TestRecorder) {
  await recorder.recordingService.stopRecording();
  return (await selectDrives(recorder)).at(-1);
}

export function getToast({ stores }: TestRecorder) {
  return stores.toast.getState().toast;
}
