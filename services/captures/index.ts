import { Directory, File, Paths } from 'expo-file-system';

import type { Captures } from './contract';

/** Where expo-camera and expo-image-manipulator write. */
const FOLDERS = ['Camera', 'ImageManipulator'];

export const captures: Captures = {
  discard: async (uri) => new File(uri).delete(),
  async discardAll() {
    for (const name of FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.list().forEach((capture) => capture.delete());
    }
  },
};
