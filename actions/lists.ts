/** The lists that load by pages. */
import type { FeePlan } from '@/domain/fees/rules';
import type { HistoryEntry } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { listPlans } from '@/storage/plans';
import { listHistory } from '@/storage/sessions';

import { createReadAhead } from './readAhead';
import type { Runtime, Snapshot } from './runtime';

/** More than a screenful. */
export const FIRST_PAGE = 12;

export interface StoredList<Item> {
  /** Counts the changes to the list. */
  versionOf: (snapshot: Snapshot) => number;
  /** Up to `limit` items that follow `after`. */
  loadPage: (runtime: Runtime, after: Item | undefined, limit: number) => Promise<Item[]>;
  readAhead: (runtime: Runtime) => Promise<unknown>;
  /** The first page, if it has been read ahead since the list last changed. */
  firstPage: (runtime: Runtime) => Item[] | undefined;
}

function storedList<Item>(
  versionOf: StoredList<Item>['versionOf'],
  select: (sql: Sql, after: Item | undefined, limit: number) => Promise<Item[]>,
): StoredList<Item> {
  const first = createReadAhead<Item[]>(versionOf);
  const loadPage: StoredList<Item>['loadPage'] = ({ db }, after, limit) => db.use((sql) => select(sql, after, limit));
  return {
    versionOf,
    loadPage,
    readAhead: (runtime) => first.keep(runtime, () => loadPage(runtime, undefined, FIRST_PAGE)),
    firstPage: first.peek,
  };
}

export const HISTORY = storedList<HistoryEntry>(({ historyVersion }) => historyVersion, listHistory);

export const PLANS = storedList<FeePlan>(({ plansVersion }) => plansVersion, listPlans);
