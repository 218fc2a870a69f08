/** Beside a flat fee, a sentence on when the next day's is charged. Its wording is free, so it is read as a whole. */
import { DAY_MINUTES } from '@/utils/jst';

import { all, find, is, type Meaning, saysCap, type Token, withMeaning } from '../words/tokens';
import type { Statement } from './topics';

const MIDNIGHT = /(?<!\d)(?:0|24)(?:時(?!間)|:00)|日付|日を(?:また|跨)|翌日/;
const CHARGES = /加算|追加|かかり|発生|日分|切り?替|さらに|申し受け/;
/** Anything that could make the next day's fee another than the first's. */
const MORE = /最大|上限|無料|割|通常|半|倍|別料金|異な|ません|ない|なし|のみ|限|除|\d分|[3-9]日分|以[内下]/;

const isFlatFee = ({ topic, tokens }: Statement): boolean =>
  topic === 'tariff' &&
  all(tokens, 'span').some(({ span }) => span === 'day' || span === 'visit') &&
  all(tokens, 'price').some(({ yen }) => yen > 0) &&
  !saysCap(tokens) &&
  !find(tokens, 'length', 'until', 'over', 'stage', 'added');

/** What the words say that 1日 is, if they say nothing else. */
function meaningOfDay(parts: readonly Statement[], fees: ReadonlySet<number>): Meaning[] | undefined {
  const text = parts
    .map((part) => part.text)
    .join('')
    .replace('夜12時', '24時');
  const tokens = parts.flatMap((part) => part.tokens);
  const isSameFee = all(tokens, 'price').every(({ yen }) => fees.size === 1 && fees.has(yen));
  if (!isSameFee || !CHARGES.test(text) || MORE.test(text) || find(tokens, 'days', 'case', 'hours')) return undefined;
  const rest = text.replace(/[\d,]+円|¥[\d,]+|[12]日|1[回台]/g, '');
  if (/^\D*24時間\D*$/.test(rest))
    return MIDNIGHT.test(rest)
      ? undefined
      : [
          { kind: 'span', span: 'day' },
          { kind: 'length', minutes: DAY_MINUTES, each: true },
        ];
  return MIDNIGHT.test(rest) && /^\D*(?:(?:0|24)(?:時(?!間)|:00)\D*)?$/.test(rest)
    ? [{ kind: 'span', span: 'date' }]
    : undefined;
}

const asDaily = (token: Token): Token =>
  is(token, 'span') && token.span === 'visit' ? withMeaning(token, { kind: 'span', span: 'day' }) : token;

export function readNextDay(statements: readonly Statement[]): Statement[] {
  const flats = statements.filter(isFlatFee);
  const fees = new Set(flats.flatMap(({ tokens }) => all(tokens, 'price').map(({ yen }) => yen)));
  const later = statements.filter((one) => !flats.includes(one) && one.order > (flats[0]?.order ?? Infinity));
  if (statements.some(({ topic, tokens }) => topic === 'tariff' && saysCap(tokens))) return [...statements];
  for (const sentence of new Set(later.map((one) => one.sentence))) {
    const parts = later.filter((one) => one.sentence === sentence);
    const meanings = meaningOfDay(parts, fees);
    const first = parts.flatMap(({ tokens }) => tokens)[0];
    if (!meanings || !first) continue;
    const note = meanings.map((meaning) => withMeaning(first, meaning));
    return statements.map((one) => {
      if (parts.includes(one)) return { ...one, topic: 'note', tokens: note };
      return flats.includes(one) ? { ...one, tokens: one.tokens.map(asDaily) } : one;
    });
  }
  return [...statements];
}
