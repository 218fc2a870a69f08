import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './contract';

const folder = new Directory(Paths.document, 'photos');

export const photoFiles: PhotoFiles = {
  async keep(captureUri, filePath) {
    folder.create({ idempotent: true });
    await new File(captureUri).copy(new File(folder, filePath));
  },
  open: async (filePath) => new File(folder, filePath).uri,
  release: () => undefined,
  remove: async (filePath) => new File(folder, filePath).delete(),
  list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
};
