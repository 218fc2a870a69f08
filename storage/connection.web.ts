import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, DatabaseRefused, type Sql } from './database';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

let holdsLock = false;

/** Only one tab can hold the database's files, so the first one keeps a lock for as long as it lives. */
const takeLock = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseRefused('otherTab')));
  });

export async function connect(): Promise<Sql> {
  if (!holdsLock) await takeLock();
  return openDatabaseAsync(DATABASE_NAME);
}
