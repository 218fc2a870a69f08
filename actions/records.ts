/** Opening the records, and the ways out when they are damaged or gone. */
import { missingPlace } from '@/domain/fixes';
import { newSession, type Session } from '@/domain/sessions';
import { type Database, DatabaseRefused, prepareDatabase, type Sql } from '@/storage/database';
import { insertPhoto } from '@/storage/photos';
import { countSetAside, databaseName, saveSetAside } from '@/storage/recordsName';
import { insertSession } from '@/storage/sessions';

import type { Device, Snapshot } from './runtime';

/** Why the records did not open. Only `damaged` ones may be set aside: the others are whole. */
export type OpenFailure = DatabaseRefused['why'] | 'noRoom';

export function whyNotOpen(error: unknown): OpenFailure {
  if (error instanceof DatabaseRefused) return error.why;
  return /malformed|not a database|unsupported file|no such (table|column|index)|already exists/.test(String(error))
    ? 'damaged'
    : 'noRoom';
}

/** Photos that outlived their records go into one entry of History, where they can be seen or deleted. */
async function adoptPhotos(device: Device, sql: Sql): Promise<boolean> {
  const files = await device.photoFiles.list();
  if (files.length === 0) return false;
  const now = Date.now();
  const entry: Session = {
    ...newSession(device.newId(), now, 'manual'),
    ...missingPlace('noFix'),
    endedAt: now,
    finalEstimateReason: '記録が失われた写真',
    note: '駐車の記録ではありません。読み込めなくなった記録の写真をまとめています。',
  };
  await insertSession(sql, entry);
  for (const filePath of files) {
    await insertPhoto(sql, { id: device.newId(), sessionId: entry.id, kind: 'spot', filePath, createdAt: now });
  }
  return true;
}

type Report = (mishap: Snapshot['mishap']) => void;

const open = async (device: Device, setAside: number, report: Report): Promise<Database> =>
  prepareDatabase(await device.connect(databaseName(setAside)), {
    onCreated: async (sql) => report((await adoptPhotos(device, sql)) ? 'lost' : null),
    onDamaged: () => report('damaged'),
  });

export const openRecords = async (device: Device, report: Report): Promise<Database> =>
  open(device, await countSetAside(device.keyValues), report);

/** Leaves the damaged database as it is, and has later launches use a new one, once that has been made. */
export async function setRecordsAside(device: Device): Promise<void> {
  const setAside = (await countSetAside(device.keyValues)) + 1;
  await open(device, setAside, () => undefined);
  await saveSetAside(device.keyValues, setAside);
}
