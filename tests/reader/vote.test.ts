import * as fc from 'fast-check';

import { respell, spellOut } from '@/services/textReader/browser/reading/spelling';
import { vote } from '@/services/textReader/browser/reading/vote';

import { letters } from './ink';

test('three clean readings outvote two that each gain, lose or change a digit', () => {
  const digits = fc.array(fc.nat(9), { minLength: 1, maxLength: 8 });
  const slip = fc.tuple(fc.nat(7), fc.nat(1), fc.array(fc.nat(9), { maxLength: 1 }));
  fc.assert(
    fc.property(digits, slip, slip, fc.nat(4), (truth, first, second, turn) => {
      const slipped = [first, second].map(([at, lost, gained]) => truth.toSpliced(at, lost, ...gained));
      const readings = [truth, truth, truth, ...slipped].map((each) => letters(each.join('')));
      expect(spellOut(vote([...readings.slice(turn), ...readings.slice(0, turn)]))).toBe(truth.join(''));
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a familiar word wins over a stranger that was read more often, but a familiar figure does not', () => {
  expect(spellOut(vote(['以因', '以因', '以降'].map((text) => letters(text))))).toBe('以降');
  expect(spellOut(vote(['201', '201', '200'].map((text) => letters(text))))).toBe('201');
});

test.each([
  ['\\1.600', '¥1,600'],
  ['1, 200幅', '1,200円'],
  ['8:・00一20*00', '8:00-20:00'],
  ['8:00つ20:00', '8:00→20:00'],
  ['19:001540円', '19:00 1540円'],
  ['圭*昌・祝', '土・日・祝'],
  ['イベツヅト', 'イベント'],
  ['さく ら町 ①番', 'さくら町 1番'],
  ['高さ2.1m 幅1900mm 2.500t 100m先', '高さ2.1m 幅1900mm 2.500t 100m先'],
])('%s is written out as %s', (written, meant) => expect(spellOut(respell(letters(written)))).toBe(meant));
