import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from './database';

/**
 * A connection that prepares each statement once. Preparing and finalizing are a round trip each, which a tap would
 * otherwise wait for at every query. Values are always bound, so there are only so many statements.
 */
export function withKeptStatements(database: SQLiteDatabase): Sql {
  const kept = new Map<string, SQLiteStatement>();

  async function execute<Result>(
    source: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = kept.get(source) ?? (await database.prepareAsync(source));
    kept.set(source, statement);
    try {
      return await work(statement);
    } catch (error) {
      // A statement that has failed reports that failure again when it is reset or finalized.
      kept.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (source) => database.execAsync(source),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    runAsync: (source, params) => execute(source, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      execute(source, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
  };
}
