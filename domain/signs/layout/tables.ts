/** Takes each table apart into its columns, one after another, so that a sign is one list of rows. */
import { all, find, hasAnchor, is, isAnchor, isProviso, meaningOf, type Token } from '../words/tokens';
import { type Cut, cutRow, type Header, toHeader } from './columns';
import type { Row } from './rows';

/** How many rows below a header or a label are looked at for its prices. */
const LOOK_AHEAD = 4;
const DEEPEST = 3;

/** A price alone in its cell is described by the labels at the start of its row. */
function shareLabels({ stub, cells }: Cut): Cut {
  const [first = [], ...others] = cells;
  const isBare = others.some(hasAnchor) && others.every((cell) => cell.every(isAnchor));
  const shared: Token[] = isBare ? all(first, 'days', 'hours', 'daypart', 'case') : [];
  return { stub: [...stub, ...shared], cells: [first.filter((token) => !shared.includes(token)), ...others] };
}

/** Whether a row sets its own cells against one another, as 昼間 and 夜間 do under 平日 and 土日祝. */
function startsAnew({ cells: [left = [], right = []] }: Cut, seen: readonly Token[]): boolean {
  return all(left, 'days', 'daypart', 'hours').some((token) => {
    const other = find(right, token.kind);
    if (!other || find(seen, token.kind)) return false;
    if (!is(token, 'hours') || !is(other, 'hours')) return meaningOf(token) !== meaningOf(other);
    return token.endMin === other.startMin || other.endMin === token.startMin;
  });
}

/** A dash or a なし in place of a price. */
const asCell = (cell: Token[]): Token[] =>
  cell.length === 1 && is(cell[0], 'none') ? [{ ...cell[0], kind: 'noCap' }] : cell;

class Table {
  readonly columns: Row[][];
  /** The rows that run across the columns, and how many rows the table took in all. */
  across: Row[] = [];
  length = 0;

  private readonly header: Header;
  private readonly seen: Token[] = [];
  private passed: Row[] = [];
  private headings: Row[] = [];
  private hasStub = false;

  constructor(header: Header, below: readonly Row[]) {
    this.header = header;
    this.columns = header.cells.map(() => []);
    for (const [index, row] of below.entries()) {
      const cut = this.cut(row, below.slice(index + 1, index + LOOK_AHEAD));
      const headsPrices = below
        .slice(index, index + LOOK_AHEAD)
        .some(({ tokens }) => tokens.filter(isAnchor).length > 1);
      if (cut && headsPrices && hasAnchor(this.seen) && !header.panels && startsAnew(cut, this.seen)) break;
      if (cut) this.take(row, cut, index);
      else if (hasAnchor(row.tokens) || isProviso(row.tokens)) this.passed.push(...this.headings.splice(0), row);
      else this.headings.push(row);
      if (index - this.length > LOOK_AHEAD) break;
    }
  }

  private cut(row: Row, below: readonly Row[]): Cut | null {
    const cut = cutRow(row, this.header, below);
    if (!cut) return null;
    const isLone = cut.stub.length === 0 && cut.cells.filter(({ length }) => length > 0).length === 1;
    return isLone && !this.header.panels && (this.hasStub || !hasAnchor(row.tokens)) ? null : shareLabels(cut);
  }

  private take(row: Row, { stub, cells }: Cut, index: number): void {
    this.hasStub ||= stub.length + row.labels.length > 0;
    const empty = this.header.cells.filter((_, column) => cells[column]?.length === 0).flat();
    const holes =
      stub.length > 0 && hasAnchor(row.tokens) && empty.length > 0 && !this.header.panels ? [...stub, ...empty] : [];
    cells.forEach((cell, column) => {
      if (cell.length === 0) return;
      this.columns[column]?.push(...this.headings, {
        ...row,
        holes,
        tokens: asCell(cell),
        labels: [...row.labels, ...stub],
      });
      this.seen.push(...cell);
    });
    this.across.push(...this.passed);
    [this.headings, this.passed, this.length] = [[], [], index + 1];
  }
}

function readTable(
  header: Header,
  head: Row,
  below: readonly Row[],
  depth: number,
): [rows: Row[], taken: number] | null {
  const { columns, across, length } = new Table(header, below);
  if (columns.filter((rows) => rows.some(({ tokens }) => hasAnchor(tokens))).length < 2) return null;
  const rows = columns.flatMap((column, at) =>
    takeTablesApart(column, depth + 1).map((row) => ({
      ...row,
      labels: [...header.corner, ...(header.cells[at] ?? []), ...row.labels],
      column: `${head.tokens[0]?.order}.${at}/${row.column}`,
    })),
  );
  return [[...rows, ...across], length];
}

export function takeTablesApart(rows: readonly Row[], depth = 0): Row[] {
  const result: Row[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] as Row;
    const header = depth < DEEPEST && toHeader(row, rows.slice(index + 1, index + 1 + LOOK_AHEAD));
    const start = hasAnchor(row.tokens) ? index : index + 1;
    const [found, taken] = (header && readTable(header, row, rows.slice(start), depth)) || [[row], index + 1 - start];
    result.push(...found);
    index = start + taken - 1;
  }
  return result;
}
