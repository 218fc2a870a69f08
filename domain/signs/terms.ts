/** Turns each price, with its phrases, into one term of the tariff. */
import { linesOf } from '@/domain/text/passage';
import { formatYen } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import type { Entry } from './attach';
import type { LineRefs } from './draft';
import type { Inquiry } from './inquiry';
import { findKind, hasMark, isUnitLength, type Kind, ofKind, sameMeaning, saysCap, type Token } from './tokens';

type TermType = 'rate' | 'cap' | 'firstBlock' | 'freeTime' | 'none';

export interface Term extends Entry {
  type: TermType;
  yen: number;
  /** Among the entries, as `Note.position` counts them. */
  position: number;
  /** The length that the price is for. */
  length: Token | undefined;
}

export const phrasesOf = ({ said, carried }: Entry): Token[] => [...said, ...carried];
export const phrase = (entry: Entry, ...kinds: Kind[]): Token | undefined => findKind(phrasesOf(entry), ...kinds);
export const wordsOf = (entry: Entry): Token[] => [entry.anchor, ...phrasesOf(entry)];
export const sourceOf = (entry: Entry): LineRefs => linesOf(wordsOf(entry));

export const distinct = (tokens: readonly Token[]): Token[] =>
  tokens.filter((token, index) => tokens.findIndex((other) => sameMeaning(other, token)) === index);

/** The lengths of an entry, without the 24時間 that only means "at all hours" in 「24時間 30分200円」. */
function lengthsOf(entry: Entry): Token[] {
  const lengths = distinct(ofKind(phrasesOf(entry), 'length'));
  const isAllHours = (token: Token): boolean => token.value === DAY_MINUTES && !token.marks?.length;
  const hasUnit = lengths.some(isUnitLength) && !phrase(entry, 'entry');
  return hasUnit ? lengths.filter((token) => !isAllHours(token)) : lengths;
}

const isLaterStage = (entry: Entry | undefined): boolean =>
  entry !== undefined && phrase(entry, 'after', 'over') !== undefined && !saysCap(entry.said);

/** Whether a 最大 heading reaches as far as this price. It never does reach a short unit. */
function isCap(entry: Entry, length: Token | undefined): boolean {
  const role = phrase(entry, 'role');
  if (!role || !saysCap(phrasesOf(entry))) return false;
  const isOwn = role.row === entry.anchor.row && !entry.labels.includes(role);
  return isOwn || !length || length.value >= 120;
}

function typeOf(entry: Entry, length: Token | undefined, entries: readonly Entry[], index: number): TermType | null {
  const { anchor } = entry;
  if (anchor.kind === 'none') return 'none';
  if (anchor.value === 0) return length ? 'freeTime' : 'rate';
  if (isCap(entry, length)) return 'cap';
  const isUnit = (other: Entry): boolean =>
    other !== entry && other.anchor.value > 0 && phrasesOf(other).some(isUnitLength) && !saysCap(other.said);
  if (!length) return phrase(entry, 'calendarDay', 'oneDay') && entries.some(isUnit) ? 'cap' : null;

  const isUpTo = hasMark(length, 'until', 'within') && !hasMark(length, 'each');
  const isFirst = phrase(entry, 'first') !== undefined;
  const stages = entries.slice(index + 1, index + 3).filter(isLaterStage);
  if (isLaterStage(entry)) return isUpTo ? 'firstBlock' : 'rate';
  if (isFirst || (stages[0] === entries[index + 1] && stages.length > 0 && !hasMark(length, 'each')))
    return 'firstBlock';
  if (isUpTo && (isUnitLength(length) || stages.length > 0)) return 'firstBlock';
  if (isUnitLength(length))
    return phrase(entry, 'entry') && !hasMark(length, 'each') && entries.some(isUnit) ? 'firstBlock' : 'rate';
  if (!entries.some(isUnit))
    return isUpTo || phrase(entry, 'entry') ? (hasMark(length, 'each') ? 'rate' : 'firstBlock') : 'rate';
  // A long unit for its own hours, as at night, is a rate. Elsewhere a long stretch beside a short unit limits it.
  if (phrase(entry, 'hours') && length.value < DAY_MINUTES && !phrase(entry, 'entry')) return 'rate';
  return isUpTo && !entries.slice(0, index).some(isUnit) && length.value < DAY_MINUTES / 2 ? null : 'cap';
}

function askType(entry: Entry, length: Token | undefined, inquiry: Inquiry): TermType | undefined {
  const { value: yen, order } = entry.anchor;
  const hasSpan = phrase(entry, 'hours', 'daypart', 'length', 'calendarDay', 'oneDay') !== undefined;
  const answer = inquiry.ask({
    id: `price-${order}`,
    text: (quoted) => `${quoted}の${formatYen(yen)}が何の料金か読み取れませんでした。看板を見て確認してください。`,
    about: wordsOf(entry),
    choices: {
      cap: hasSpan ? '最大料金' : undefined,
      firstBlock: length && '最初の料金',
      ignore: '駐車料金ではない',
    },
    blank: hasSpan ? undefined : { period: { unitYen: yen } },
  });
  return answer === 'ignore' ? undefined : answer;
}

export function toTerms(entries: readonly Entry[], inquiry: Inquiry): Term[] {
  return entries.flatMap((entry, index) => {
    const lengths = lengthsOf(entry);
    const [length] = lengths;
    if (lengths.length > 1) {
      // 「最初の1時間は30分ごとに150円」 is a tier; other pairs of lengths are a misreading.
      if (lengths.some((one) => hasMark(one, 'each')) && !saysCap(entry.said)) inquiry.refuse(wordsOf(entry));
      else inquiry.askUnclear(entry.anchor.order, wordsOf(entry));
      return [];
    }
    const type = typeOf(entry, length, entries, index) ?? askType(entry, length, inquiry);
    return type ? [{ ...entry, type, length, position: index, yen: entry.anchor.value }] : [];
  });
}
