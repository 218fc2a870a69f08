/** Headers over columns. A table is taken apart into one list of rows for each column. */
import { leftOf, rightOf } from '@/domain/text/layout';

import {
  findKind,
  isAnchor,
  isNote,
  isUnitLength,
  ofKind,
  type Row,
  sameMeaning,
  saysCap,
  slotOf,
  type Token,
} from './tokens';

interface Table {
  columns: { header: Token[]; blocks: Block[] }[];
}
export type Block = Row | Table;

interface Header {
  /** What stands over the row labels and holds for every column. */
  corner: Token[];
  cells: Token[][];
  centres: number[];
  /** 通常料金 beside 最大料金, whose rows need not have anything to do with one another. */
  panels: boolean;
}

/** A row's labels and its cell in each column. */
interface Cut {
  stub: Token[];
  cells: Token[][];
}

const isPriced = (tokens: readonly Token[]): boolean => tokens.some(isAnchor);
const isPlaced = (tokens: readonly Token[]): boolean => tokens.every(({ piece }) => piece.place);
const isOnePiece = (tokens: readonly Token[]): boolean => tokens.every(({ piece }) => piece === tokens[0]?.piece);

function centreOf(cell: readonly Token[], row: readonly Token[]): number {
  const places = cell.flatMap(({ piece }) => piece.place ?? []);
  const sharesPiece = row.some((token) => !cell.includes(token) && cell.some(({ piece }) => piece === token.piece));
  if (sharesPiece || places.length === 0) return cell.reduce((sum, { x }) => sum + x / cell.length, 0);
  return (Math.min(...places.map(leftOf)) + Math.max(...places.map(rightOf))) / 2;
}

const isOver = (x: number, near: Token, far: Token): boolean =>
  near.piece !== far.piece && Math.abs(x - near.x) < Math.abs(near.x - far.x) / 4;

function toHeader({ tokens }: Row, below: readonly Row[]): Header | null {
  if (isPriced(tokens) || isNote(tokens)) return null;
  const cells: Token[][] = [];
  for (const token of tokens) {
    const cell = cells.at(-1);
    const repeated = cell?.some((other) => slotOf(other) === slotOf(token) && other.bracketed === token.bracketed);
    const isOtherSpan =
      token.kind === 'length' && cell?.some(({ kind, piece }) => kind === 'hours' && piece !== token.piece);
    if (!cell || repeated || isOtherSpan || cell[0]?.cell !== token.cell) cells.push([token]);
    else cell.push(token);
  }
  const prices = Math.max(0, ...below.slice(0, 4).map((row) => row.tokens.filter(isAnchor).length));
  const hasCorner = cells.length > 2 && cells.length === prices + 1 && cells[0]?.[0]?.kind !== cells[1]?.[0]?.kind;
  const corner = hasCorner ? (cells.shift() ?? []) : [];
  const panels = new Set(cells.map((cell) => findKind(cell, 'role')?.value ?? 0)).size > 1;
  const isAlike = cells.every((cell) => cell.some(({ kind }) => findKind(cells[0] ?? [], kind)));
  const [only] = cells;
  const [rate, cap] = below[0]?.tokens.filter(isAnchor) ?? [];
  // Beside 最大料金, a header such as 料金 holds no phrase, but its column is there.
  if (cells.length === 1 && only && saysCap(only) && rate && cap && isOver(centreOf(only, tokens), cap, rate)) {
    return { corner, cells: [[], only], centres: [rate.x, cap.x], panels: true };
  }
  if (cells.length < 2 || (prices < 2 && !isAlike)) return null;
  return { corner, cells, centres: cells.map((cell) => centreOf(cell, tokens)), panels };
}

const spacingOf = ({ centres }: Header): number => ((centres.at(-1) ?? 0) - (centres[0] ?? 0)) / (centres.length - 1);

function cutByPlace(tokens: readonly Token[], header: Header): Cut {
  const { centres } = header;
  const edge = (centres[0] ?? 0) - spacingOf(header) / 2;
  const cut: Cut = { stub: [], cells: centres.map(() => []) };
  for (const token of tokens) {
    const { place } = token.piece;
    const isWide = !place || centres.filter((x) => x > leftOf(place) && x < rightOf(place)).length > 1;
    const distances = centres.map((x) => Math.abs(x - (isWide ? token.x : place.x)));
    if (token.x < edge && !isAnchor(token) && !(header.panels && isUnitLength(token))) cut.stub.push(token);
    else cut.cells[distances.indexOf(Math.min(...distances))]?.push(token);
  }
  return cut;
}

/** For cells that the reader joined: the row must be its labels and then one shape, once for each column. */
function cutByShape(tokens: readonly Token[], header: Header): Cut | null {
  const cells: Token[][] = [[]];
  for (const token of [...tokens].reverse()) {
    if (cells[0]?.some((other) => slotOf(other) === slotOf(token))) cells.unshift([]);
    cells[0]?.unshift(token);
  }
  const [first = [], second = []] = cells;
  const start = first.findIndex(
    (token) => second.some((other) => slotOf(other) === slotOf(token)) || (header.panels && token.kind === 'length'),
  );
  if (cells.length !== header.cells.length || start < 0) return null;
  if (isPriced(tokens) && !cells.every(isPriced)) return null;
  return { stub: first.splice(0, start), cells };
}

