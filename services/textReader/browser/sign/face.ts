import type { Edges } from '../outlines/edges';
import {
  boundsOf,
  connectedPixels,
  enclose,
  gapBetween,
  heightOf,
  holds,
  overlapOf,
  type Rect,
  widthOf,
} from '../raster';

/** The board or slip that the writing is on, which tells unreadable writing from the street behind it. */
interface Face {
  isAmidWriting(box: Rect): boolean;
  covers(box: Rect): boolean;
  /** Near enough to be a band of another colour along its rim. */
  adjoins(box: Rect): boolean;
}

const CELL = 4;

/** The ground is sampled this many pixels above and below a line. */
const GROUND_OFFSET = 6;
/** The shares of a box's width and height that lie within the clear writing when it is amid it. */
const AMID = { across: 0.6, down: 0.9 };
/** How far a band along the rim may lie from the board, in the board's width and height. */
const RIM = { sideways: 0.15, upright: 0.3 };

/** Spreads over the smooth ground around clear writing, as far as the nearest edges. */
export function findFace({ width, height, strength, floor }: Edges, clearWriting: Rect[]): Face {
  const columns = Math.ceil(width / CELL);
  const cellAt = (x: number, y: number) => Math.floor(y / CELL) * columns + Math.floor(x / CELL);
  const smooth = new Uint8Array(columns * Math.ceil(height / CELL)).fill(1);
  for (let i = 0; i < strength.length; i++) if (strength[i]! > floor) smooth[cellAt(i % width, i / width)] = 0;

  const seeds = new Set(
    clearWriting.flatMap((box) =>
      [box.top - GROUND_OFFSET, box.bottom + GROUND_OFFSET].map((y) => cellAt((box.left + box.right) / 2, y)),
    ),
  );
  const middles = clearWriting.map((box) =>
    boundsOf([cellAt((box.left + box.right) / 2, (box.top + box.bottom) / 2)], columns),
  );
  // Ground that only surrounds the writing's own cell or band counts too, unless it is the sky or a wall.
  const surroundsWriting = (area: Rect) =>
    area.left > 1 &&
    area.top > 1 &&
    area.right < columns - 1 &&
    area.bottom < smooth.length / columns - 1 &&
    middles.some((middle) => holds(area, middle));
  const cells = connectedPixels(smooth, columns)
    .filter((area) => area.some((cell) => seeds.has(cell)) || surroundsWriting(boundsOf(area, columns)))
    .flat();
  const spread = boundsOf(cells, columns);
  const whole = enclose([
    ...clearWriting,
    { left: spread.left * CELL, right: spread.right * CELL, top: spread.top * CELL, bottom: spread.bottom * CELL },
  ]);

  const written = enclose(clearWriting);

  return {
    isAmidWriting: (box) =>
      -gapBetween(box, written) > AMID.across * widthOf(box) && overlapOf(box, written) > AMID.down * heightOf(box),
    covers({ left, right, top, bottom }) {
      const middle = cellAt((left + right) / 2, (top + bottom) / 2);
      const flanked = (line: number[]) => line.some((cell) => cell <= middle) && line.some((cell) => cell >= middle);
      const across = cells.filter((cell) => Math.floor(cell / columns) === Math.floor(middle / columns));
      return flanked(across) && flanked(cells.filter((cell) => cell % columns === middle % columns));
    },
    adjoins({ left, right, top, bottom }) {
      const [sideways, upright] = [RIM.sideways * widthOf(whole), RIM.upright * heightOf(whole)];
      return (
        right > whole.left - sideways &&
        left < whole.right + sideways &&
        bottom > whole.top - upright &&
        top < whole.bottom + upright
      );
    },
  };
}
