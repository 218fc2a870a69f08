import { SaveFormat } from 'expo-image-manipulator';

import type { TextLine } from '@/domain/text/lines';
import { compareReadings } from '@/domain/text/twoReadings';
import { textReaderModule } from '@/modules/phone';
import { captures } from '@/services/captures';
import { saveSmallerPicture } from '@/services/smallerPicture';

import type { ReadOptions, TextReader } from './contract';

/** Far enough from 1 and from a half that the recogniser sees other pixels, and large enough for small print. */
const SECOND_SCALE = 0.65;
const SECOND_QUALITY = 0.92;

async function readSmaller(imageUri: string): Promise<TextLine[]> {
  const copy = await saveSmallerPicture(imageUri, (width) => width * SECOND_SCALE, {
    format: SaveFormat.JPEG,
    compress: SECOND_QUALITY,
  });
  return textReaderModule()
    .read(copy)
    .finally(() => captures.discard(copy).catch(console.warn));
}

async function readTwice(imageUri: string, { signal, onProgress }: ReadOptions): Promise<TextLine[]> {
  const first = await textReaderModule().read(imageUri);
  if (signal?.aborted) return first;
  onProgress?.(0.5);
  // With no second reading nothing is borne out, so every figure is put to the driver.
  const second = await readSmaller(imageUri).catch(() => []);
  if (!signal?.aborted) onProgress?.(1);
  return compareReadings(first, second);
}

/** Apple Vision or ML Kit, on the picture at two sizes. A cancelled reading runs on unseen. */
export const textReader: TextReader = {
  read: (imageUri, options = {}) =>
    new Promise((resolve, reject) => {
      const { signal } = options;
      const cancel = (): void => reject(new Error('The reading was cancelled.'));
      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      readTwice(imageUri, options)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    }),
  // The models ship with the system or the app, so there is nothing to fetch.
  warmUp: () => {},
};
