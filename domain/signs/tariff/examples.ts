/** A sign's own worked example is a check on the draft. */
import { feeAt } from '@/domain/fees/estimate';
import type { FeeRules } from '@/domain/fees/rules';
import { newStay } from '@/domain/fees/stay';
import { MINUTE_MS } from '@/utils/jst';

import type { Statement } from '../sentences/topics';
import type { Reading } from '../weighing/reading';
import { all, find } from '../words/tokens';

/** An example seldom says when its stay starts: a Monday morning or evening, or a Saturday morning. */
const STARTS = ['2027-06-07T09:00+09:00', '2027-06-07T21:00+09:00', '2027-06-12T09:00+09:00'].map(Date.parse);

/** Only an example of one length and one sum, such as 「48時間で2,200円」, is checked. */
export function checkExample({ tokens, lines, order }: Statement, rules: FeeRules, reading: Reading): void {
  const [length, another] = all(tokens, 'length');
  const total = all(tokens, 'price').at(-1);
  if (!length || another || !total || find(tokens, 'hours', 'days', 'case')) return;
  const fees = STARTS.map((start) => feeAt(newStay(rules, start), start + length.minutes * MINUTE_MS));
  if (fees.some((fee) => !('yen' in fee) || fee.yen === total.yen)) return;
  const text = (quoted: string): string => `${quoted}の金額が、読み取った料金と合いません。表は看板と合っていますか？`;
  reading.confirm({ id: `example-${order}`, about: [{ lines }], text });
}
