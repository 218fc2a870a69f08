/** A file is written before its row and deleted after it, so a crash can leave only a file, which the sweep removes. */
import type { Photo } from '@/domain/sessions';
import { insertPhoto, removePhoto, unreferencedFiles } from '@/storage/photos';

import { commitToSession } from './commit';
import type { Runtime } from './runtime';

export async function removeFiles(runtime: Runtime, filePaths: string[]): Promise<void> {
  await Promise.allSettled(filePaths.map((filePath) => runtime.device.photoFiles.remove(filePath)));
}

export async function addPhoto(
  runtime: Runtime,
  sessionId: string,
  captureUri: string,
  kind: Photo['kind'] = 'spot',
): Promise<void> {
  const id = runtime.device.newId();
  const photo: Photo = { id, sessionId, kind, filePath: `${id}.jpg`, createdAt: Date.now() };
  try {
    // The file is written inside the transaction, so a sweep never sees it without its row.
    await commitToSession(runtime, sessionId, async (sql) => {
      await runtime.device.photoFiles.keep(captureUri, photo.filePath);
      await insertPhoto(sql, photo);
    });
  } catch (error) {
    await removeFiles(runtime, [photo.filePath]);
    throw error;
  }
}

export async function deletePhoto(runtime: Runtime, photo: Photo): Promise<void> {
  await commitToSession(runtime, photo.sessionId, (sql) => removePhoto(sql, photo.id));
  await removeFiles(runtime, [photo.filePath]);
}

export async function sweepPhotos(runtime: Runtime): Promise<void> {
  const files = await runtime.device.photoFiles.list();
  await removeFiles(runtime, await runtime.db.use((sql) => unreferencedFiles(sql, files)));
}
