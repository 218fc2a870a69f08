/** Rows as a run of prices and of labels, each label with how far it stands from the price on either side. */
import type { Row } from '../layout/rows';
import { type Anchor, hasAnchor, isAnchor, type Pause, PAUSE, type Token } from '../words/tokens';

export interface PriceChunk {
  anchor: Anchor;
  row: Row;
  /** The longest pause since the price before. */
  pause: Pause;
}

export interface LabelChunk {
  tokens: Token[];
  row: Row;
  /** Whether its row holds no price. */
  alone: boolean;
  /** The prices on either side, as indexes; -1 where there is none within reach. */
  before: number;
  after: number;
  /** Which of them the punctuation ties it to, if either. */
  tie: 'before' | 'after' | null;
}

interface Part {
  tokens: Token[];
  row: Row;
  pause: Pause;
}

function pauseBetween(last: Token | undefined, token: Token, priced: ReadonlySet<Token['bracket']>): Pause {
  if (!last) return PAUSE.stop;
  if (last.cell !== token.cell) return PAUSE.comma;
  const isEdge = last.bracket !== token.bracket && (priced.has(last.bracket) || priced.has(token.bracket));
  return isEdge && token.pause < PAUSE.aside ? PAUSE.aside : token.pause;
}

/** A row with no price moves as one, and so does a bracket with none. Between two prices, each phrase stands alone. */
function toParts(row: Row): Part[] {
  if (!hasAnchor(row.tokens)) return [{ tokens: row.tokens, row, pause: PAUSE.stop }];
  const priced = new Set(row.tokens.filter(isAnchor).flatMap(({ bracket }) => bracket ?? []));
  const parts: Part[] = [];
  row.tokens.forEach((token, at) => {
    const last = row.tokens[at - 1];
    const isAside = token.bracket && last?.bracket === token.bracket && !priced.has(token.bracket);
    if (isAside) parts.at(-1)?.tokens.push(token);
    else parts.push({ tokens: [token], row, pause: pauseBetween(last, token, priced) });
  });
  return parts;
}

const longest = (parts: readonly Part[]): Pause => Math.max(0, ...parts.map(({ pause }) => pause)) as Pause;

/** A heading reaches into the table under it, but no label leaves its column. */
const reaches = (from: Row, to: Row): boolean => to.column.startsWith(from.column);

export function toChunks(rows: readonly Row[]): { prices: PriceChunk[]; labels: LabelChunk[] } {
  const prices: PriceChunk[] = [];
  const labels: LabelChunk[] = [];
  let run: Part[] = [];
  const endRun = (next: Part | undefined): void => {
    const last = prices.at(-1);
    run.forEach(({ tokens, row }, at) => {
      const back = last?.row.column === row.column ? longest(run.slice(0, at + 1)) : Infinity;
      const ahead = next && reaches(row, next.row) ? longest([...run.slice(at + 1), next]) : Infinity;
      const alone = !hasAnchor(row.tokens);
      const tie = alone || back === ahead ? null : back < ahead ? 'before' : 'after';
      labels.push({
        tokens,
        row,
        alone,
        tie,
        before: back < Infinity ? prices.length - 1 : -1,
        after: ahead < Infinity ? prices.length : -1,
      });
    });
  };
  for (const part of rows.flatMap(toParts)) {
    const anchor = part.tokens.find(isAnchor);
    if (!anchor) {
      run.push(part);
      continue;
    }
    endRun(part);
    prices.push({ anchor, row: part.row, pause: longest([...run, part]) });
    run = [];
  }
  endRun(undefined);
  return { prices, labels };
}
