/** Where a stay stands with its caps. Unsettled ones count as repeating, and the rules must give an amount. */
import { DAY_MINUTES, fromJstMinute, HOUR_MS, jstDay, jstMinute, MINUTE_MS } from '@/utils/jst';

import { type CapBlocks, capBlocksOf } from './capBlocks';
import { holdsOnKind } from './days';
import { type Amount, feeAt, LOOKAHEAD_MS } from './estimate';
import { type Cap, PLAN_LIMITS } from './rules';
import type { Stay } from './stay';
import { tariffOf } from './tariff';
import { meterAt, recentRuns } from './walk';

const LONGEST_BLOCK_MS = (PLAN_LIMITS.capHours.max + 1) * HOUR_MS;

export interface CapEnd {
  cap: Cap;
  at: number;
}

const blocksOf = ({ rules, startedAt }: Stay): CapBlocks[] => capBlocksOf(tariffOf(rules), jstMinute(startedAt));

/** When a cap's block ends. A rolling block keeps the seconds of the start. */
const blockEnd = (cap: Cap, startedAt: number, to: number): number =>
  cap.kind === 'rolling' ? startedAt + (to - jstMinute(startedAt)) * MINUTE_MS : fromJstMinute(to);

/** The cap that is used up now under either reading, and when its block ends; of several, the one that lasts longest. */
export function reachedCap(stay: Stay, now: number): CapEnd | null {
  const { startedAt, rules } = stay;
  if (rules.caps.length === 0) return null;
  const sure = { ...stay, rules: tariffOf(rules).onceRules ?? rules };
  const start = jstMinute(startedAt);
  const { runs, total } = recentRuns(sure, Math.max(0, now - startedAt), LONGEST_BLOCK_MS);
  let reached: CapEnd | null = null;
  for (const [index, blocks] of blocksOf(sure).entries()) {
    const cap = rules.caps[index]!;
    const minute = cap.kind === 'rolling' ? start + Math.floor((now - startedAt) / MINUTE_MS) : jstMinute(now);
    const block = blocks.from(Math.max(start, minute));
    if (!block.applies || block.from > minute) continue;
    const used = total - (runs.find((run) => start + run.offset >= block.from)?.before ?? total);
    const at = blockEnd(cap, startedAt, block.to);
    if (used >= cap.amountYen && (!reached || at > reached.at)) reached = { cap, at };
  }
  return reached;
}

/** The next moment at which a cap is used up under either reading, and the total from then. */
export function comingCap(stay: Stay, now: number): (CapEnd & { amount: Amount }) | null {
  const { startedAt, rules } = stay;
  if (rules.caps.length === 0) return null;
  const sure = tariffOf(rules).onceRules ?? rules;
  const elapsed = Math.max(0, now - startedAt);
  const meter = meterAt({ ...stay, rules: sure }, elapsed);
  for (; meter.run.offset * MINUTE_MS <= elapsed + LOOKAHEAD_MS; meter.next()) {
    const { tightestCap, room, yen, unitYen } = meter.run;
    const lastUnit = Math.ceil(room / unitYen) - 1;
    if (!tightestCap || yen === 0 || yen < room || lastUnit < meter.unitsOwed(elapsed)) continue;
    const at = startedAt + meter.dueOffset(lastUnit) * MINUTE_MS;
    const amount = feeAt(stay, at + 1);
    return 'reason' in amount ? null : { cap: rules.caps[sure.caps.indexOf(tightestCap)]!, at, amount };
  }
  return null;
}

/** Every end of a block that a cap limits, after `now` and up to `until`, soonest first. */
export function capResets(stay: Stay, now: number, until: number): CapEnd[] {
  const { startedAt } = stay;
  const from = Math.max(jstMinute(startedAt), jstMinute(now) - 1);
  return blocksOf(stay)
    .flatMap((blocks) =>
      blocks
        .applied(from, jstMinute(until))
        .map(({ to }) => ({ cap: blocks.cap, at: blockEnd(blocks.cap, startedAt, to) })),
    )
    .filter(({ at }) => at > now && at <= until)
    .sort((a, b) => a.at - b.at);
}

/** Whether a block that has opened by `now` runs, by `through`, into a day on which its cap does not hold. */
export function capOutlastsItsDay(stay: Stay, now: number, through: number): boolean {
  const { startedAt, rules } = stay;
  const tariff = tariffOf(rules);
  const start = jstMinute(startedAt);
  // Each day of the week has come round with every block's hours well within this, so a longer stay shows nothing new.
  const until = Math.min(jstMinute(now), start + 31 * DAY_MINUTES);
  return blocksOf(stay).some((blocks) => {
    const { cap } = blocks;
    if (cap.dayType === 'all') return false;
    return blocks.applied(start, until).some((block) => {
      const lastDay = jstDay(Math.min(blockEnd(cap, startedAt, block.to) - 1, through));
      for (let day = Math.floor(block.from / DAY_MINUTES) + 1; day <= lastDay; day++) {
        if (!holdsOnKind(cap.dayType, tariff.kindOf(day))) return true;
      }
      return false;
    });
  });
}
