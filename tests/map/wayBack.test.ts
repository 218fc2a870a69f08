import * as fc from 'fast-check';

import { describeWay, wayToCar } from '@/domain/direction';
import { describeSpot, readFloor } from '@/domain/spot';
import { moved, project, suspectMoveM, viewAround, viewOfBoth } from '@/domain/viewport';
import { moveBy } from '@/utils/geo';

import { CAR } from '../support/phone';

const MARKER_RADIUS = 17;
const pin = (accuracyM) => ({ ...CAR, accuracyM });
const driver = (east, north, accuracyM = 5) => ({ ...moveBy(CAR, { east, north }), accuracyM, takenAt: 0 });
const between = (min, max) => fc.integer({ min, max });

test.each([
  [driver(274.5, 274.5), 12, '南西へ 388m・徒歩5分'],
  [driver(0, -80), null, '北へ 80m・徒歩1分'],
  [driver(10, -400), 12, '北へ 400m・徒歩5分'],
  [driver(-12_000, 0), 12, '東へ 12.0km'],
  [driver(0, 0, 12), 12, '車はこの近くです'],
  [driver(0, 4), null, '車はこの近くです'],
  [driver(0, 30), 10, '南へ 30m・徒歩1分'],
  [driver(0, 550), 600, '南へ 約550m・徒歩7分'],
  [driver(0, 1300), 1400, '南へ 約1.3km・徒歩17分'],
  [driver(0, 3), 600, '車まで 610m以内'],
  [driver(0, 5, 2000), 10, '車まで 2.1km以内'],
  [driver(0, 900, 300), 10, '南へ 約900m・徒歩12分'],
])('from %j, a pin good to %s m is 「%s」', (own, accuracyM, words) => {
  expect(describeWay(wayToCar(own, pin(accuracyM)))).toBe(words);
});

test('"near" is said only within sight, and the way is pointed from anywhere outside both errors', () => {
  const length = fc.oneof(between(0, 70), between(0, 3000));
  fc.assert(
    fc.property(length, length, length, (metres, ownM, pinM) => {
      const { kind } = wayToCar(driver(metres, 0, ownM), pin(pinM));
      if (kind === 'near') expect(metres + Math.max(ownM, pinM)).toBeLessThanOrEqual(60);
      if (metres > Math.max(ownM, 31)) expect(kind).toBe('pointed');
    }),
    { seed: 13, numRuns: 500 },
  );
});

test('a framed map holds the driver and the car, with room for their markers', () => {
  const offset = fc.oneof(between(-50, 50), between(-30_000, 30_000));
  const rooms = fc.record({ width: between(280, 560), height: between(70, 600) });
  fc.assert(
    fc.property(offset, offset, between(0, 2000), rooms, (east, north, accuracyM, room) => {
      const own = driver(east, north);
      const view = viewOfBoth(pin(accuracyM), own, room);
      for (const place of [own, CAR]) {
        const { x, y } = project(view, place);
        expect(Math.abs(x) + MARKER_RADIUS).toBeLessThanOrEqual(room.width / 2);
        expect(Math.abs(y) + MARKER_RADIUS).toBeLessThanOrEqual(room.height / 2);
      }
    }),
    { seed: 13 },
  );
});

test('after a drag and a pinch, the map is where the fingers left its picture', () => {
  const view = viewAround(pin(12), { width: 375, height: 400 });
  const place = driver(20, -35);
  const before = project(view, place);
  fc.assert(
    fc.property(between(-400, 400), between(-400, 400), between(2, 50), (x, y, tenths) => {
      const scale = tenths / 10;
      const after = project(moved(view, { x, y, scale }), place);
      expect(after.x).toBeCloseTo(before.x * scale + x, 1);
      expect(after.y).toBeCloseTo(before.y * scale + y, 1);
    }),
    { seed: 13 },
  );
});

test.each([
  [{ lat: 35.6812, lng: 13.97671 }, pin(12), true],
  [driver(0, 900), pin(12), false],
  [driver(0, 2500), pin(12), true],
  [driver(0, 2500), pin(3000), false],
  [{ lat: 35.6812, lng: 13.97671 }, null, true],
  [{ lat: 24.4678, lng: 122.9877 }, null, false],
  [{ lat: 45.5229, lng: 141.9366 }, null, false],
])('a move to %j from %j is asked about: %s', (to, from, asked) => {
  expect(suspectMoveM(to, from) !== null).toBe(asked);
});

test.each([
  ['9', '9F'],
  ['９階', '9F'],
  [' 12f ', '12F'],
  ['b4', 'B4'],
  ['Ｂ４Ｆ', 'B4'],
  ['地下4階', 'B4'],
  ['-2', 'B2'],
  ['M2', 'M2'],
  ['屋上', '屋上'],
  ['', ''],
])('the floor %j is kept as %j', (typed, floor) => {
  expect(readFloor(typed)).toBe(floor);
});

test('the spot in words takes the first line of the note that says something', () => {
  expect(describeSpot({ floor: '4F', bay: 'Ｃ－１２', note: '\n 赤い柱 \n出口は北' })).toBe('4F C-12 赤い柱');
  expect(describeSpot({ floor: '', bay: '', note: ' \n' })).toBe('');
});
