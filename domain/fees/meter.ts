import { DAY_MINUTES, jstMinute, MINUTE_MS } from '@/utils/jst';

import { blockFrom } from './capBlocks';
import { dayKindOf, isListedDay, isUndecidable } from './days';
import { nextEdge, periodAt } from './periods';
import type { Cap, FeeRules, RatePeriod } from './rules';

/** Equal units, back to back, that all start under one period and in the same cap blocks. */
export interface Run {
  /** Minutes from the start of the stay to the first unit. */
  offset: number;
  units: number;
  unitMinutes: number;
  unitYen: number;
  /** What the whole run costs after caps. Its first n units cost `min(n * unitYen, yen)`. */
  yen: number;
  /** Null for the first block. */
  period: RatePeriod | null;
  /** The cap with the least room when the run began. */
  tightestCap: Cap | null;
  /** Whether the price hangs on a date beyond the holiday list. */
  undecidable: boolean;
}

interface CapRoom {
  cap: Cap;
  /** Infinite while no block of the cap applies. */
  room: number;
  /** The JST minute at which the block opens or closes. */
  until: number;
  undecidable: boolean;
}

/**
 * Walks a stay one run at a time; every figure that the app shows comes from this walk.
 * All units start a whole number of minutes after the stay does, so the walk needs no finer clock.
 * The rules must have no gap.
 */
export class Meter {
  private readonly rules: FeeRules;
  private readonly start: number;
  private readonly rooms: CapRoom[];
  private firstBlock: FeeRules['firstBlock'];
  /** Minutes from the start of the stay to the next run. */
  offset: number;

  constructor(rules: FeeRules, startedAt: number) {
    this.rules = rules;
    this.start = jstMinute(startedAt);
    this.rooms = rules.caps.map((cap) => ({ cap, room: Infinity, until: -Infinity, undecidable: false }));
    this.firstBlock = rules.firstBlock;
    this.offset = rules.freeKind === 'deduct' ? rules.freeMinutes : 0;
  }

  next(): Run {
    const { offset, firstBlock, rooms } = this;
    const { periods } = this.rules;
    const minute = this.start + offset;
    const day = Math.floor(minute / DAY_MINUTES);
    const midnight = day * DAY_MINUTES;
    let edge = midnight + nextEdge(periods, minute - midnight);
    let undecidable = !firstBlock && !isListedDay(day) && periods.some(({ dayType }) => isUndecidable(dayType, day));

    let room = Infinity;
    let tightestCap: Cap | null = null;
    for (const state of rooms) {
      if (minute >= state.until) this.enterBlock(state, minute);
      if (state.until < edge) edge = state.until;
      if (state.undecidable) undecidable = true;
      if (state.room < room) {
        room = state.room;
        tightestCap = state.cap;
      }
    }

    const period = firstBlock ? null : (periodAt(periods, dayKindOf(day), minute - midnight) as RatePeriod);
    const unitMinutes = period ? period.unitMinutes : firstBlock!.minutes;
    const unitYen = period ? period.unitYen : firstBlock!.yen;
    const units = period ? Math.ceil((edge - minute) / unitMinutes) : 1;
    const yen = Math.min(units * unitYen, room);

    for (const state of rooms) state.room -= yen;
    this.firstBlock = null;
    this.offset = offset + units * unitMinutes;
    return { offset, units, unitMinutes, unitYen, yen, period, tightestCap, undecidable };
  }

  private enterBlock(state: CapRoom, minute: number): void {
    const { cap } = state;
    const block = blockFrom(cap, this.start, minute);
    const inside = block.eligible && minute >= block.from;
    state.room = inside && block.applies ? cap.amountYen : Infinity;
    state.until = inside ? block.to : block.eligible ? block.from : Infinity;
    state.undecidable = inside && isUndecidable(cap.dayType, Math.floor(block.from / DAY_MINUTES));
  }
}

/** Whether the stay is still inside its grace time, when nothing at all is owed. */
const isInGrace = (rules: FeeRules, elapsedMs: number): boolean =>
  rules.freeKind === 'grace' && elapsedMs <= rules.freeMinutes * MINUTE_MS;

/** How many of a run's units are owed after `elapsedMs`. */
export function unitsOwed(rules: FeeRules, run: Run, elapsedMs: number): number {
  if (isInGrace(rules, elapsedMs)) return 0;
  const used = (elapsedMs - run.offset * MINUTE_MS) / (run.unitMinutes * MINUTE_MS);
  return Math.max(0, Math.min(run.units, rules.rounding === 'up' ? Math.ceil(used) : Math.floor(used)));
}

export const costOfUnits = (run: Run, units: number): number => Math.min(units * run.unitYen, run.yen);
