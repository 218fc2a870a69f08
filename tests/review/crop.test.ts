import * as fc from 'fast-check';

import { cropTo } from '@/domain/text/crop';

const share = (max) => fc.integer({ min: 1, max }).map((percent) => percent / 100);
const box = fc.record({ x: share(60), y: share(85), width: share(40), height: share(15) });
const holds = (outer, inner) =>
  Math.min(
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  ) > -1e-9;

test('a crop lies within the photo, and holds the lit lines, or all of them when none is lit', () => {
  fc.assert(
    fc.property(fc.array(box, { minLength: 1 }), fc.nat(3), (writing, count) => {
      const lit = writing.slice(0, count);
      const crop = cropTo(writing, lit);
      expect(holds({ x: 0, y: 0, width: 1, height: 1 }, crop)).toBe(true);
      expect((count > 0 ? lit : writing).every((line) => holds(crop, line))).toBe(true);
    }),
    { seed: 11 },
  );
});

test('one lit line of a tall sign is shown with little more than its neighbours', () => {
  const writing = Array.from({ length: 12 }, (_, row) => ({ x: 0.3, y: 0.05 + 0.07 * row, width: 0.4, height: 0.04 }));
  expect(cropTo(writing, [writing[6]]).height).toBeCloseTo(0.2);
  expect(cropTo([], [])).toBeUndefined();
});
