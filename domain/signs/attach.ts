/** Decides which price each phrase describes, from where it stands. */
import { carryOver } from './carry';
import type { Block } from './tables';
import {
  findKind,
  isAnchor,
  isCondition,
  isNote,
  isUnitLength,
  type Kind,
  ofKind,
  type Row,
  sameMeaning,
  saysCap,
  slotOf,
  SPAN_KINDS,
  type Token,
} from './tokens';

/** A price, or a なし, with all that describes it. */
export interface Entry {
  anchor: Token;
  /** From its own row, a heading just above, a merged cell or a column header. */
  said: Token[];
  /** Taken over from the entry before it, and so less certain. */
  carried: Token[];
  /** Those of `said` that come from a merged cell or a column header. */
  labels: Token[];
}

/** A row that comments on prices, after `position` of them. */
export interface Note {
  tokens: Token[];
  position: number;
}

interface Attached {
  entries: Entry[];
  notes: Note[];
}

interface Draft {
  anchor: Token;
  own: Token[];
  row: Row;
}

const fills = (tokens: readonly Token[], token: Token): boolean =>
  tokens.some((other) => slotOf(other) === slotOf(token));
const CAP_SPANS: Kind[] = ['hours', 'length', 'calendarDay'];

/** Whether a price that has `tokens` has no room for `token`. A cap has one span, of whichever kind. */
const isTaken = (tokens: readonly Token[], token: Token): boolean =>
  fills(tokens, token) ||
  (CAP_SPANS.includes(token.kind) && saysCap(tokens) && findKind(tokens, ...CAP_SPANS) !== undefined);

/** `inner` with whatever `outer` adds to it. */
const within = (outer: readonly Token[], inner: readonly Token[]): Token[] => [
  ...outer.filter((token) => !fills(inner, token) || inner.some((other) => sameMeaning(other, token))),
  ...inner,
];

/** How many of the phrases between two prices of one row belong to the first. */
function countTrailing(first: Draft, between: readonly Token[], next: Token, tail: readonly Token[]): number {
  const { anchor, own } = first;
  let count = 0;
  for (const [index, token] of between.entries()) {
    const later = between.slice(index + 1);
    const hasRoom = !fills(own, token) && !fills(between.slice(0, index), token);
    const isNextInLine = index === count;
    const trails =
      (token.cell === anchor.cell && token.cell !== next.cell && (hasRoom || token.bracketed)) ||
      (isCondition(token) && isNextInLine && (token.bracketed || token.prose || token.kind === 'repeats')) ||
      (hasRoom &&
        token.kind !== 'role' &&
        fills([...later, ...tail], token) &&
        !(saysCap(own) && isTaken(own, token) && !token.bracketed)) ||
      (hasRoom && isNextInLine && token.bracketed && !next.bracketed && (token.kind !== 'days' || saysCap(own))) ||
      (hasRoom &&
        index === 0 &&
        token.kind === 'length' &&
        anchor.value > 0 &&
        later.length > 0 &&
        !isTaken(own, token) &&
        (isUnitLength(token) || saysCap(own)));
    if (trails) count = index + 1;
  }
  return count;
}

function splitRow(row: Row): Draft[] {
  const gaps: Token[][] = [[]];
  for (const token of row.tokens) {
    if (isAnchor(token)) gaps.push([]);
    else gaps.at(-1)?.push(token);
  }
  const tail = gaps.at(-1) ?? [];
  const drafts: Draft[] = [];
  row.tokens.filter(isAnchor).forEach((anchor, index) => {
    const before = gaps[index] ?? [];
    const last = drafts.at(-1);
    const count = last ? countTrailing(last, before, anchor, tail) : 0;
    last?.own.push(...before.slice(0, count));
    drafts.push({ anchor, own: before.slice(count), row });
  });
  drafts.at(-1)?.own.push(...tail);
  return drafts;
}

