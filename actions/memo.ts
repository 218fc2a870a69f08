import { type Memo, memoError } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { updateSession } from '@/storage/sessions';

import { commitToSession } from './commit';
import type { Runtime } from './runtime';

async function writeMemo(sql: Sql, id: string, field: keyof Memo, text: string): Promise<void> {
  const error = memoError(field, text);
  if (error) throw new RangeError(error);
  // SQLite's bindings end a string at a NUL, which would cut off what follows it.
  await updateSession(sql, id, { [field]: text.replaceAll('\0', '') });
}

export const saveMemo = (runtime: Runtime, id: string, field: keyof Memo, text: string): Promise<void> =>
  commitToSession(runtime, id, (sql) => writeMemo(sql, id, field, text));

/**
 * Stores text as it is typed, so that closing the app loses none, without redrawing the screens or the glance.
 * Keystrokes that wait for the database make one write. A failure is left for `saveMemo` to report.
 */
export function memoKeeper({ db }: Runtime, id: string, field: keyof Memo): (text: string) => void {
  let waiting: string | null = null;
  const write = (sql: Sql): Promise<void> => {
    const text = waiting ?? '';
    waiting = null;
    return writeMemo(sql, id, field, text);
  };
  return (text) => {
    const queued = waiting !== null;
    waiting = text;
    if (!queued) db.use(write).catch(() => undefined);
  };
}
