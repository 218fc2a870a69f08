import { knownTimes, retimed } from '@/domain/ending';
import type { Session } from '@/domain/sessions';
import { type Span, timesError } from '@/domain/stayTimes';
import { getRecord, removeSession, updateSession } from '@/storage/sessions';

import { commitToSession } from './commit';
import { cancelSearch } from './locate';
import { removeFiles } from './photos';
import type { Runtime } from './runtime';

/** Changes a session's times, to whole minutes. An ended one is priced again from the plan that was frozen with it. */
export const changeTimes = (
  runtime: Runtime,
  id: string,
  change: Partial<Span>,
  source: Extract<Session['startSource'], 'manual' | 'ticketScan'>,
): Promise<void> =>
  commitToSession(runtime, id, async (sql) => {
    const record = await getRecord(sql, id);
    if (!record) return;
    const error = timesError(knownTimes(record.session), change, Date.now());
    if (error) throw new RangeError(error);
    const startSource = change.startedAt === undefined ? record.session.startSource : source;
    await updateSession(sql, id, { ...retimed(record, change), startSource });
  });

/** Deletes a session with its photos. An active one is discarded, and does not count as completed. */
export async function deleteSession(runtime: Runtime, id: string): Promise<void> {
  if (runtime.state.get().active?.session.id === id) cancelSearch(runtime);
  const photos = await commitToSession(runtime, id, async (sql) => {
    const held = (await getRecord(sql, id))?.photos ?? [];
    await removeSession(sql, id);
    return held;
  });
  await removeFiles(
    runtime,
    photos.map(({ filePath }) => filePath),
  );
}