/** Whether a row without a price finishes the price above it. `below` is what the next price has so far. */
function trailsAbove(tokens: readonly Token[], above: Draft, below: readonly Token[] | null): boolean {
  const own = [...above.row.labels, ...above.own];
  const added = tokens.filter((token) => !own.some((other) => sameMeaning(other, token)));
  if (added.length === 0 || added.some((token) => isTaken(own, token) && token.kind !== 'calendarDay')) return false;
  const completesCap = saysCap(own) && !findKind(own, ...SPAN_KINDS) && findKind(added, ...CAP_SPANS);
  if (added.some(({ kind, bracketed }) => (kind === 'days' || kind === 'group') && !bracketed)) return false;
  if (added.some(isCondition) && !completesCap) return false;
  if (findKind(added, 'over', 'after', 'first', 'backdated')) return false;
  if (findKind(added, 'role') && findKind(own, 'length')) return false;
  if (below === null || tokens.some(({ prose }) => prose) || added.some((token) => isTaken(below, token))) return true;
  const needsHours = findKind(own, 'daypart') && findKind(added, 'hours');
  const needsSpan =
    findKind(added, 'calendarDay') ?? added.find((token) => token.kind === 'length' && !isUnitLength(token));
  return saysCap(own) && !findKind(tokens, 'role') && Boolean(needsHours ?? needsSpan);
}

/** Whether a row without a price introduces what follows. A lone 平日のみ does so only where it cannot look back. */
function isHeading(tokens: readonly Token[], above: Draft | undefined): boolean {
  if (findKind(tokens, 'backdated') || ofKind(tokens, 'daypart').length > 1) return false;
  if (tokens.some(({ prose }) => prose)) return false;
  return !isNote(tokens) || !above || (above.own.some(isUnitLength) && !findKind(tokens, 'repeats'));
}

type Step = { draft: Draft } | { loose: Row; heads?: boolean } | Exclude<Block, Row>;

/** Walks upwards, so that a row is known to be left over before the price above it is considered. */
function settleLooseRows(steps: Step[]): void {
  let below: Token[] | null = null;
  for (let index = steps.length - 1; index >= 0; index--) {
    const step = steps[index] as Step;
    if ('columns' in step) below = step.columns[0]?.header ?? [];
    else if ('draft' in step) below = step.draft.own;
    else {
      const { tokens } = step.loose;
      let at = index - 1;
      while (at >= 0 && 'loose' in (steps[at] as Step)) at--;
      const previous = steps[at];
      const above = previous && 'draft' in previous ? previous.draft : undefined;
      if (above && trailsAbove(tokens, above, below)) {
        above.own.push(...tokens);
        steps.splice(index, 1);
      } else if (
        below &&
        isHeading(tokens, above) &&
        !(tokens.some(isCondition) && !saysCap(below) && below.some(isUnitLength))
      ) {
        step.heads = true;
        below = [...tokens, ...below];
      }
    }
  }
}

function flow(blocks: readonly Block[], outer: readonly Token[], start: Entry[], found: Attached): void {
  const steps = blocks.flatMap((block): Step[] => {
    if ('columns' in block) return [block];
    return block.tokens.some(isAnchor) ? splitRow(block).map((draft) => ({ draft })) : [{ loose: block }];
  });
  settleLooseRows(steps);
  const history = [...start];
  let headings: Token[] = [];
  for (const step of steps) {
    if ('columns' in step) {
      const labels = within(outer, headings);
      for (const { header, blocks: column } of step.columns) flow(column, within(labels, header), history, found);
      const last = found.entries.at(-1);
      const lasting = headings.filter(({ kind }) => !SPAN_KINDS.includes(kind));
      if (last && lasting.length > 0) history.push({ ...last, said: lasting, carried: [], labels: [] });
      headings = [];
    } else if ('loose' in step) {
      const { tokens, labels } = step.loose;
      if (step.heads) headings = within(headings, within(labels, tokens));
      else
        found.notes.push({
          tokens: within(ofKind(within(outer, labels), 'days'), tokens),
          position: found.entries.length,
        });
    } else {
      const { anchor, own, row } = step.draft;
      const labels = within(outer, row.labels);
      const said = within(within(outer, within(headings, row.labels)), own);
      const entry = { anchor, said, labels, carried: row.apart ? [] : carryOver(anchor, said, history) };
      found.entries.push(entry);
      // A price in brackets is an aside: what follows continues from the price before it.
      if (!anchor.bracketed && !row.apart) history.push(entry);
      headings = [];
    }
  }
}

export function attach(blocks: readonly Block[]): Attached {
  const found: Attached = { entries: [], notes: [] };
  flow(blocks, [], [], found);
  return found;
}
