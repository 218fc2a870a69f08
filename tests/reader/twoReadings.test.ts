import * as fc from 'fast-check';

import { compareReadings } from '@/domain/text/twoReadings';

const at = (text, row, x = 0.1, width = 0.8) => ({ text, box: { x, y: 0.1 * row, width, height: 0.08 } });
const doubted = (first, second) =>
  compareReadings(first, second)
    .filter(({ doubtful }) => doubtful)
    .map(({ text }) => text);

test.each([
  ['30分 200円', '30分 800円'],
  ['最大 1,500円', '最大 500円'],
  ['最大 500円', '最大 1,500円'],
  ['8:00〜20:00', '8:00〜22:00'],
  ['月〜金', '月〜土'],
  ['土日', '土日祝'],
  ['午前8時', '午後8時'],
  ['土日祝を除く', '土日祝を余く'],
  ['六百円', '八百円'],
  ['〇〇', '300円'],
])('%s against %s is doubtful, and its neighbour is not', (first, second) => {
  expect(doubted([at('60分100円', 0), at(first, 1)], [at('60分100円', 0), at(second, 1)])).toEqual([first]);
});

test.each([
  ['３０分／２００円', '30分 200円'],
  ['最大1,500円', '最大 1500 円'],
  ['8:00〜20:00', '8:OO-20:00'],
  ['パーク広島', 'バーク広鳥'],
])('%s and %s agree', (first, second) => expect(doubted([at(first, 1)], [at(second, 1)])).toEqual([]));

test('a line that one size splits and the other does not is no difference', () => {
  const [whole, parts] = [[at('平日 最大 900円', 1)], [at('900円', 1, 0.6, 0.3), at('平日 最大', 1, 0.1, 0.4)]];
  expect([doubted(whole, parts), doubted(parts, whole)]).toEqual([[], []]);
});

test('a price that only one size saw is kept, as doubtful', () => {
  const [few, all] = [[at('30分200円', 0)], [at('30分200円', 0), at('最大900円', 1), at('ようこそ', 2)]];
  expect([doubted(few, all), doubted(all, few)]).toEqual([['最大900円'], ['最大900円']]);
});

test('lines with no box are matched by what they say', () => {
  const first = [{ text: '30分200円' }, { text: '最大900円' }];
  expect(doubted(first, [{ text: '30分 200円' }])).toEqual(['最大900円']);
});

test('whichever size changes or loses one digit, that line alone is doubtful', () => {
  const prices = fc.array(fc.integer({ min: 10, max: 9999 }), { minLength: 1, maxLength: 9 });
  const slip = fc.constantFrom('', ...'0123456789');
  fc.assert(
    fc.property(prices, fc.nat(), fc.nat(), slip, fc.boolean(), (yens, line, place, digit, inFirst) => {
      const row = line % yens.length;
      const digits = [...String(yens[row])];
      digits[place % digits.length] = digit;
      fc.pre(digits.join('') !== String(yens[row]));
      const right = yens.map((yen, index) => at(`最大${yen}円`, index));
      const wrong = right.with(row, at(`最大${digits.join('')}円`, row + 0.1));
      const lines = inFirst ? compareReadings(wrong, right) : compareReadings(right, wrong);
      expect(lines.map(({ doubtful }) => doubtful === true)).toEqual(yens.map((_, index) => index === row));
    }),
    { seed: 11 },
  );
});
