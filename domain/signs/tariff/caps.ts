/** The caps in force on each kind of day. */
import { dayTypeOfMask } from '@/domain/fees/days';
import { describeDays, laterCapFrom } from '@/domain/fees/describe';
import type { Cap, CapSpan } from '@/domain/fees/rules';
import { DAY_MINUTES } from '@/utils/jst';

import { isPlainlyRate, labelOf, quoteItem, wordsOf } from '../labels/items';
import { spanKey } from '../terms/capSpans';
import { printedHours } from '../terms/dayparts';
import { type Term, termsOf } from '../terms/terms';
import { COST, type Reading } from '../weighing/reading';
import { meaningOf } from '../words/tokens';
import { EVERY_DAY, MON_TO_FRI } from '../words/week';
import { beats, daySets, type Drafted, settle, unbeaten } from './rivals';

export type CapRow = CapSpan & Pick<Cap, 'amountYen' | 'fromMinutes' | 'repeats'>;

type CapTerm = Term<'cap'>;

const lengthOf = ({ capSpan }: CapTerm): number => (capSpan.kind === 'rolling' ? capSpan.hours * 60 : DAY_MINUTES);

/** A length short of the cap's own, as in 「4時間以上は24時間まで最大…」, only says when the cap is reached. */
function startOf(cap: CapTerm, terms: readonly Term[]): number {
  const before = terms
    .slice(0, terms.indexOf(cap))
    .filter(({ days }) => days & cap.days)
    .at(-1);
  const follows =
    cap.stage === 'after' && before ? (before.until?.minutes ?? (before.type === 'cap' ? lengthOf(before) : 0)) : 0;
  const from = cap.over?.minutes ?? follows;
  if (from < lengthOf(cap) || (cap.until && cap.until.minutes > from && !cap.length)) return 0;
  return cap.capSpan.kind === 'calendarDay' ? laterCapFrom('calendarDay', Math.floor(from / DAY_MINUTES) + 1) : from;
}

/** 「最初の24時間 最大…」, 「当日限り」. */
const isWordedOnce = ({ item, stage, until }: CapTerm): boolean =>
  stage === 'first' || until?.wording === 'first' || Boolean(labelOf(item, 'span')?.text.endsWith('限り'));

function isFollowedByRate(cap: CapTerm, terms: readonly Term[]): boolean {
  const next = terms[terms.indexOf(cap) + 1];
  return next?.type === 'resume' || (next?.type === 'rate' && next.over?.minutes === lengthOf(cap));
}

function repeatsOf(cap: CapTerm, terms: readonly Term[]): Cap['repeats'] {
  const isFollowed = termsOf(terms, 'cap').some(
    (other) => other.days & cap.days && spanKey(other.capSpan) === spanKey(cap.capSpan) && startOf(other, terms) > 0,
  );
  if (isFollowed) return true;
  const said = labelOf(cap.item, 'repeats');
  if (said) return said.repeats;
  if (isWordedOnce(cap) || isFollowedByRate(cap, terms)) return false;
  return cap.length?.each || startOf(cap, terms) > 0 ? true : 'unknown';
}

/** Whether 最大料金なし is about this cap. */
function cancels(none: Term<'noCap'>, cap: CapTerm, caps: readonly CapTerm[], reading: Reading): boolean {
  const measure =
    labelOf(none.item, 'length', 'until', 'span', 'daypart') ??
    (printedHours(none.item) && labelOf(none.item, 'hours'));
  if (!beats(none, cap) || labelOf(cap.item, 'days')?.days === EVERY_DAY) return false;
  if (measure) return cap.item.labels.some(({ token }) => meaningOf(token) === meaningOf(measure));
  if (!caps.some((other) => !(other.days & none.days))) return true;
  // The other days have a cap of their own, and that may be the one that these days lack.
  const text = (): string => `「${quoteItem(none.item)}」の日も、「${quoteItem(cap.item)}」はありますか？`;
  return reading.weigh(
    {
      id: `none-${none.item.anchor.order}-${cap.item.anchor.order}`,
      about: [...wordsOf(none.item), ...wordsOf(cap.item)],
      text,
    },
    [
      { id: 'yes', label: 'ある', value: false },
      { id: 'no', label: 'ない', value: true, cost: none.item.anchor.prose ? 0 : COST.unlikely },
    ],
  );
}

