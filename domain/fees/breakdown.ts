import { DAY_MINUTES, DAY_MS, jstMinute, MINUTE_MS } from '@/utils/jst';

import { type CapBlocks, capBlocksOf } from './capBlocks';
import { feeAt } from './estimate';
import { isTier, type Run } from './meter';
import { periodAt } from './periods';
import type { Cap, Opening, RatePeriod, Tier } from './rules';
import type { Stay } from './stay';
import { NO_OPENING, type Tariff, tariffOf } from './tariff';
import { recentRuns } from './walk';

/** What a longer stay owed before its last lines, or its last days, is one subtotal. */
const MOST_CHARGES = 30;
const LISTED_MS = 32 * DAY_MS;

/** A boundary that a unit ran across, where operators differ on what to charge. */
export type Crossing = 'rate' | 'dayType' | 'capBlock';

/** A stretch of the stay under one price. */
export type ChargedLine = {
  from: number;
  to: number;
  yen: number;
  /** The cap that made the line cheaper than its price. */
  cappedBy: Cap | null;
  /** What the line's last unit ran across. */
  crossings: Crossing[];
} & (
  | { kind: 'tier'; tier: Tier }
  | { kind: 'flat'; period: RatePeriod }
  | { kind: 'units'; period: RatePeriod; units: number }
);

/** The lines add up to the amount. */
export type FeeLine =
  | ChargedLine
  | { kind: 'freeTime'; opening: Opening; yen: 0 }
  | { kind: 'discountTime'; minutes: number; yen: 0 }
  | { kind: 'subtotal'; to: number; yen: number }
  /** `yen` is what came off, and so not above zero. */
  | { kind: 'discountYen'; offered: number; yen: number }
  /** What was worked out at End, where today's engine and holiday list no longer give the same. */
  | { kind: 'stored'; yen: number };

const sameRate = (a: RatePeriod | undefined, b: RatePeriod | undefined): boolean =>
  a?.unitMinutes === b?.unitMinutes && a?.unitYen === b?.unitYen;

/** The changes of rate strictly inside the JST minutes `from` to `to`, for a unit begun `sinceEntry` minutes in. */
function rateCrossings(tariff: Tariff, own: RatePeriod, from: number, to: number, sinceEntry: number): Crossing[] {
  const found = new Set<Crossing>();
  const ownKind = tariff.kindOf(Math.floor(from / DAY_MINUTES));
  for (let minute = from; minute < to;) {
    const { period, until } = tariff.periodFrom(minute, sinceEntry + minute - from);
    const onOwnDay = periodAt(tariff.rules.periods, ownKind, minute % DAY_MINUTES, sinceEntry);
    if (!sameRate(own, period)) found.add(sameRate(own, onOwnDay) ? 'dayType' : 'rate');
    minute = until;
  }
  return [...found];
}

/** What the last unit of a run has run across by `now`. A flat fee covers its span whatever happens in it. */
function crossingsOf(stay: Stay, caps: CapBlocks[], run: Run, now: number): Crossing[] {
  const { source } = run;
  if (!isTier(source) && typeof source.unitMinutes !== 'number') return [];
  const start = jstMinute(stay.startedAt);
  const offset = run.offset + (run.units - 1) * run.unitMinutes;
  const from = start + offset;
  const to = Math.min(start + run.endOffset, jstMinute(now) + 1);
  const found = isTier(source)
    ? []
    : rateCrossings(tariffOf(stay.rules), source, from, to, offset - stay.discount.minutes);
  const crossesBlock = caps.some((blocks) =>
    blocks.applied(from, to - 1).some((each) => each.from > from || each.to < to),
  );
  return crossesBlock ? [...found, 'capBlock'] : found;
}

