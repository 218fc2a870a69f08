import { insertRow, type Sql } from './database';

/** Notes a shortcut press as dealt with. False if it already was. */
export const markPressTaken = async (sql: Sql, id: string): Promise<boolean> =>
  (await insertRow(sql, 'takenPresses', { id }, 'ON CONFLICT DO NOTHING')).changes === 1;

export const isPressTaken = async (sql: Sql, id: string): Promise<boolean> =>
  (await sql.getAllAsync('SELECT 1 FROM takenPresses WHERE id = ?', [id])).length > 0;
