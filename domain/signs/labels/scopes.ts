/** The later prices that a day, a time or a case could reach, as in an outline. */
import { lastsAllDay } from '@/domain/fees/periods';

import { when } from '../rules';
import { all, is, meaningOf, type Token } from '../words/tokens';
import type { Item, Label } from './items';

/** The labels of one family that lead a price, and the later prices that have none of that family. */
export interface Scope {
  family: string;
  labels: Label[];
  head: Item;
  followers: Item[];
  /** The scopes that it is set against, as 平日 is against 土日祝, itself among them. */
  round: Scope[];
  /** Whether the sign says the same again for the price before or after, as one does whose labels never carry. */
  restated: boolean;
  /** Whether no price comes before it. */
  opensSign: boolean;
}

function familyOf(token: Token): string | undefined {
  if (is(token, 'hours', 'daypart')) return 'time';
  return is(token, 'case') ? token.facet : when(token.kind === 'days', 'days');
}

export const tokensIn = ({ labels }: Scope): Token[] => labels.map(({ token }) => token);

export const columnOf = ({ labels }: Scope): string => labels[0]?.column ?? '';

export function overlap(a: Scope, b: Scope): boolean {
  const daysOf = (scope: Scope): number => all(tokensIn(scope), 'days').at(-1)?.days ?? 0;
  const isAllDay = all([...tokensIn(a), ...tokensIn(b)], 'hours').some(lastsAllDay);
  const keys = tokensIn(a).map(meaningOf);
  return (daysOf(a) & daysOf(b)) !== 0 || isAllDay || tokensIn(b).some((token) => keys.includes(meaningOf(token)));
}

function joinRound(scope: Scope, last: Scope | undefined): void {
  const says = (one: Scope): string => tokensIn(one).map(meaningOf).join();
  if (last && says(last) === says(scope)) last.restated = scope.restated = true;
  const isSetAgainst = last && columnOf(last) === columnOf(scope) && !last.round.some((other) => overlap(other, scope));
  if (last && (scope.restated || isSetAgainst)) scope.round = last.round;
  scope.round.push(scope);
}

function openScopes(item: Item, opensSign: boolean): Scope[] {
  const opened: Scope[] = [];
  for (const label of item.labels) {
    const family = familyOf(label.token);
    if (!family || (label.source !== 'heading' && label.source !== 'leading')) continue;
    const scope = opened.find((one) => one.family === family);
    if (scope) scope.labels.push(label);
    else opened.push({ family, labels: [label], head: item, followers: [], round: [], restated: false, opensSign });
  }
  return opened;
}

/** A label ends the scope of the last one of its family, and of those that were opened inside it. */
export function findScopes(items: readonly Item[]): Scope[] {
  const scopes: Scope[] = [];
  let open: Scope[] = [];
  for (const item of items) {
    if (item.row.apart) continue;
    const families = item.labels.map(({ token }) => familyOf(token));
    open = open.filter((scope) => item.row.column.startsWith(columnOf(scope)));
    const ended = open.findIndex(({ family }) => families.includes(family));
    if (ended >= 0) open = open.slice(0, ended);
    for (const scope of open) scope.followers.push(item);
    const opened = openScopes(item, item === items[0]);
    for (const scope of opened) joinRound(scope, scopes.filter(({ family }) => family === scope.family).at(-1));
    scopes.push(...opened);
    open.push(...opened);
  }
  return scopes;
}
