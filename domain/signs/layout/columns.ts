/** Column headers, and a row cut into the cells under them. */
import { leftOf, rightOf } from '@/domain/text/layout';

import { all, find, hasAnchor, is, isAnchor, isProviso, saysCap, slotOf, type Token } from '../words/tokens';
import { leftEdge, placesOf, rightEdge, type Row, TOUCH } from './rows';

export interface Header {
  /** What stands over the row labels and holds for every column. */
  corner: Token[];
  cells: Token[][];
  centres: number[];
  /** 通常料金 beside 最大料金, whose rows need not have anything to do with one another. */
  panels: boolean;
}

/** A row's labels, and its cell in each column. */
export interface Cut {
  stub: Token[];
  cells: Token[][];
}

/** How far a lone cell may sit from its column's middle, in column spacings. */
const OFF_CENTRE = { panels: 0.35, table: 0.2 };
const LONGEST_UNIT = 120;

const isOnePiece = (tokens: readonly Token[]): boolean => tokens.every(({ piece }) => piece === tokens[0]?.piece);
/** Whether the writing runs on with no gap, as a line does that the reader cut in two. */
const isUnbroken = (tokens: readonly Token[]): boolean =>
  placesOf(tokens).every((place, at, places) => {
    const before = places[at - 1];
    return !before || before === place || leftOf(place) - rightOf(before) < TOUCH;
  });
const countPrices = (tokens: readonly Token[]): number => tokens.filter(isAnchor).length;
const sharesSlot = (tokens: readonly Token[], token: Token): boolean =>
  tokens.some((other) => slotOf(other) === slotOf(token));

function centreOf(cell: readonly Token[], row: readonly Token[]): number {
  const sharesPiece = row.some((token) => !cell.includes(token) && cell.some(({ piece }) => piece === token.piece));
  if (sharesPiece || placesOf(cell).length === 0) return cell.reduce((sum, { x }) => sum + x / cell.length, 0);
  return (leftEdge(cell) + rightEdge(cell)) / 2;
}

function headerCells(tokens: readonly Token[]): Token[][] {
  const cells: Token[][] = [];
  for (const token of tokens) {
    const cell = cells.at(-1) ?? [];
    const isRepeated =
      token.kind !== 'unknown' &&
      sharesSlot(
        cell.filter(({ bracket }) => Boolean(bracket) === Boolean(token.bracket)),
        token,
      );
    const isOtherSpan = token.kind === 'length' && all(cell, 'hours').some(({ piece }) => piece !== token.piece);
    if (isRepeated || isOtherSpan || cell[0]?.cell !== token.cell) cells.push([token]);
    else cell.push(token);
  }
  return cells;
}

/** Beside 最大料金, a header such as 料金 holds no phrase, but its column is there. */
function loneCapHeader(cell: Token[], below: Row | undefined): Header | null {
  const [rate, cap] = below?.tokens.filter(isAnchor) ?? [];
  if (!saysCap(cell) || !rate || !cap || rate.piece === cap.piece) return null;
  const isOverCap = Math.abs(centreOf(cell, cell) - cap.x) < Math.abs(cap.x - rate.x) / 4;
  return isOverCap ? { corner: [], cells: [[], cell], centres: [rate.x, cap.x], panels: true } : null;
}

/** Large prices may stand closer than a wide gap, and then each piece is a cell. */
function cellsOf({ tokens }: Row): Token[][] {
  const hasWideGap = tokens.some(({ cell }) => cell !== tokens[0]?.cell);
  const keyOf = (token: Token): unknown => (hasWideGap ? token.cell : token.piece);
  return [...new Set(tokens.map(keyOf))].map((key) => tokens.filter((token) => keyOf(token) === key));
}

/** Prices side by side, with their labels under them, are columns that have no header. */
function unheaded(row: Row, below: readonly Row[]): Header | null {
  const cells = cellsOf(row);
  const end = below.findIndex((other) => cellsOf(other).length !== cells.length);
  const foot = below.slice(0, end < 0 ? undefined : end).at(-1);
  if (
    cells.length < 2 ||
    !cells.every(hasAnchor) ||
    !foot ||
    hasAnchor(foot.tokens) ||
    countPrices(below[end]?.tokens ?? []) > 1
  )
    return null;
  return {
    corner: [],
    cells: cells.map(() => []),
    centres: cells.map((cell) => centreOf(cell, row.tokens)),
    panels: true,
  };
}

