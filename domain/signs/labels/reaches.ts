/** Whether a day, a time or a case holds for a later price than the one that it stands by. */
import { DAY_MINUTES } from '@/utils/jst';

import { decide, table, when } from '../rules';
import { COST, type Reading } from '../weighing/reading';
import { all, holdsEverywhere, type Kind, meaningOf, PAUSE, saysCap, type Token, writtenAs } from '../words/tokens';
import {
  inherit,
  isCalledCap,
  isFree,
  isMeasured,
  isPlainlyRate,
  type Item,
  type Label,
  labelOf,
  lengthOf,
  quoteItem,
  tokensOf,
  wordsOf,
} from './items';
import { columnOf, findScopes, overlap, type Scope, tokensIn } from './scopes';

interface Reach {
  scope: Scope;
  item: Item;
}

/** `likely` and `unlikely` yield to the tariff's own sense, and `open` is a tie. */
type Verdict = 'yes' | 'likely' | 'open' | 'unlikely' | 'no';

/** A cap this short could well be for one band of hours alone. */
const SHORT_CAP = 6 * 60;

const isHeading = ({ labels }: Scope): boolean => labels.some(({ source }) => source === 'heading');
const bracketOf = (scope: Scope): string | undefined => tokensIn(scope)[0]?.bracket?.shape;
const holdsAlone = (scope: Scope): boolean => all(tokensIn(scope), 'days').some(({ sense }) => sense !== 'plain');
const laterInRound = (scope: Scope): Scope[] => scope.round.slice(scope.round.indexOf(scope) + 1);
/** The labels that stand before it, as 最大 does in 「24時間最大 平日900円」. */
const outerLabels = (scope: Scope): Token[] =>
  tokensOf(scope.head).filter(({ order }) => order < (tokensIn(scope)[0]?.order ?? 0));

const isCell = ({ anchor }: Item): boolean => anchor.cell > 0;
const sharesRow = ({ scope, item }: Reach): boolean => scope.head.row === item.row;
const sharesSentence = ({ scope, item }: Reach): boolean =>
  sharesRow({ scope, item }) &&
  (isCell(item) ||
    scope.followers.slice(0, scope.followers.indexOf(item) + 1).every(({ pause }) => pause < PAUSE.stop));

const hasOwnRow = ({ scope, item }: Reach): boolean =>
  scope.round.every((other) => other === scope || other.head.row !== item.row);

const isRung = (item: Item): boolean =>
  isPlainlyRate(item) || (!isCalledCap(item) && labelOf(item, 'length', 'until', 'over', 'stage') !== undefined);

/** Whether one of the other scopes has as many followers of this sort, so that the two run parallel. */
function runsParallel({ scope, item }: Reach, others: readonly Scope[]): boolean {
  const alike = ({ followers }: Scope): Item[] => followers.filter((other) => isRung(other) === isRung(item));
  return others.some((other) => other !== scope && alike(other).length > alike(scope).indexOf(item));
}

