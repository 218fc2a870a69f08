import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim';
import type { Sql } from './database';
import { withKeptStatements } from './statements';

/** Android gives every opening of a name one native database, and closes it when the first wrapper is collected. */
const connections = new Map<string, Sql>();

export async function connect(name: string): Promise<Sql> {
  await claimStorage();
  const sql = connections.get(name) ?? withKeptStatements(await openDatabaseAsync(name));
  connections.set(name, sql);
  // A write-ahead log makes a commit one flush to disk, not several. A browser can keep one only under an exclusive lock.
  await sql.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // An app that is killed leaves its log to be read back at the next launch, so the log is kept short.
  await sql.execAsync('PRAGMA wal_autocheckpoint = 100; PRAGMA journal_size_limit = 500000');
  return sql;
}
