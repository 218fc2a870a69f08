import { createQueue } from '@/utils/queue';

import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'parking-memo.db';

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

/** The records exist, but this copy of the app may not touch them. */
export class DatabaseRefused extends Error {
  readonly why: 'newerVersion' | 'otherTab';

  constructor(why: DatabaseRefused['why']) {
    super(why);
    this.why = why;
  }
}

/** Brings the schema up to date. A database that fails here is left as it was. */
export async function prepareDatabase(sql: Sql): Promise<Database> {
  await sql.execAsync('PRAGMA foreign_keys = ON');
  const [found] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = found?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseRefused('newerVersion');
  for (let next = version; next < MIGRATIONS.length; next++) {
    await sql.withTransactionAsync(() => sql.execAsync(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1};`));
  }

  const queue = createQueue();
  return {
    use: (work) => queue(() => work(sql)),
    transaction: <Result>(work: (sql: Sql) => Promise<Result>) =>
      queue(async () => {
        let result!: Result;
        await sql.withTransactionAsync(async () => {
          result = await work(sql);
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
