/** expo-image-manipulator, for a picture given as a data address. It saves the same bytes into the cache. */
import fs from 'node:fs';

import { File, Paths } from './fileSystem';

export const SaveFormat = { PNG: 'png' };

export const ImageManipulator = {
  manipulate(source) {
    const saveAsync = async ({ format }) => {
      const file = new File(Paths.cache, `manipulated.${format}`);
      fs.writeFileSync(file.path, source.replace(/^data:image\/png;base64,/, ''), 'base64');
      return { uri: file.uri };
    };
    const release = () => {};
    const context = { release, resize: () => context, renderAsync: async () => ({ width: 1170, release, saveAsync }) };
    return context;
  },
};
