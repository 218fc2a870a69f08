import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, type Sql } from './database';
import { takeTabLock } from './tabLock';

export async function connect(): Promise<Sql> {
  await takeTabLock();
  const sql = await openDatabaseAsync(DATABASE_NAME);
  // A write-ahead log makes a commit one flush to disk, not several. A browser can keep one only under an exclusive lock.
  await sql.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // An app that is killed leaves its log to be read back at the next launch, so the log is kept short.
  await sql.execAsync('PRAGMA wal_autocheckpoint = 100; PRAGMA journal_size_limit = 500000');
  return sql;
}
