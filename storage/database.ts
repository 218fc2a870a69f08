import { createQueue } from '@/utils/queue';

import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** One connection behind one queue, since expo-sqlite lets unrelated queries fall into an open transaction. */
export interface Database {
  /** For reads and single statements. */
  use<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** The records exist, but this copy of the app cannot use them, however often it tries. */
export class DatabaseRefused extends Error {
  readonly why: 'newerVersion' | 'otherTab' | 'damaged';

  constructor(why: DatabaseRefused['why']) {
    super(why);
    this.why = why;
  }
}

export interface DatabaseEvents {
  /** Runs in the transaction that makes a database where there was none, or only an empty file. */
  onCreated(sql: Sql): Promise<void>;
  /** Told when a read or a write has failed because the file is damaged. */
  onDamaged(): void;
}

/** Brings the schema up to date, all of it or none. Gives whether there were records in an older format. */
async function migrate(sql: Sql, events: DatabaseEvents): Promise<boolean> {
  const [found] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = found?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseRefused('newerVersion');
  if (version === MIGRATIONS.length) return false;
  await sql.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    if (version === 0) await events.onCreated(sql);
  });
  return version > 0;
}

/** Damage can show as any error, and a rollback's own error can hide it, so the file itself is examined. */
const isDamaged = (sql: Sql): Promise<boolean> =>
  sql.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []).then(
    ([verdict]) => verdict?.quick_check !== 'ok',
    (error: unknown) => /malformed|not a database/.test(String(error)),
  );

/** `secure_delete` blanks a deleted row in the file, and this takes its earlier copies out of the log. */
const EMPTY_THE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** Opens a connection for use. A database that fails here is left as it was. */
export async function prepareDatabase(sql: Sql, events: DatabaseEvents): Promise<Database> {
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const queue = createQueue();
  const tidy = (statements: string): void => void queue(() => sql.execAsync(statements)).catch(console.warn);
  // An older format may have left deleted records in the file's free pages.
  if (await migrate(sql, events)) tidy(`VACUUM; ${EMPTY_THE_LOG}`);

  const watched: Sql = {
    execAsync: (source) => sql.execAsync(source),
    getAllAsync: (source, params) => sql.getAllAsync(source, params),
    withTransactionAsync: (task) => sql.withTransactionAsync(task),
    async runAsync(source, params) {
      const result = await sql.runAsync(source, params);
      if (result.changes > 0 && /^\s*DELETE\b/.test(source)) tidy(EMPTY_THE_LOG);
      return result;
    },
  };
  const inTurn: Database['use'] = (work) =>
    queue(() => work(watched)).catch(async (error: unknown) => {
      if (!(await queue(() => isDamaged(sql)))) throw error;
      events.onDamaged();
      throw new DatabaseRefused('damaged');
    });
  return {
    use: inTurn,
    transaction: <Result>(work: (sql: Sql) => Promise<Result>) =>
      inTurn(async (connection) => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await work(connection);
        });
        return result;
      }),
  };
}

/** Inserts a row whose keys are column names of our own; values are bound. `onConflict` is SQL. */
export function insertRow(
  sql: Sql,
  table: string,
  row: Record<string, SqlValue>,
  onConflict = '',
): Promise<{ changes: number }> {
  const columns = Object.keys(row);
  const marks = columns.map(() => '?');
  return sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${marks.join()}) ${onConflict}`,
    Object.values(row),
  );
}
