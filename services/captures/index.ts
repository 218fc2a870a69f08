import { Directory, File, Paths } from 'expo-file-system';

import type { Captures } from './contract';

export const captures: Captures = {
  discard: async (uri) => new File(uri).delete(),
  async discardAll() {
    const folder = new Directory(Paths.cache, 'Camera');
    if (folder.exists) folder.list().forEach((capture) => capture.delete());
  },
};
