import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export const sqliteLoaded = initSqlJs();

/**
 * Real SQLite behind expo-sqlite's interface, its transaction wrapper included.
 * `beforeStatement` may throw, to stand for a write that fails or an app that is killed.
 */
export async function openSqlite(bytes = undefined, beforeStatement = (_source) => {}) {
  const raw = new (await sqliteLoaded).Database(bytes && new Uint8Array(bytes));
  const sql = {
    raw,
    async execAsync(source) {
      beforeStatement(source);
      raw.exec(source);
    },
    async getAllAsync(source, params) {
      beforeStatement(source);
      const [result] = raw.exec(source, params);
      return (result?.values ?? []).map((row) => Object.fromEntries(result.columns.map((name, i) => [name, row[i]])));
    },
    async runAsync(source, params) {
      await sql.getAllAsync(source, params);
      return { changes: raw.getRowsModified() };
    },
    async withTransactionAsync(task) {
      try {
        await sql.execAsync('BEGIN');
        await task();
        await sql.execAsync('COMMIT');
      } catch (error) {
        await sql.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return sql;
}
