import * as fc from 'fast-check';

import { readPicture } from '@/services/textReader/browser/readPicture';

import { letters, paint, writing } from './ink';

const [WHITE, BLACK, RED, YELLOW, BLUE] = [
  [255, 255, 255],
  [20, 20, 20],
  [220, 0, 0],
  [255, 212, 0],
  [11, 61, 145],
];
const read = (picture, engine = async () => letters('最大料金')) => readPicture(picture, engine, () => {});
const inPixels = ({ box }, { width, height }) => [box.x * width, box.y * height, box.width * width];

test('every row is found where it stands, in any colours, size and tilt', async () => {
  const colours = fc.constantFrom([WHITE, BLACK], [BLUE, WHITE], [YELLOW, RED], [RED, YELLOW]);
  const sizes = fc.array(fc.integer({ min: 18, max: 50 }), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(colours, sizes, fc.integer({ min: -12, max: 12 }), async ([ground, ink], heights, percent) => {
      const rows = heights.map((size, row) => writing(40, 60 + 80 * row, size, 5, ink));
      const picture = paint(380, 340, ground, rows.flat(), percent / 100);
      const lines = await read(picture);
      expect(lines).toHaveLength(heights.length);
      lines.forEach((line, row) => {
        const [left, top, width] = inPixels(line, picture);
        const right = 40 + 5.6 * heights[row];
        expect(Math.abs(left - 40)).toBeLessThan(5);
        expect(Math.abs(left + width - right)).toBeLessThan(6);
        expect(Math.abs(top - 60 - 80 * row - Math.min(40 * percent, right * percent) / 100)).toBeLessThan(7);
      });
    }),
    { seed: 4, numRuns: 8 },
  );
});

test('cells of a ruled table, and writing on a band of another colour, are lines of their own', async () => {
  const rules = [...[20, 100].map((y) => [20, y, 440, 3, BLACK]), ...[20, 240, 457].map((x) => [x, 20, 3, 83, BLACK])];
  const cells = [60, 280].flatMap((x) => writing(x, 45, 30, 4, BLACK));
  const picture = paint(480, 220, WHITE, [
    ...rules,
    ...cells,
    [20, 130, 440, 60, RED],
    ...writing(150, 145, 30, 5, WHITE),
  ]);
  const corners = (await read(picture)).map((line) =>
    inPixels(line, picture)
      .slice(0, 2)
      .map((at) => Math.round(at / 15)),
  );
  expect(corners.sort((a, b) => a[0] - b[0])).toEqual([
    [4, 3],
    [10, 10],
    [19, 3],
  ]);
});

test('two small lines beside one large line are not merged with it', async () => {
  const stacked = [40, 80].flatMap((y) => writing(20, y, 24, 4, BLACK));
  expect(await read(paint(420, 150, WHITE, [...stacked, ...writing(150, 36, 72, 3, RED)]))).toHaveLength(3);
});

test('a bullet is kept from the model and written as ●', async () => {
  const lines = await read(paint(300, 100, WHITE, [[20, 32, 28, 28, BLACK], ...writing(54, 30, 32, 4, BLACK)]));
  expect(lines.map(({ text }) => text)).toEqual(['●最大料金']);
});

test("a line that runs up to the picture's side is doubtful, since a digit may lie beyond it", async () => {
  const lines = await read(
    paint(300, 180, WHITE, [...writing(6, 30, 32, 4, BLACK), ...writing(40, 110, 32, 4, BLACK)]),
  );
  expect(lines.map(({ doubtful }) => doubtful)).toEqual([true, undefined]);
});

describe('beside a clear line', () => {
  const picture = paint(420, 200, WHITE, [...writing(20, 30, 36, 9, BLACK), ...writing(20, 130, 20, 3, BLACK)]);
  const readSecondAs = async (readings) => {
    const engine = async ({ width, height }) => letters(width > 4 * height ? '30分200円' : readings.shift());
    const [clear, second] = await read(picture, engine);
    expect(clear).toEqual({ text: '30分200円', box: expect.anything() });
    return [second.text, second.doubtful ?? false];
  };

  test.each([
    ['writing that the model cannot read is returned as doubtful', ['', '', '', '', ''], ['〓', true]],
    [
      'a figure on which the views are split is doubtful',
      ['600円', '800円', '600円', '800円', '600円'],
      ['600円', true],
    ],
    ['so is a digit that some views lose', ['110円', '10円', '110円', '10円', '10円'], ['10円', true]],
    ['one stray view is outvoted', ['800円', '600円', '600円', '600円', '600円'], ['600円', false]],
  ])('%s', async (_, readings, expected) => expect(await readSecondAs(readings)).toEqual(expected));
});

test('scattered boxes never break the reader or put a line outside the picture', async () => {
  const box = fc.tuple(fc.nat(100), fc.nat(70), fc.nat(20), fc.nat(20), fc.constantFrom(WHITE, BLACK, RED));
  await fc.assert(
    fc.asyncProperty(fc.array(box, { maxLength: 60, size: 'max' }), async (boxes) => {
      const engine = async ({ values }) => {
        expect(values.every((ink) => ink >= 0 && ink <= 1)).toBe(true);
        return letters('最大');
      };
      for (const { box: found } of await read(paint(120, 90, YELLOW, boxes), engine)) {
        expect(Math.min(...Object.values(found))).toBeGreaterThanOrEqual(0);
        expect(Math.max(found.x + found.width, found.y + found.height)).toBeLessThan(1.0001);
      }
    }),
    { seed: 4, numRuns: 30 },
  );
});
