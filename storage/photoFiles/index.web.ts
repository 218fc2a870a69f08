import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from './contract';

const store = createStore('parking-memo-photos', 'files');

export const photoFiles: PhotoFiles = {
  keep: async (captureUri, filePath) => set(filePath, await (await fetch(captureUri)).blob(), store),
  open: async (filePath) => URL.createObjectURL((await get<Blob>(filePath, store)) ?? new Blob()),
  release: (uri) => URL.revokeObjectURL(uri),
  remove: (filePath) => del(filePath, store),
  list: () => keys<string>(store),
};