export function toHeader(row: Row, below: readonly Row[]): Header | null {
  const { tokens } = row;
  if (hasAnchor(tokens)) return unheaded(row, below);
  const cells = headerCells(tokens);
  const [first = [], second = []] = cells;
  if (cells.length < 2) return loneCapHeader(first, below[0]);
  const prices = Math.max(0, ...below.map((row) => countPrices(row.tokens)));
  const hasCorner = cells.length > 2 && cells.length === prices + 1 && first[0]?.kind !== second[0]?.kind;
  const columns = cells.slice(hasCorner ? 1 : 0);
  const isAlike = columns.every((cell) => cell.some((token) => sharesSlot(columns[0] ?? [], token)));
  if (prices < 2 && !isAlike) return null;
  return {
    corner: hasCorner ? first : [],
    cells: columns,
    centres: columns.map((cell) => centreOf(cell, tokens)),
    panels: new Set(columns.map(saysCap)).size > 1,
  };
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
    const isUnit = header.panels && is(token, 'length') && token.minutes <= LONGEST_UNIT;
    if (token.x < edge && !isAnchor(token) && !isUnit) cut.stub.push(token);
    else cut.cells[distances.indexOf(Math.min(...distances))]?.push(token);
  }
  return cut;
}

/** For cells that the reader joined: the row must be its labels and then one shape, once for each column. */
function cutByShape(tokens: readonly Token[], header: Header): Cut | null {
  const cells: Token[][] = [[]];
  const shapeOf = (token: Token): string => (isAnchor(token) ? 'price' : slotOf(token));
  const isIn = (cell: readonly Token[], token: Token): boolean =>
    cell.some((other) => shapeOf(other) === shapeOf(token));
  for (const token of [...tokens].reverse()) {
    if (isIn(cells[0] ?? [], token)) cells.unshift([]);
    cells[0]?.unshift(token);
  }
  const [first = [], second = []] = cells;
  const start = first.findIndex((token) => isIn(second, token) || (header.panels && token.kind === 'length'));
  if (cells.length !== header.cells.length || start < 0) return null;
  if (hasAnchor(tokens) && !cells.every(hasAnchor)) return null;
  return { stub: first.splice(0, start), cells };
}

/** Whether each cell of a row with one price at most makes sense in its own column. */
function standsAlone(cut: Cut, header: Header, below: readonly Row[]): boolean {
  const hasPriceBelow = (column: number): boolean =>
    below.some((row) => hasAnchor(cutByPlace(row.tokens, header).cells[column] ?? []));
  return (
    header.panels ||
    (cut.stub.length === 0 && cut.cells.every(({ length }) => length > 0) && !cut.cells.some(hasAnchor)) ||
    cut.cells.every(
      (cell, column) =>
        hasAnchor(cell) ||
        isProviso(cell) ||
        cell.every(({ bracket }) => bracket) ||
        find(cell, 'none') ||
        hasPriceBelow(column),
    )
  );
}

function isUnderHeader(cut: Cut, tokens: readonly Token[], header: Header): boolean {
  const column = cut.cells.findIndex(({ length }) => length > 0);
  const cell = cut.cells[column];
  if (!cell || (isUnbroken(tokens) && cut.stub.length > 0)) return false;
  const offset = Math.abs(centreOf(cell, tokens) - (header.centres[column] ?? 0));
  return offset < spacingOf(header) * OFF_CENTRE[header.panels ? 'panels' : 'table'];
}

/** Null for a row that runs across the columns. */
export function cutRow({ tokens }: Row, header: Header, below: readonly Row[]): Cut | null {
  if (placesOf(tokens).length < tokens.length) return cutByShape(tokens, header);
  const cut = cutByPlace(tokens, header);
  const prices = countPrices(tokens);
  const filled = cut.cells.filter(({ length }) => length > 0).length;
  if (prices > 1 ? isOnePiece(tokens) : isUnbroken(tokens) && filled > 1) return cutByShape(tokens, header);
  if (prices > 1) return cut.cells.filter(hasAnchor).length > 1 ? cut : (cutByShape(tokens, header) ?? cut);
  return (filled > 1 ? standsAlone(cut, header, below) : isUnderHeader(cut, tokens, header)) ? cut : null;
}
