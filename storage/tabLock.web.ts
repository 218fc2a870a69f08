import { DATABASE_NAME, DatabaseRefused } from './database';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

let holdsLock = false;

/** Only one tab can hold the database's files, so the first one keeps a lock for as long as it lives. */
export const takeTabLock = (): Promise<void> =>
  new Promise((resolve, reject) => {
    if (holdsLock) return resolve();
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseRefused('otherTab')));
  });
