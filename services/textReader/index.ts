import { textReaderModule } from '@/modules/phone';

import type { TextReader } from './contract';

/** Apple Vision or ML Kit. Neither reports progress, and a cancelled reading runs on unseen. */
export const textReader: TextReader = {
  read: (imageUri, { signal, onProgress } = {}) =>
    new Promise((resolve, reject) => {
      const cancel = (): void => reject(new Error('The reading was cancelled.'));
      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      textReaderModule()
        .read(imageUri)
        .then((lines) => {
          if (!signal?.aborted) onProgress?.(1);
          resolve(lines);
        })
        .catch(reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    }),
  // The models ship with the system or the app, so there is nothing to fetch.
  warmUp: () => {},
};