/** A word against a cap needs a cap to be about, and must say which. */
function checkNones(nones: readonly Term<'noCap'>[], caps: readonly Term[], everyDay: number, reading: Reading): void {
  for (const { item, days, rank } of nones) {
    const isScoped =
      days !== everyDay || rank > 0 || labelOf(item, 'daypart', 'length', 'until', 'span') || printedHours(item);
    const isAboutLostCap = caps.length === 0 && days !== everyDay && item.anchor.prose && nones.length === 1;
    const hasHours = labelOf(item, 'daypart') ?? printedHours(item);
    const cutsIntoCap = hasHours && caps.some((cap) => !cap.hours && cap.days & days && !labelOf(cap.item, 'daypart'));
    if (isAboutLostCap || cutsIntoCap || labelOf(item, 'over') || (!isScoped && caps.length > 0))
      reading.unclear(item.anchor.order, wordsOf(item), COST.odd);
  }
}

/** A word on repeating must land on a cap, or on a rate that is as long as one, and name no other length. */
function checkRepeats(terms: readonly Term[], reading: Reading): void {
  for (const term of terms) {
    const said = labelOf(term.item, 'repeats');
    if (!said || term.type === 'unsettled' || isPlainlyRate(term.item)) continue;
    const fits =
      term.type === 'cap'
        ? !said.after || said.after === lengthOf(term)
        : term.type !== 'tier' && (said.repeats || term.type !== 'rate');
    if (!fits) reading.unclear(said.order, [said], COST.odd);
  }
}

/** A cap with an end needs a later one from there. One for stays of 「5日以上」 may hold from entry, or only from then. */
function checkStages(caps: readonly CapTerm[], terms: readonly Term[], reading: Reading): void {
  for (const cap of caps) {
    const end = cap.length && cap.until && cap.until.minutes > cap.length.minutes ? cap.until.minutes : undefined;
    const isUnfollowed = end !== undefined && !caps.some((other) => startOf(other, terms) === end);
    const isByLengthOfStay = startOf(cap, terms) > 0 && cap.over?.text.includes('以上');
    if (isUnfollowed || isByLengthOfStay) reading.unclear(cap.item.anchor.order, wordsOf(cap.item), COST.odd);
  }
}

/** A table has no holes: where two sets of days have a cap for one span, the days left over should too. A sign may well have none for weekdays. */
function checkHoles(caps: readonly CapTerm[], nones: readonly Term[], everyDay: number, reading: Reading): void {
  const hole = [...caps, ...nones].reduce((left, { days }) => left & ~days, everyDay);
  if (hole === 0 || (hole & MON_TO_FRI) === MON_TO_FRI || new Set(caps.map(({ days }) => days)).size < 2) return;
  const text = (): string =>
    `${describeDays(dayTypeOfMask(hole, everyDay === EVERY_DAY))}の最大料金を読み取れませんでした。`;
  const blank = { cap: { ...caps[0]?.capSpan, dayType: dayTypeOfMask(hole, everyDay === EVERY_DAY) } };
  reading.doubt(
    { id: `hole-${caps[0]?.item.anchor.order}`, about: caps.flatMap(({ item }) => wordsOf(item)), text, blank },
    [{ id: 'none', label: '最大料金はない', value: true }],
    COST.unlikely,
  );
}

export function readCaps(terms: readonly Term[], everyDay: number, reading: Reading): Drafted<CapRow>[] {
  const [caps, nones] = [termsOf(terms, 'cap'), termsOf(terms, 'noCap')];
  checkRepeats(terms, reading);
  checkStages(caps, terms, reading);
  checkNones(
    nones,
    terms.filter(({ isCap, type }) => type === 'cap' || (isCap && type !== 'noCap')),
    everyDay,
    reading,
  );
  const bySpan = new Map<string, CapTerm[]>();
  for (const cap of caps) {
    const key = `${spanKey(cap.capSpan)}+${startOf(cap, terms)}`;
    bySpan.set(key, [...(bySpan.get(key) ?? []), cap]);
  }
  return [...bySpan.values()].flatMap((alike) => {
    checkHoles(alike, nones, everyDay, reading);
    return daySets([...alike, ...nones], everyDay).flatMap((days) => {
      const cap = settle(unbeaten(alike.filter((one) => one.days & days)), ({ yen }) => `${yen}`, reading);
      if (!cap || nones.some((none) => none.days & days && cancels(none, cap, caps, reading))) return [];
      return [
        {
          row: { ...cap.capSpan, amountYen: cap.yen, fromMinutes: startOf(cap, terms), repeats: repeatsOf(cap, terms) },
          days,
          prices: [cap],
        },
      ];
    });
  });
}
