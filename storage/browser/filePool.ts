/**
 * expo-sqlite's file system for the browser, which metro.config.js has its worker import from here.
 * The library's own lets a full disk throw straight through SQLite's WebAssembly. SQLite then never rolls back,
 * and goes on to show writes that are not on disk. Given an error code, it recovers as it does on a phone.
 */
import { AccessHandlePoolVFS as LibraryPool } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_IOERR = 10;
/** A database, its log and a journal, so that a new one can always be made beside any that were set aside. */
const SPARE_FILES = 3;

function orErrorCode(operation: () => number): number {
  try {
    return operation();
  } catch {
    return SQLITE_IOERR;
  }
}

export class AccessHandlePoolVFS extends LibraryPool {
  static async create(name: string, module: unknown): Promise<AccessHandlePoolVFS> {
    const pool = new AccessHandlePoolVFS(name, module);
    await pool.isReady();
    await pool.addCapacity(pool.getSize() + SPARE_FILES - pool.getCapacity());
    return pool;
  }

  override jWrite(fileId: number, data: Uint8Array, offset: number): number {
    return orErrorCode(() => super.jWrite(fileId, data, offset));
  }

  override jTruncate(fileId: number, size: number): number {
    return orErrorCode(() => super.jTruncate(fileId, size));
  }

  override jSync(fileId: number, flags: number): number {
    return orErrorCode(() => super.jSync(fileId, flags));
  }

  override jDelete(name: string, syncDir: number): number {
    return orErrorCode(() => super.jDelete(name, syncDir));
  }
}
