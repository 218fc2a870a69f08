import { DatabaseRefused } from './database';

const LOCK_NAME = 'parking-memo.db';
/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

let holdsLock = false;

/**
 * Only one tab can hold the database's files, so the first one keeps a lock for as long as it lives.
 * It also asks the browser not to evict the records when space runs short.
 */
export const claimStorage = (): Promise<void> =>
  new Promise((resolve, reject) => {
    if (holdsLock) return resolve();
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        void navigator.storage.persist();
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseRefused('otherTab')));
  });