/** Null for a row that runs across the columns. */
function cutRow({ tokens }: Row, header: Header, below: readonly Row[]): Cut | null {
  if (!isPlaced(tokens)) return cutByShape(tokens, header);
  const cut = cutByPlace(tokens, header);
  const prices = tokens.filter(isAnchor).length;
  const filled = cut.cells.filter(({ length }) => length > 0);
  if (isOnePiece(tokens) && (filled.length > 1 || prices > 1)) return cutByShape(tokens, header);
  if (prices > 1) return cut.cells.filter(isPriced).length > 1 ? cut : (cutByShape(tokens, header) ?? cut);
  if (filled.length > 1) {
    const hasPriceBelow = (column: number): boolean =>
      below.slice(0, 3).some((row) => isPriced(cutByPlace(row.tokens, header).cells[column] ?? []));
    const standsAlone = (cell: Token[], column: number): boolean =>
      cell.length === 0 ||
      isPriced(cell) ||
      isNote(cell) ||
      cell.every(({ bracketed }) => bracketed) ||
      hasPriceBelow(column);
    return cut.cells.every(standsAlone) ? cut : null;
  }
  const [cell] = filled;
  if (!cell || (isOnePiece(tokens) && cut.stub.length > 0)) return null;
  const offset = Math.abs(centreOf(cell, tokens) - (header.centres[cut.cells.indexOf(cell)] ?? 0));
  return offset < spacingOf(header) * (header.panels ? 0.35 : 0.2) ? cut : null;
}

/** A price alone in its cell is described by the labels at the start of its row. */
function shareLabels({ stub, cells }: Cut): Cut {
  const [first = [], ...others] = cells;
  const isBare = others.some(isPriced) && others.every((cell) => cell.every(isAnchor));
  const shared = isBare ? ofKind(first, 'days', 'hours', 'daypart', 'group') : [];
  return { stub: [...stub, ...shared], cells: [first.filter((token) => !shared.includes(token)), ...others] };
}

/** Whether a row sets its own cells against one another, as 昼間 and 夜間 do under 平日 and 土日祝. */
function startsAnew({ cells: [left = [], right = []] }: Cut, seen: readonly Token[]): boolean {
  return ofKind(left, 'days', 'daypart', 'hours').some((token) => {
    const other = findKind(right, token.kind);
    if (!other || findKind(seen, token.kind)) return false;
    return token.kind === 'hours' ? token.to === other.value || other.to === token.value : !sameMeaning(token, other);
  });
}

/** The table under a header, the rows that run across it, and how many rows it took. */
function readTable(header: Header, below: readonly Row[]): { table: Table; across: Row[]; length: number } | null {
  const columns = header.cells.map((): Row[] => []);
  const across: Row[] = [];
  const seen: Token[] = [];
  let waiting: Row[] = [];
  let hasStub = false;
  let length = 0;
  let acrossLength = 0;
  for (const [index, row] of below.entries()) {
    const found = cutRow(row, header, below.slice(index + 1, index + 4));
    const isLone = found?.cells.filter((cell) => cell.length > 0).length === 1 && found.stub.length === 0;
    const cut: Cut | null =
      found && !(isLone && !header.panels && (hasStub || !isPriced(row.tokens))) ? shareLabels(found) : null;
    if (!cut) {
      if (isPriced(row.tokens) || isNote(row.tokens)) across.push(...waiting.splice(0), row);
      else waiting.push(row);
      continue;
    }
    if (isPriced(seen) && !header.panels && startsAnew(cut, seen)) break;
    hasStub ||= cut.stub.length + row.labels.length > 0;
    cut.cells.forEach((cell, column) => {
      if (cell.length === 0) return;
      columns[column]?.push(...waiting, { tokens: cell, labels: [...row.labels, ...cut.stub] });
      seen.push(...cell);
    });
    waiting = [];
    length = index + 1;
    acrossLength = across.length;
  }
  if (columns.filter((rows) => rows.some(({ tokens }) => isPriced(tokens))).length < 2) return null;
  const table = {
    columns: columns.map((rows, at) => ({
      header: [...header.corner, ...(header.cells[at] ?? [])],
      blocks: findTables(rows),
    })),
  };
  return { table, across: across.slice(0, acrossLength), length };
}

/** The rows with every table, and every table within a column, taken apart. */
export function findTables(rows: readonly Row[]): Block[] {
  const blocks: Block[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] as Row;
    const header = toHeader(row, rows.slice(index + 1, index + 5));
    const found = header && readTable(header, rows.slice(index + 1));
    blocks.push(...(found ? [found.table, ...found.across] : [row]));
    index += found?.length ?? 0;
  }
  return blocks;
}
