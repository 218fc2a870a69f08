/** Merged cells: a label to the left that stands for several rows, at their top or half way down them. */
import { leftOf, rightOf } from '@/domain/text/layout';
import type { Place } from '@/domain/text/tilt';

import { isAnchor, type Token } from '../words/tokens';
import { leftEdge, placesOf, rightEdge, type Row, TOUCH } from './rows';

const DEEPEST = 3;
/** How far a label may sit from the middle of its rows, in row spacings. */
const OFF_CENTRE = 0.35;

const heightOf = (tokens: readonly Token[]): number =>
  placesOf(tokens).reduce((sum, { y }, _, { length }) => sum + y / length, 0);

/** A row cut at the edge of the gutter. */
interface Split {
  row: Row;
  label: Token[];
  body: Token[];
}

/** Null if a price or a sentence starts in the gutter. */
function splitAt(row: Row, edge: number): Split | null {
  const label = row.tokens.filter(({ piece }) => !piece.place || leftOf(piece.place) < edge);
  return label.some((token) => isAnchor(token) || token.prose)
    ? null
    : { row, label, body: row.tokens.filter((token) => !label.includes(token)) };
}

const firstPlace = ({ tokens }: Row): Place | undefined => tokens[0]?.piece.place;

/** The rows around `index` that leave a gutter as wide as its first piece. */
function runAround(rows: readonly Row[], index: number): Split[] {
  const place = firstPlace(rows[index] as Row);
  const edge = place ? rightOf(place) - TOUCH : 0;
  const walk = (from: number, step: number): Split[] => {
    const found: Split[] = [];
    for (let row = rows[from]; row; row = rows[(from += step)]) {
      const split = splitAt(row, edge);
      // The rows of one merged cell do not reach into those of the next.
      if (!split || row.labels.at(-1) !== rows[index]?.labels.at(-1)) break;
      found.push(split);
    }
    return found;
  };
  const below = place ? walk(index, 1) : [];
  const above = below.length > 0 ? walk(index - 1, -1) : [];
  // A label that reaches into the rows' own column is a heading or a footnote, and ends the run.
  const bodyLeft = leftEdge([...above, ...below].flatMap(({ body }) => (body.some(isAnchor) ? body : [])));
  const upToHeading = (splits: Split[]): Split[] => {
    const end = splits.findIndex(({ label }) => rightEdge(label) > bodyLeft + TOUCH);
    return end < 0 ? splits : splits.slice(0, end);
  };
  return [...upToHeading(above).reverse(), ...upToHeading(below)];
}

/** For each label its rows, if the labels sit half way down groups that follow one another from `start`. */
function centredGroups(labels: readonly Split[], bodies: readonly Split[], start: number): Split[][] | null {
  const heights = bodies.map(({ body }) => heightOf(body));
  const spacing = ((heights.at(-1) ?? 0) - (heights[0] ?? 0)) / (heights.length - 1);
  const groups: Split[][] = [];
  for (const { label } of labels) {
    const bottom = 2 * heightOf(label) - (heights[start] ?? Infinity);
    const misses = heights.map((y, index) => (index < start ? Infinity : Math.abs(y - bottom) / 2));
    const end = misses.indexOf(Math.min(...misses));
    if (!((misses[end] ?? Infinity) < OFF_CENTRE * spacing)) return null;
    groups.push(bodies.slice(start, end + 1));
    start = end + 1;
  }
  return groups;
}

const piecesIn = (tokens: readonly Token[]): number => new Set(tokens.map(({ piece }) => piece)).size;
/** One piece of writing under a row of several prices or, at the foot of the table, of several cells. */
const runsAcross = (split: Split, head: Split, isPastLastLabel: boolean): boolean =>
  piecesIn(split.body) === 1 && piecesIn(isPastLastLabel ? head.body : head.body.filter(isAnchor)) > 1;

/** For each label the rows from its own down to the next label, as far as they line up with its own. */
function topGroups(run: readonly Split[]): Split[][] {
  const groups: Split[][] = [];
  const lastLabelled = run.filter(({ label }) => label.length > 0).at(-1);
  for (const split of run) {
    const group = groups.at(-1);
    const x = split.body[0]?.piece.place?.x ?? 0;
    if (split.label.length > 0) groups.push([split]);
    else if (
      group?.[0] &&
      split.body.some(isAnchor) &&
      !runsAcross(split, group[0], group[0] === lastLabelled) &&
      x > leftEdge(group[0].body) &&
      x < rightEdge(group[0].body)
    )
      group.push(split);
  }
  return groups;
}

function groupsOf(run: readonly Split[]): Split[][] | null {
  const labels = run.filter(({ label }) => label.length > 0);
  const bodies = run.filter(({ body }) => body.length > 0);
  if (labels.length === 0 || bodies.length <= labels.length) return null;
  const priced = (groups: Split[][] | null): number =>
    groups?.flat().filter(({ body }) => body.some(isAnchor)).length ?? 0;
  const above = run.indexOf(labels[0] as Split);
  const [centred = null] = Array.from({ length: above + 1 }, (_, start) => centredGroups(labels, bodies, start)).sort(
    (a, b) => priced(b) - priced(a),
  );
  if (labels.some(({ body }) => body.length === 0)) return above > 0 || labels[0]?.body.length ? centred : null;
  const top = topGroups(run);
  const isEven = top.every(({ length }) => length === top[0]?.length);
  return priced(centred) > priced(top) || (priced(centred) === priced(top) && !isEven) ? centred : top;
}

function liftOnce(rows: readonly Row[]): Row[] {
  const lifted = new Map<Row, Row>();
  const seen = new Set<Row>();
  const fromLeft = rows.map((row, index) => ({ row, index, x: firstPlace(row)?.x ?? 0 })).sort((a, b) => a.x - b.x);
  fromLeft.forEach(({ row, index }) => {
    if (seen.has(row) || lifted.has(row)) return;
    const run = runAround(rows, index).filter((split) => !lifted.has(split.row));
    for (const split of run) if (split.label.length > 0) seen.add(split.row);
    const labels = run.filter(({ label }) => label.length > 0);
    const groups = groupsOf(run);
    if (!groups?.some(({ length }) => length > 1)) return;
    for (const split of labels) lifted.set(split.row, { ...split.row, tokens: [] });
    groups.forEach((group, at) => {
      for (const { row: member, body } of group) {
        lifted.set(member, { ...member, tokens: body, labels: [...member.labels, ...(labels[at]?.label ?? [])] });
      }
    });
  });
  return rows.map((row) => lifted.get(row) ?? row).filter(({ tokens }) => tokens.length > 0);
}

/** Gives each row the labels of the merged cells beside it, outermost first. */
export function liftSideLabels(rows: readonly Row[]): Row[] {
  let result = [...rows];
  for (let depth = 0; depth < DEEPEST; depth++) result = liftOnce(result);
  return result.map((row, index) => {
    const neighbours = [result[index - 1], result[index + 1]];
    const left = leftEdge(row.tokens);
    const apart =
      Number.isFinite(left) &&
      neighbours.every((other) => other?.tokens.some(isAnchor) && left > rightEdge(other.tokens));
    return { ...row, apart };
  });
}