function chargeOf({ startedAt }: Stay, run: Run, crossings: Crossing[], now: number): ChargedLine {
  const { source, units, unitYen, yen } = run;
  const from = startedAt + run.offset * MINUTE_MS;
  const to = startedAt + run.endOffset * MINUTE_MS;
  const charge = { from, to, yen, cappedBy: yen < units * unitYen ? run.tightestCap : null, crossings };
  if (isTier(source)) return { ...charge, kind: 'tier', tier: source };
  if (typeof source.unitMinutes === 'number') return { ...charge, kind: 'units', period: source, units };
  return { ...charge, to: source.unitMinutes === 'stay' ? Math.min(to, now) : to, kind: 'flat', period: source };
}

/** A tier is the whole fee so far, as a flat fee for the stay may be, so its line takes in everything before it. */
const isWholeFee = ({ source, before, unitYen }: Run): boolean =>
  isTier(source) || (source.unitMinutes === 'stay' && unitYen > 0 && before + unitYen === source.unitYen);

/** The last charges, grouped for as long as the rate and the cap blocks stay the same. */
function lastCharges(stay: Stay, runs: Run[], now: number): ChargedLine[] {
  const caps = capBlocksOf(tariffOf(stay.rules), jstMinute(stay.startedAt));
  const charges: ChargedLine[] = [];
  for (let index = runs.length - 1; index >= 0 && charges.length <= MOST_CHARGES; index--) {
    const run = runs[index]!;
    const charge = chargeOf(stay, run, crossingsOf(stay, caps, run, now), now);
    if (isWholeFee(run)) {
      const cappedBy =
        charge.cappedBy ?? runs.slice(0, index).find((each) => each.yen < each.units * each.unitYen)?.tightestCap;
      return [{ ...charge, from: stay.startedAt, yen: run.before + run.yen, cappedBy: cappedBy ?? null }, ...charges];
    }
    const [later] = charges;
    const following = runs[index + 1];
    const goesOn = following?.source === run.source && following.capChanges === run.capChanges;
    if (goesOn && later?.kind === 'units' && charge.crossings.length === 0) {
      const cappedBy = later.cappedBy ?? charge.cappedBy;
      charges[0] = { ...later, from: charge.from, units: later.units + run.units, yen: later.yen + run.yen, cappedBy };
    } else {
      charges.unshift(charge);
    }
  }
  return charges.slice(-MOST_CHARGES);
}

const sumOf = (lines: readonly FeeLine[]): number => lines.reduce((sum, { yen }) => sum + yen, 0);

/** The lines behind `feeAt(stay, now).yen`. The rules must give an amount. */
export function feeBreakdown(stay: Stay, now: number): FeeLine[] {
  const { startedAt, discount, rules } = stay;
  const { runs, total } = recentRuns(stay, Math.max(0, now - startedAt), LISTED_MS);
  const charges = lastCharges(stay, runs, now);
  const opening = tariffOf(rules).openingFor(startedAt) ?? NO_OPENING;
  const earlier = total - sumOf(charges);
  const lines: FeeLine[] = [];
  if (
    opening.freeMinutes > 0 &&
    (opening.freeKind === 'deduct' || now - startedAt <= opening.freeMinutes * MINUTE_MS)
  ) {
    lines.push({ kind: 'freeTime', opening, yen: 0 });
  }
  if (discount.minutes > 0) lines.push({ kind: 'discountTime', minutes: discount.minutes, yen: 0 });
  if (earlier > 0) lines.push({ kind: 'subtotal', to: charges[0]?.from ?? now, yen: earlier });
  lines.push(...charges);
  if (discount.yen > 0)
    lines.push({ kind: 'discountYen', offered: discount.yen, yen: 0 - Math.min(total, discount.yen) });
  return lines;
}

/** The lines behind an ended stay's stored amount, which they add up to whatever has changed since. */
export function endedBreakdown(stay: Stay, endedAt: number, storedYen: number): FeeLine[] {
  const fee = feeAt(stay, endedAt);
  return 'yen' in fee && fee.yen === storedYen ? feeBreakdown(stay, endedAt) : [{ kind: 'stored', yen: storedYen }];
}
