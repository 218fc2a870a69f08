import { blankPlane, heightOf, type Plane, type Rect, sample, widthOf } from '../raster';
import type { Row } from '../rows/rows';

export const WRITING_HEIGHT = 48;
export const MARGIN = 14;
export const HEIGHT = WRITING_HEIGHT + 2 * MARGIN;

/** Writing that shrinks by more than this is sampled twice a pixel, so that thin strokes do not fall between samples. */
const COARSE_STEP = 1.5;

/** A row of the picture with a margin around it, levelled, stood upright and brought to one height. */
export interface CutOut {
  planes: Plane[];
  /** The box in the picture around a part of the cut-out. */
  locate(part: Rect): Rect;
  /** The column of the cut-out that an x of the picture falls in. */
  columnOf(x: number): number;
}

export function cutOut(picture: Plane[], row: Row): CutOut {
  const step = heightOf(row) / WRITING_HEIGHT;
  const width = Math.ceil(widthOf(row) / step) + 2 * MARGIN;
  const toX = (x: number, y: number) => row.left + (x - MARGIN) * step + (y - HEIGHT / 2) * step * row.slant;
  const toY = (x: number, y: number) => row.top + (y - MARGIN) * step + row.slope * toX(x, y);
  const offsets = step > COARSE_STEP ? [0.25, 0.75] : [0.5];

  const planes = picture.map((source) => {
    const cut = blankPlane(width, HEIGHT);
    for (const offset of offsets) {
      for (let y = 0; y < HEIGHT; y++) {
        const [startX, startY] = [toX(offset, y + offset), toY(offset, y + offset)];
        for (let x = 0; x < width; x++) {
          cut.values[y * width + x]! +=
            sample(source, startX + x * step, startY + x * step * row.slope) / offsets.length;
        }
      }
    }
    return cut;
  });
  return {
    planes,
    locate: ({ left, right, top, bottom }) => ({
      left: toX(left, HEIGHT / 2),
      right: toX(right, HEIGHT / 2),
      top: Math.min(toY(left, top), toY(right, top)),
      bottom: Math.max(toY(left, bottom), toY(right, bottom)),
    }),
    columnOf: (x) => (x - row.left) / step + MARGIN,
  };
}
