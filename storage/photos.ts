import type { Photo } from '@/domain/sessions';

import { insertRow, type Sql } from './database';

export async function insertPhoto(sql: Sql, photo: Photo): Promise<void> {
  await insertRow(sql, 'photos', { ...photo });
}

export async function removePhoto(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE id = ?', [id]);
}

/** Those of `filePaths` that no photo refers to. */
export async function unreferencedFiles(sql: Sql, filePaths: string[]): Promise<string[]> {
  const rows = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM photos WHERE filePath = value)',
    [JSON.stringify(filePaths)],
  );
  return rows.map(({ value }) => value);
}
