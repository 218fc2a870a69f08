/** How far a day, a time or a case reaches beyond the price that it stands by. */
import { lastsAllDay } from '@/domain/fees/periods';

import { decide, type Rule, when } from '../rules';
import { COST, type Reading } from '../weighing/reading';
import { all, is, meaningOf, PAUSE, type Token } from '../words/tokens';
import { EVERY_DAY } from '../words/week';
import { isCalledCap, isFree, isMeasured, isPlainlyRate, type Item, type Label, labelOf, quoteItem } from './items';

/** The labels of one family that lead a price, and the later prices that have none of that family. */
interface Scope {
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

interface Reach {
  scope: Scope;
  item: Item;
}

/** `likely` and `unlikely` yield to the tariff's own sense, and `open` is a tie. */
type Verdict = 'yes' | 'likely' | 'open' | 'unlikely' | 'no';

function familyOf(token: Token): string | undefined {
  if (is(token, 'hours', 'daypart')) return 'time';
  return is(token, 'case') ? token.facet : when(token.kind === 'days', 'days');
}

const tokensIn = ({ labels }: Scope): Token[] => labels.map(({ token }) => token);

function overlap(a: Scope, b: Scope): boolean {
  const daysOf = (scope: Scope): number => all(tokensIn(scope), 'days').at(-1)?.days ?? 0;
  const isAllDay = all([...tokensIn(a), ...tokensIn(b)], 'hours').some(lastsAllDay);
  const keys = tokensIn(a).map(meaningOf);
  return (daysOf(a) & daysOf(b)) !== 0 || isAllDay || tokensIn(b).some((token) => keys.includes(meaningOf(token)));
}

function openScopes(item: Item, scopes: Scope[], opensSign: boolean): Scope[] {
  const opened: Scope[] = [];
  for (const label of item.labels) {
    const family = familyOf(label.token);
    if (!family || (label.source !== 'heading' && label.source !== 'leading')) continue;
    const scope = opened.find((one) => one.family === family);
    if (scope) scope.labels.push(label);
    else opened.push({ family, labels: [label], head: item, followers: [], round: [], restated: false, opensSign });
  }
  for (const scope of opened) {
    const last = scopes.filter(({ family }) => family === scope.family).at(-1);
    const isNewRound =
      last?.labels[0]?.column !== scope.labels[0]?.column || last?.round.some((other) => overlap(other, scope));
    if (last && tokensIn(last).map(meaningOf).join() === tokensIn(scope).map(meaningOf).join())
      last.restated = scope.restated = true;
    scope.round = last && (scope.restated || !isNewRound) ? last.round : [];
    scope.round.push(scope);
  }
  return opened;
}

/** As in an outline, a label ends the scope of the last one of its family, and of those that were opened inside it. */
function findScopes(items: readonly Item[]): Scope[] {
  const scopes: Scope[] = [];
  let open: Scope[] = [];
  for (const item of items) {
    if (item.row.apart) continue;
    const families = item.labels.map(({ token }) => familyOf(token));
    open = open.filter(({ labels }) => item.row.column.startsWith(labels[0]?.column ?? ''));
    const ended = open.findIndex(({ family }) => families.includes(family));
    if (ended >= 0) open = open.slice(0, ended);
    for (const scope of open) scope.followers.push(item);
    const opened = openScopes(item, scopes, item === items[0]);
    scopes.push(...opened);
    open.push(...opened);
  }
  return scopes;
}

const isHeading = ({ labels }: Scope): boolean => labels.some(({ source }) => source === 'heading');
const isLast = (scope: Scope): boolean => scope.round.at(-1) === scope;
const sharesRow = ({ scope, item }: Reach): boolean => scope.head.row === item.row;
const sharesSentence = (reach: Reach): boolean =>
  sharesRow(reach) &&
  reach.scope.followers
    .slice(0, reach.scope.followers.indexOf(reach.item) + 1)
    .every(({ pause }) => pause < PAUSE.stop || isCell(reach.item));
const isCell = ({ anchor }: Item): boolean => anchor.cell > 0;
const sortOf = (item: Item): boolean =>
  isPlainlyRate(item) || !(isCalledCap(item) || !labelOf(item, 'length', 'until', 'over', 'stage'));

/** Whether an earlier scope of the round has as many followers of this sort, so that the two run parallel. */
function hasParallel({ scope, item }: Reach): boolean {
  const alike = (items: readonly Item[]): Item[] => items.filter((other) => sortOf(other) === sortOf(item));
  const nth = alike(scope.followers).indexOf(item);
  return scope.round.some((other) => other !== scope && alike(other.followers).length > nth);
}

/** Whether the label came after 最大, as in 「24時間最大 平日900円」, and so is that cap's alone. */
const isInsideCap = ({ head, labels }: Scope): boolean =>
  head.labels.some(
    ({ token }) => is(token, 'role') && token.role === 'cap' && token.order < (labels[0]?.token.order ?? 0),
  );

export const REACHES: Rule<Reach, Verdict>[] = [
  {
    name: 'a label that holds everywhere, or a purchase, has nothing to pass on',
    example: '全日 30分 200円;24時間最大 900円',
    apply: ({ scope }) => {
      const token = tokensIn(scope).at(-1);
      const isEverywhere = is(token, 'days') ? token.days === EVERY_DAY : is(token, 'hours') && lastsAllDay(token);
      return when(isEverywhere || scope.family === 'purchase', 'no');
    },
  },
  {
    name: 'hours do not reach a price that has a long span of its own',
    example: '8:00~20:00 30分 200円;20:00~8:00 60分 100円;24時間最大 900円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (scope.family !== 'time' || isPlainlyRate(item) || !isMeasured(item) || labelOf(item, 'stage', 'over'))
        return undefined;
      const isShort = (labelOf(item, 'length', 'until')?.minutes ?? Infinity) < 1440;
      return isShort &&
        (sharesSentence(reach) || isHeading(scope)) &&
        scope.round.slice(scope.round.indexOf(scope) + 1).some(({ head }) => isPlainlyRate(head))
        ? 'open'
        : 'no';
    },
  },
  {
    name: "a cap's hours are its own",
    example: '夜間最大 20:00~8:00 300円;30分 200円',
    apply: ({ scope, item }) => when(scope.family === 'time' && isCalledCap(scope.head) && isPlainlyRate(item), 'no'),
  },
  {
    name: 'a heading over a table holds for all of it',
    example: '平日;昼間|夜間;30分 200円|60分 100円',
    apply: ({ scope, item }) => when(item.row.column !== scope.labels[0]?.column, 'likely'),
  },
  {
    name: 'a label that is said again for each price ends with its row',
    example: '平日 30分 200円;土日祝 8:00~20:00 30分 300円;土日祝 20:00~8:00 60分 100円;24時間最大 900円',
    apply: (reach) => {
      const { scope } = reach;
      if (!scope.restated || sharesRow(reach) || scope.family === 'time') return undefined;
      const isParallel =
        scope.round.some((other) => !overlap(other, scope) && other.followers.length > 0) && hasParallel(reach);
      return isParallel
        ? 'likely'
        : when(isLast(scope) || overlap(scope, scope.round[scope.round.indexOf(scope) + 1] as Scope), 'unlikely');
    },
  },
  {
    name: 'up to the next label of the round',
    example: '平日 30分 200円;24時間最大 900円;土日祝 30分 300円',
    apply: ({ scope }) => when(!isLast(scope), 'yes'),
  },
  {
    name: 'the last of a round runs parallel to the others',
    example: '平日 30分 200円;24時間最大 900円;土日祝 30分 300円;24時間最大 1,200円',
    apply: (reach) => when(hasParallel(reach), 'yes'),
  },
  {
    name: 'what comes 以降 carries on the price before',
    example: '平日 30分 200円;土日祝 最初の1時間 300円;以降 30分 100円',
    apply: ({ scope, item }) => {
      const isVisitorsFreeTime = scope.family === 'visitor' && isFree(scope.head) && !sharesRow({ scope, item });
      return when(
        labelOf(item, 'stage', 'over', 'until') && !isCalledCap(item) && !isFree(item),
        isVisitorsFreeTime ? 'open' : 'likely',
      );
    },
  },
  {
    name: 'a second day under the same hours, or a cap with no hours of its own',
    example: '20:00~8:00 60分 100円;8:00~20:00 30分 200円 最大 900円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (scope.family !== 'time') return undefined;
      const isSibling = labelOf(item, 'days', 'case') && labelOf(scope.head, 'days', 'case');
      const isClose = sharesSentence(reach) && (item.pause < PAUSE.comma || item.anchor.bracket || isCell(item));
      return when(isSibling || (isCalledCap(item) && (isClose || isHeading(scope))), 'likely');
    },
  },
  {
    name: 'a label inside a cap, or one that holds alone, ends with its price',
    example: '30分 200円;24時間最大 平日900円 土日祝1,200円;夜間最大 20:00~8:00 300円',
    apply: ({ scope }) => {
      const isOnly = all(tokensIn(scope), 'days').some(({ sense }) => sense !== 'plain');
      return when(
        !isHeading(scope) && (isInsideCap(scope) || isOnly || scope.labels[0]?.token.bracket?.shape === 'round'),
        'unlikely',
      );
    },
  },
  {
    name: 'the days of a daytime cap are not those of the night cap after it',
    example: '30分 200円;平日昼(8-18時)最大1,200円・夜(18-8時)最大400円',
    apply: ({ scope, item }) => {
      const isDayThenNight =
        labelOf(scope.head, 'daypart')?.part === 'day' && labelOf(item, 'daypart')?.part === 'night';
      const isGlued = !labelOf(scope.head, 'daypart')?.spaced && !scope.labels[0]?.token.bracket;
      return when(
        scope.family === 'days' && !isHeading(scope) && isCalledCap(scope.head) && isDayThenNight && isGlued,
        'unlikely',
      );
    },
  },
  {
    name: 'a heading holds until something ends it',
    example: '【平日】;30分 200円;【土日祝】;30分 300円;24時間最大 900円',
    apply: ({ scope, item }) => {
      if (!isHeading(scope)) return undefined;
      if (item.row === scope.head.row) return 'yes';
      if (isPlainlyRate(item)) return scope.round.length > 1 && !isPlainlyRate(scope.head) ? 'unlikely' : 'yes';
      const isNewSection =
        item.labels.some(({ source }) => source === 'heading') && scope.round.length > 1 && isUnderRole(scope.round[0]);
      if (isNewSection) return 'unlikely';
      const isUnmarked =
        scope.family === 'days' && (isCalledCap(scope.head) ? !scope.labels[0]?.token.bracket : !scope.opensSign);
      return scope.round.length > 1 || isUnmarked || all(tokensIn(scope), 'days').some(({ sense }) => sense !== 'plain')
        ? 'open'
        : 'likely';
    },
  },
  {
    name: 'a row of its own holds together',
    example: '平日 30分 200円;土日祝 30分 300円 24時間最大 900円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (!sharesSentence(reach)) return undefined;
      const hasOwnRow = scope.round.every((other) => other === scope || other.head.row !== item.row);
      if (scope.round.length === 1) return isCalledCap(scope.head) && scope.family === 'days' ? 'open' : 'likely';
      if (hasOwnRow)
        return scope.family === 'days' && isCalledCap(item) && item.pause < PAUSE.comma ? 'open' : 'likely';
      return item.anchor.bracket || item.pause < PAUSE.comma ? 'open' : 'unlikely';
    },
  },
  {
    name: 'a new row starts afresh',
    example: '平日 30分 200円;土日祝 30分 300円;24時間最大 900円',
    apply: () => 'unlikely',
  },
];

