/** The part of expo-file-system that the services use, on a real temporary folder. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'parking-memo-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

export const pathOf = (uri) => uri.replace('file://', '');

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => pathOf(part.uri ?? part)));
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return path.extname(this.path);
  }

  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    fs.renameSync(this.path, target.path);
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  watch(listener) {
    const watcher = fs.watch(this.path, listener);
    return { remove: () => watcher.close() };
  }
}

export const Paths = { document: new Directory(root, 'Documents'), cache: new Directory(root, 'Caches') };
export const appGroup = new Directory(root, 'Group');

beforeEach(() => {
  for (const folder of [Paths.document.path, Paths.cache.path, path.join(appGroup.path, 'ExpoWidgets')]) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder, { recursive: true });
  }
});