export const REACHES = table<Reach, Verdict>([
  {
    name: 'a label that holds everywhere, or a purchase, has nothing to pass on',
    example: '全日 30分 200円;24時間最大 900円',
    apply: ({ scope }) => when(tokensIn(scope).slice(-1).some(holdsEverywhere) || scope.family === 'purchase', 'no'),
  },
  {
    name: 'hours do not reach a price that has a long span of its own, unless that is short and stands among them',
    example: '8:00~20:00 30分 200円;20:00~8:00 60分 100円;24時間最大 900円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (scope.family !== 'time' || isPlainlyRate(item) || !isMeasured(item) || labelOf(item, 'stage', 'over'))
        return undefined;
      const isBetween = laterInRound(scope).some(({ head }) => isPlainlyRate(head));
      const isClose =
        item.pause < PAUSE.comma || (lengthOf(item) <= SHORT_CAP && (item.anchor.bracket || hasOwnRow(reach)));
      const isBeside = sharesSentence(reach) && isClose && isPlainlyRate(scope.head);
      return (isBetween || isBeside) && lengthOf(item) < DAY_MINUTES ? 'open' : 'no';
    },
  },
  {
    name: "a cap's hours are its own",
    example: '夜間最大 20:00~8:00 300円;30分 200円',
    apply: ({ scope, item }) => when(scope.family === 'time' && isCalledCap(scope.head) && isPlainlyRate(item), 'no'),
  },
  {
    name: 'a heading over a table holds for all of it',
    example: '平日;昼間 8:00~20:00|夜間 20:00~8:00;30分 200円|60分 100円',
    apply: ({ scope, item }) => when(item.row.column !== columnOf(scope), 'likely'),
  },
  {
    name: 'a label that is said again for each price ends with its row',
    example: '平日 30分 200円;土日祝 8:00~20:00 30分 300円;土日祝 20:00~8:00 60分 100円;24時間最大 900円',
    apply: (reach) => {
      const { scope } = reach;
      if (!scope.restated || sharesRow(reach) || scope.family === 'time') return undefined;
      const [next] = laterInRound(scope);
      const isParallel = runsParallel(
        reach,
        scope.round.filter((other) => !overlap(other, scope)),
      );
      return isParallel ? 'likely' : when(!next || overlap(scope, next), 'unlikely');
    },
  },
  {
    name: 'up to the next label of the round',
    example: '平日 30分 200円;24時間最大 900円;土日祝 30分 300円',
    apply: ({ scope }) => when(laterInRound(scope).length > 0, 'yes'),
  },
  {
    name: 'the last of a round runs parallel to the others',
    example: '平日 30分 200円;24時間最大 900円;土日祝 30分 300円;24時間最大 1,200円',
    apply: (reach) => when(runsParallel(reach, reach.scope.round), 'yes'),
  },
  {
    name: 'what comes 以降 carries on the price before',
    example: '平日 30分 200円;土日祝 最初の1時間 300円;以降 30分 100円',
    apply: (reach) => {
      const { scope, item } = reach;
      const isVisitorsFreeTime = scope.family === 'visitor' && isFree(scope.head) && !sharesRow(reach);
      const carriesOn = labelOf(item, 'stage', 'over', 'until') && !isCalledCap(item) && !isFree(item);
      return when(carriesOn, isVisitorsFreeTime ? 'open' : 'likely');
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
    name: 'a label inside a cap or a bracket, or one that holds alone, ends with its price',
    example: '30分 200円;24時間最大 平日900円 土日祝1,200円;夜間最大 20:00~8:00 300円',
    apply: ({ scope }) =>
      when(
        !isHeading(scope) && (saysCap(outerLabels(scope)) || holdsAlone(scope) || bracketOf(scope) === 'round'),
        'unlikely',
      ),
  },
  {
    name: 'the days of a daytime cap are not those of the night cap after it',
    example: '30分 200円;平日昼(8-18時)最大1,200円・夜(18-8時)最大400円',
    apply: ({ scope, item }) => {
      const daypart = labelOf(scope.head, 'daypart');
      const isDayThenNight = daypart?.part === 'day' && !daypart.spaced && labelOf(item, 'daypart')?.part === 'night';
      return when(
        scope.family === 'days' && !isHeading(scope) && !bracketOf(scope) && isCalledCap(scope.head) && isDayThenNight,
        'unlikely',
      );
    },
  },
  {
    name: 'a heading holds for its first row, and for the rates after it',
    example: '【平日】;30分 200円;【土日祝】;8:00~20:00 30分 300円;20:00~8:00 60分 100円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (!isHeading(scope) || !(sharesRow(reach) || isPlainlyRate(item))) return undefined;
      return sharesRow(reach) || scope.round.length === 1 || isPlainlyRate(scope.head) ? 'yes' : 'unlikely';
    },
  },
  {
    name: 'a new section ends the headings of the one before',
    example: '通常料金;平日;30分 200円;土日祝;30分 300円;最大料金;24時間 900円',
    apply: ({ scope, item }) => {
      const [first, second] = scope.round;
      const isInSection = first && second && outerLabels(first).some(({ kind }) => kind === 'role');
      return when(
        isHeading(scope) && isInSection && item.labels.some(({ source }) => source === 'heading'),
        'unlikely',
      );
    },
  },
  {
    name: 'a cap at the end of a heading may be for every day',
    example: '【平日】;30分 200円;【土日祝】;30分 300円;24時間最大 900円',
    apply: ({ scope }) => {
      const isUnmarked = scope.family === 'days' && (isCalledCap(scope.head) ? !bracketOf(scope) : !scope.opensSign);
      return when(isHeading(scope), scope.round.length > 1 || isUnmarked || holdsAlone(scope) ? 'open' : 'likely');
    },
  },
  {
    name: 'a label that is set against none holds for its sentence',
    example: '普通車 30分 200円、24時間最大 900円',
    apply: (reach) => {
      const { scope } = reach;
      return when(
        sharesSentence(reach) && scope.round.length === 1,
        isCalledCap(scope.head) && scope.family === 'days' ? 'open' : 'likely',
      );
    },
  },
  {
    name: 'the last label of a round holds for a sentence of its own',
    example: '平日 30分 200円;土日祝 30分 300円、24時間最大 900円',
    apply: (reach) => {
      const { scope, item } = reach;
      if (!sharesSentence(reach)) return undefined;
      const isRunOn = item.pause < PAUSE.comma;
      if (hasOwnRow(reach))
        return scope.family === 'days' && isCalledCap(item) && isRunOn && !wordsOf(item)[0]?.spaced ? 'open' : 'likely';
      return item.anchor.bracket || isRunOn ? 'open' : 'unlikely';
    },
  },
  {
    name: 'a new row starts afresh',
    example: '平日 30分 200円;土日祝 30分 300円;24時間最大 900円',
    apply: () => 'unlikely',
  },
]);