/** Whether a 通常料金 or a 最大料金 stands over the scope. */
const isUnderRole = (scope: Scope | undefined): boolean =>
  scope?.head.labels.some(({ token }) => token.kind === 'role' && token.order < (scope.labels[0]?.token.order ?? 0)) ??
  false;

function holds(reach: Reach, verdict: Verdict, reading: Reading): boolean {
  if (verdict === 'yes' || verdict === 'no') return verdict === 'yes';
  const { scope, item } = reach;
  const words = tokensIn(scope)
    .map(({ written }) => written)
    .join(' ');
  const id = `reach-${scope.labels[0]?.token.order}-${item.anchor.order}${item.row.column}`;
  return reading.weigh(
    {
      id,
      about: [...tokensIn(scope), item.anchor],
      text: () => `「${quoteItem(item)}」は、「${words}」だけの料金ですか？`,
    },
    [
      { id: 'no', label: `「${words}」に限らない`, value: false, cost: verdict === 'likely' ? COST.unlikely : 0 },
      { id: 'yes', label: `「${words}」だけ`, value: true, cost: verdict === 'unlikely' ? COST.unlikely : 0 },
    ],
  );
}

/** Gives each price the labels of the scopes that reach it. */
export function spreadScopes(items: readonly Item[], reading: Reading): void {
  const reached = findScopes(items).flatMap((scope) =>
    scope.followers
      .map((item) => ({ scope, item }))
      .filter((reach) => holds(reach, decide(REACHES, reach) ?? 'no', reading)),
  );
  for (const { scope, item } of reached)
    item.labels.unshift(...scope.labels.map((label) => ({ ...label, source: 'inherited' as const })));
}
