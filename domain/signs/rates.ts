/** The rate periods of a sign, with every overlap and gap put to the driver. */
import { DAY_MASKS, SATURDAY, SUNDAY_OR_HOLIDAY, WEEKDAY } from './dayMasks';
import { describeHours, describeRate } from '@/domain/fees/describe';
import { dayStretches, findGaps, findOverlaps, type PeriodHours } from '@/domain/fees/periods';
import type { RatePeriod } from '@/domain/fees/rules';
import { DAY_MINUTES } from '@/utils/jst';

import { type Calendar, dayTypesOf } from './calendar';
import type { LineRefs } from './draft';
import type { Inquiry } from './inquiry';
import { phrase, phrasesOf, sourceOf, type Term } from './terms';

export interface DraftPeriod extends RatePeriod {
  lines: LineRefs;
  /** Of the price that it came from. */
  order: number;
}

interface Rate extends DraftPeriod {
  mask: number;
  /** Whether the sign gave it no hours, not even 終日. */
  isOpen: boolean;
}

const FREE = { unitMinutes: 1, unitYen: 0 };
const asGeneral = (hours: PeriodHours): PeriodHours => ({ ...hours, dayType: 'all' });
const meet = (a: PeriodHours, b: PeriodHours): boolean => findOverlaps([asGeneral(a), asGeneral(b)]).length > 0;
const sameRate = (a: RatePeriod, b: RatePeriod): boolean => a.unitMinutes === b.unitMinutes && a.unitYen === b.unitYen;
const describePeriod = (period: RatePeriod): string => `${describeHours(period)} ${describeRate(period)}`;

function toRates(term: Term, terms: readonly Term[], calendar: Calendar, inquiry: Inquiry): Rate[] {
  const mask = calendar.maskOf(phrasesOf(term));
  if (mask === null) return [];
  const lines = sourceOf(term);
  const { order } = term.anchor;
  const price = term.length ? { unitMinutes: term.length.value, unitYen: term.yen } : FREE;
  const rate = { ...price, dayType: 'all' as const, mask, lines, order };
  const hours = calendar.hoursOf(term, terms);
  if (hours.length > 0)
    return hours.map(({ value, to = 0 }) => ({ ...rate, startMin: value, endMin: to, isOpen: false }));
  if (!phrase(term, 'daypart')) return [{ ...rate, startMin: 0, endMin: DAY_MINUTES, isOpen: !phrase(term, 'allDay') }];
  inquiry.ask({
    id: `hours-${order}`,
    text: (quoted) => `${quoted}の時間帯が読み取れませんでした。何時から何時までか入力してください。`,
    about: [rate],
    blank: { period: { ...price, dayType: dayTypesOf(mask)[0] } },
  });
  return [];
}

/** In 「30分200円 夜間22:00〜8:00 60分100円」 the first rate holds for the hours that the second leaves. */
function fillRemainder(rate: Rate, rates: readonly Rate[]): Rate[] {
  const timed = rates.filter(
    (other) => other.startMin !== other.endMin % DAY_MINUTES && (other.mask & rate.mask) === rate.mask,
  );
  const rest = rate.isOpen && timed.length > 0 ? findGaps(timed.map(asGeneral)) : [];
  return rest.length > 0 ? rest.map(({ startMin, endMin }) => ({ ...rate, startMin, endMin })) : [rate];
}

/** No day type means Saturday alone, so its rate becomes the general one, which every other day then overrides. */
function withDayTypes(rates: readonly Rate[], inquiry: Inquiry): DraftPeriod[] {
  const saturdays = rates.filter(({ mask }) => mask === SATURDAY);
  const others = rates.flatMap((rate) => {
    const givesWay = rate.mask === DAY_MASKS.all && saturdays.some((saturday) => meet(saturday, rate));
    return dayTypesOf(givesWay ? rate.mask & ~SATURDAY : rate.mask).map((dayType) => ({ ...rate, dayType }));
  });
  if (saturdays.length === 0) return others;
  const isCovered = ([WEEKDAY, SUNDAY_OR_HOLIDAY] as const).every((kind) =>
    dayStretches(others, kind).every(({ period }) => period),
  );
  const isContested = others.some(
    (rate) => DAY_MASKS[rate.dayType] & SATURDAY && saturdays.some((saturday) => meet(saturday, rate)),
  );
  if (isCovered && !isContested) return [...others, ...saturdays];
  inquiry.refuse(saturdays);
  return others;
}

function settleOverlaps(periods: readonly DraftPeriod[], inquiry: Inquiry): DraftPeriod[] {
  const dropped = new Set<DraftPeriod>();
  for (const [first, second] of findOverlaps(periods)) {
    const [a, b] = [periods[first], periods[second]];
    if (!a || !b || dropped.has(a) || dropped.has(b)) continue;
    const isCopy = describePeriod(a) === describePeriod(b);
    const answer = isCopy
      ? 'first'
      : inquiry.ask({
          id: `overlap-${a.order}-${b.order}`,
          text: () => '同じ時間帯に2つの料金があります。どちらが正しいですか？',
          about: [a, b],
          choices: { first: describePeriod(a), second: describePeriod(b) },
        });
    dropped.add(answer === 'second' ? a : b);
  }
  return periods.filter((period) => !dropped.has(period));
}

/** A whole day's gap with no day type is Saturday's: the other days have rates of their own. */
const describeGap = (gap: PeriodHours): string =>
  gap.dayType === 'all' && gap.startMin === gap.endMin % DAY_MINUTES ? '土曜日' : describeHours(gap);

function fillGaps(periods: readonly DraftPeriod[], inquiry: Inquiry): DraftPeriod[] {
  const [first] = periods;
  if (!first) return [];
  const only = first.unitYen > 0 && periods.every((period) => sameRate(period, first)) ? first : undefined;
  const fillers = findGaps(periods).flatMap((gap) => {
    const answer = inquiry.ask({
      id: `gap-${gap.dayType}-${gap.startMin}-${gap.endMin}`,
      text: () => `${describeGap(gap)}の料金が見つかりませんでした。この時間帯はいくらですか？`,
      about: periods,
      choices: { same: only && `同じ料金（${describeRate(only)}）`, free: '無料' },
      blank: { period: gap },
    });
    if (!answer) return [];
    return [{ ...first, ...gap, ...(answer === 'free' && { ...FREE, lines: [] }) }];
  });
  return [...periods, ...fillers];
}

export function draftPeriods(terms: readonly Term[], calendar: Calendar, inquiry: Inquiry): DraftPeriod[] {
  const rates = terms.filter(({ type }) => type === 'rate').flatMap((term) => toRates(term, terms, calendar, inquiry));
  const periods = withDayTypes(
    rates.flatMap((rate) => fillRemainder(rate, rates)),
    inquiry,
  );
  return settleOverlaps(fillGaps(settleOverlaps(periods, inquiry), inquiry), inquiry);
}