function holds(reach: Reach, reading: Reading): boolean {
  const verdict = decide(REACHES, reach);
  if (verdict === 'yes' || verdict === 'no') return verdict === 'yes';
  const { scope, item } = reach;
  const words = writtenAs(tokensIn(scope));
  const prompt = {
    id: `reach-${tokensIn(scope)[0]?.order}-${item.anchor.order}${item.row.column}`,
    about: [...tokensIn(scope), item.anchor],
    text: (): string => `「${quoteItem(item)}」は、「${words}」だけの料金ですか？`,
  };
  return reading.weigh(prompt, [
    { id: 'no', label: `「${words}」に限らない`, value: false, cost: verdict === 'likely' ? COST.unlikely : 0 },
    { id: 'yes', label: `「${words}」だけ`, value: true, cost: verdict === 'unlikely' ? COST.unlikely : 0 },
  ]);
}

/** Labels that each close a like run of prices hold for their whole run, as in 「30分200円 最大900円（平日）」 twice over. */
function spreadBackwards(items: readonly Item[], kinds: Kind[]): void {
  const runs: Item[][] = [[]];
  for (const item of items) {
    runs.at(-1)?.push(item);
    if (labelOf(item, ...kinds)) runs.push([]);
  }
  const closing = (run: Item[]): Label[] =>
    run.at(-1)?.labels.filter(({ token, source }) => source === 'trailing' && kinds.includes(token.kind)) ?? [];
  const closed = runs.filter((run) => closing(run).length > 0);
  const shapes = new Set(closed.map((run) => run.map(isRung).join()));
  const meanings = new Set(
    closed.map((run) =>
      closing(run)
        .map(({ token }) => meaningOf(token))
        .join(),
    ),
  );
  if (closed.length < 2 || shapes.size > 1 || meanings.size < closed.length) return;
  for (const run of closed) for (const item of run.slice(0, -1)) inherit(item, closing(run));
}

/** Gives each price the labels of the scopes that reach it. */
export function spreadScopes(items: readonly Item[], reading: Reading): void {
  const reaches = findScopes(items).flatMap((scope) => scope.followers.map((item) => ({ scope, item })));
  for (const { scope, item } of reaches.filter((reach) => holds(reach, reading))) inherit(item, scope.labels);
  spreadBackwards(items, ['days']);
  spreadBackwards(items, ['hours', 'daypart']);
}
