import { clamp } from '@/utils/clamp';

import { ReaderError } from './messages';
import type { Picture } from './raster';

const WORKING_PIXELS = { least: 1e6, most: 2.6e6 };
const LONGEST_SIDE = 3000;
const SHORTEST_SIDE = 8;
const MOST_ENLARGEMENT = 2;

/** Opens a picture upright, by its EXIF orientation, and at the size that the reader works at. */
export async function decode(imageUri: string): Promise<Picture> {
  const bitmap = await fetch(imageUri)
    .then((response) => response.blob())
    .then((file) => createImageBitmap(file))
    .catch(() => Promise.reject(new ReaderError('notAPicture')));
  const pixels = bitmap.width * bitmap.height;
  const scale = Math.min(
    Math.sqrt(clamp(pixels, WORKING_PIXELS.least, WORKING_PIXELS.most) / pixels),
    LONGEST_SIDE / Math.max(bitmap.width, bitmap.height),
    MOST_ENLARGEMENT,
  );
  const scaled = (side: number) => Math.max(SHORTEST_SIDE, Math.round(side * scale));
  const [width, height] = [scaled(bitmap.width), scaled(bitmap.height)];

  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.getImageData(0, 0, width, height);
}
