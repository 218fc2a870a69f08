/** Which part of a photo to show, so that its writing is as large as it can be. */
import { clamp } from '@/utils/clamp';

import type { TextBox } from './lines';

/** The room left around writing, in the height of its lowest line. */
const MARGIN = { outline: 0.2, sign: 0.6, neighbours: 2 };

function around(boxes: readonly TextBox[], across: number, down: number): TextBox {
  const line = Math.min(...boxes.map(({ height }) => height));
  const x = clamp(Math.min(...boxes.map((box) => box.x)) - across * line, 0, 1);
  const y = clamp(Math.min(...boxes.map((box) => box.y)) - down * line, 0, 1);
  const right = clamp(Math.max(...boxes.map((box) => box.x + box.width)) + across * line, x, 1);
  const bottom = clamp(Math.max(...boxes.map((box) => box.y + box.height)) + down * line, y, 1);
  return { x, y, width: right - x, height: bottom - y };
}

/** A box that can be drawn round a line without touching its letters. */
export const outlineOf = (line: TextBox): TextBox => around([line], MARGIN.outline, MARGIN.outline);

/** All the writing or, while some is lit, a band across it with the lines above and below. None for the whole photo. */
export function cropTo(writing: readonly TextBox[], lit: readonly TextBox[]): TextBox | undefined {
  if (writing.length === 0) return undefined;
  const sign = around(writing, MARGIN.sign, MARGIN.sign);
  const band = lit.length > 0 ? around(lit, 0, MARGIN.neighbours) : sign;
  const y = Math.max(sign.y, band.y);
  const height = Math.min(sign.y + sign.height, band.y + band.height) - y;
  return sign.width > 0 && height > 0 ? { ...sign, y, height } : undefined;
}

/** How many times the height of its usual line all the writing is. */
export function heightInLines(writing: readonly TextBox[]): number {
  const usual = writing.map(({ height }) => height).sort((a, b) => a - b)[Math.floor(writing.length / 2)];
  return usual ? around(writing, 0, MARGIN.sign).height / usual : 0;
}
