/** A figure that no car park would print is more likely misread than real, so the driver confirms it. */
import { describeCap, describeRate } from '@/domain/fees/describe';
import type { Cap, RatePeriod } from '@/domain/fees/rules';
import { formatMinutes, formatYen } from '@/utils/format';
import { DAY_MINUTES, modulo } from '@/utils/jst';

import type { DraftCap } from './caps';
import type { Inquiry } from './inquiry';
import type { DraftPeriod } from './rates';
import { type Term, wordsOf } from './terms';
import { hasMark, ofKind } from './tokens';

const RATE_YEN = { min: 30, maxPerHour: 6000, minPerHour: 20, max: 5000 };
const CAP_YEN = { min: 100, maxPerDay: 15_000 };
/** How far a cap may exceed what its stretch would cost without it. */
const IDLE_CAP = 2;
const ODD_UNITS = [1, 6, 8, 11, 12, 13, 14, 16, 18, 22, 24];
const CAP_HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 24, 36, 48, 72, 96, 120, 168];

/** Prices are round, before or after 10% tax. */
const isRound = (yen: number): boolean => yen % 10 === 0 || yen % 55 === 0 || yen % 25 === 0;
const isUsualLength = (minutes: number): boolean =>
  minutes > 0 && (ODD_UNITS.includes(minutes) || minutes % (minutes > 120 ? 30 : 5) === 0);

function isUsualRate({ unitMinutes, unitYen }: Pick<RatePeriod, 'unitMinutes' | 'unitYen'>): boolean {
  const perHour = (unitYen * 60) / unitMinutes;
  const isInRange = perHour <= RATE_YEN.maxPerHour && (unitMinutes > 120 || perHour >= RATE_YEN.minPerHour);
  return (
    isInRange &&
    unitYen <= RATE_YEN.max &&
    unitYen >= Math.min(RATE_YEN.min, unitMinutes * 5) &&
    isRound(unitYen) &&
    isUsualLength(unitMinutes)
  );
}

function minutesOf(cap: Cap): number {
  if (cap.kind === 'rolling') return cap.hours * 60;
  return (cap.kind === 'window' && modulo(cap.windowEndMin - cap.windowStartMin, DAY_MINUTES)) || DAY_MINUTES;
}

function isUsualCap(cap: Cap, periods: readonly RatePeriod[]): boolean {
  const minutes = minutesOf(cap);
  const paid = periods.filter(({ unitYen }) => unitYen > 0);
  const uncapped = Math.max(...paid.map(({ unitMinutes, unitYen }) => Math.ceil(minutes / unitMinutes) * unitYen));
  const fitsRates =
    paid.length === 0 ||
    (cap.amountYen > Math.min(...paid.map(({ unitYen }) => unitYen)) && cap.amountYen <= IDLE_CAP * uncapped);
  const isInRange =
    cap.amountYen >= CAP_YEN.min && cap.amountYen <= CAP_YEN.maxPerDay * Math.ceil(minutes / DAY_MINUTES);
  return fitsRates && isInRange && isRound(cap.amountYen) && (cap.kind !== 'rolling' || CAP_HOURS.includes(cap.hours));
}

export function checkFigures(
  terms: readonly Term[],
  periods: readonly DraftPeriod[],
  caps: readonly DraftCap[],
  inquiry: Inquiry,
): void {
  for (const term of terms) {
    const { anchor, length, type, yen } = term;
    const cap = caps.find(({ order }) => order === anchor.order)?.cap;
    const rate = length && type !== 'cap' && type !== 'none' ? { unitMinutes: length.value, unitYen: yen } : undefined;
    const hasOddTime = ofKind(term.said, 'hours').some(({ value, to = 0 }) => value % 5 !== 0 || to % 5 !== 0);
    const isOdd = cap
      ? !isUsualCap(cap, periods)
      : rate && !(yen === 0 ? isUsualLength(rate.unitMinutes) : isUsualRate(rate));
    if (!isOdd && !hasOddTime && !hasMark(anchor, 'bare')) continue;
    let reading = formatYen(yen);
    if (cap) reading = describeCap(cap);
    else if (rate) reading = yen === 0 ? `${formatMinutes(rate.unitMinutes)}無料` : describeRate(rate);
    inquiry.ask({
      id: `figure-${anchor.order}`,
      text: (quoted) => `${quoted}を「${reading}」と読みました。数字は看板と合っていますか？`,
      about: wordsOf(term),
      choices: { yes: '合っている' },
    });
  }
}
