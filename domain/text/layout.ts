import type { TextBox, TextLine } from './lines';
import { type Place, straighten } from './tilt';

/** A run of writing as the reader found it: a word, a cell or a whole row. */
export interface Piece {
  text: string;
  /** Indexes into the lines that were read. */
  lines: number[];
  place?: Place;
}

type Placed = Required<Piece>;

/** More than any sign or ticket holds. */
export const TEXT_LIMITS = { lines: 500, lineLength: 500, characters: 10_000 } as const;

export const exceedsLimits = (lines: readonly TextLine[]): boolean =>
  lines.length > TEXT_LIMITS.lines ||
  lines.some(({ text }) => text.length > TEXT_LIMITS.lineLength) ||
  lines.reduce((sum, { text }) => sum + text.length, 0) > TEXT_LIMITS.characters;

export const leftOf = ({ x, width }: Place): number => x - width / 2;
export const rightOf = ({ x, width }: Place): number => x + width / 2;

/** The share of the shorter of two stretches, each given by centre and size, that lies within the other. */
const shared = (a: number, aSize: number, b: number, bSize: number): number =>
  Math.min(1, ((aSize + bSize) / 2 - Math.abs(a - b)) / Math.min(aSize, bSize));
const isLevel = (a: Place, b: Place): boolean => shared(a.y, a.height, b.y, b.height) > 0.55;
const isStacked = (a: Place, b: Place): boolean =>
  shared(a.x, a.width, b.x, b.width) > 0.5 && Math.abs(a.y - b.y) > Math.min(a.height, b.height) / 2;

const isUsable = (box: TextBox | undefined): box is TextBox =>
  box !== undefined && Number.isFinite(box.x + box.y + box.width + box.height) && box.width > 0 && box.height > 0;

const isPlaced = (piece: Piece): piece is Placed => piece.place !== undefined;

function toPieces(lines: readonly TextLine[]): Piece[] {
  const parts = lines.flatMap(({ text, box }, line) =>
    text.split(/\r?\n/).map((part, index, { length }) => ({
      // A circled number is a bullet, and must not become a digit of the figure after it.
      text: part.replace(/[①-⑳]/g, '・').normalize('NFKC').trim(),
      line,
      box: isUsable(box) ? { ...box, y: box.y + (box.height * index) / length, height: box.height / length } : null,
    })),
  );
  const written = parts.filter(({ text }) => text !== '');
  const places = straighten(written.flatMap(({ box }) => box ?? []));
  let next = 0;
  return written.map(({ text, line, box }) => ({ text, lines: [line], place: box ? places[next++] : undefined }));
}

/** The figure that a 円 standing alone belongs to: the nearest one to its left or above it. */
function figureFor(unit: Piece, pieces: readonly Piece[]): Piece | undefined {
  const endsInFigure = (piece: Piece | undefined): boolean => /\d[Oo]*$/.test(piece?.text ?? '');
  const { place } = unit;
  if (!place) return [pieces[pieces.indexOf(unit) - 1]].find(endsInFigure);
  const distance = ({ place: other }: Placed): number => {
    if (isLevel(other, place)) return other.x < place.x ? leftOf(place) - rightOf(other) : Infinity;
    const gap = place.y - other.y - (place.height + other.height) / 2;
    return other.y < place.y && isStacked(other, place) ? Math.max(0, gap) + place.height : Infinity;
  };
  return pieces
    .filter(isPlaced)
    .filter((piece) => endsInFigure(piece) && distance(piece) < 6 * Math.max(place.height, piece.place.height))
    .sort((a, b) => distance(a) - distance(b))[0];
}

function joinUnits(pieces: Piece[]): Piece[] {
  return pieces.filter((piece) => {
    const figure = /^円(\s*\(?税込\)?)?$/.test(piece.text) ? figureFor(piece, pieces) : undefined;
    if (!figure) return true;
    figure.text += piece.text;
    figure.lines = [...figure.lines, ...piece.lines];
    return false;
  });
}

interface Band {
  /** The piece that others must be level with. */
  place: Place;
  pieces: Placed[];
}

const hasAmount = ({ text }: Piece): boolean => /[円¥]/.test(text);
const anyStacked = (pieces: readonly Placed[]): boolean =>
  pieces.some((a) => pieces.some((b) => isStacked(a.place, b.place)));

/** Small writing forms rows first, so that a tall piece cannot chain two rows into one. */
function toBands(pieces: readonly Placed[]): Band[] {
  let bands: Band[] = [];
  const bySize = [...pieces].sort(({ place: a }, { place: b }) => a.height - b.height || a.y - b.y || a.x - b.x);
  for (const piece of bySize) {
    const { place } = piece;
    const level = bands.filter(
      (band) =>
        Math.abs(band.place.y - place.y) < band.place.height + place.height &&
        isLevel(band.place, place) &&
        !band.pieces.some((other) => isStacked(other.place, place)),
    );
    const beside = level.flatMap((band) => band.pieces);
    // A tall piece beside stacked lines is a merged cell, unless it is the price that those lines describe.
    const isMergedCell = level.length > 1 && anyStacked(beside) && (!hasAmount(piece) || beside.some(hasAmount));
    const [only] = level;
    if (!only || isMergedCell) bands.push({ place, pieces: [piece] });
    else if (level.length === 1) only.pieces.push(piece);
    else bands = [...bands.filter((band) => !level.includes(band)), { place, pieces: [...beside, piece] }];
  }
  return bands.sort((a, b) => a.place.y - b.place.y);
}

/** Left to right, and downwards through pieces that stand over one another. */
function inReadingOrder(pieces: Placed[]): Placed[] {
  const stacks: Placed[][] = [];
  for (const piece of pieces.sort((a, b) => leftOf(a.place) - leftOf(b.place))) {
    const stack = stacks.at(-1);
    if (stack?.some((other) => isStacked(other.place, piece.place))) stack.push(piece);
    else stacks.push([piece]);
  }
  return stacks.flatMap((stack) => stack.sort((a, b) => (isStacked(a.place, b.place) ? a.place.y - b.place.y : 0)));
}

/** The rows of a picture from top to bottom. Each line without a box is a row, after those with one. */
export function layOut(lines: readonly TextLine[]): Piece[][] {
  const pieces = joinUnits(toPieces(lines));
  return [
    ...toBands(pieces.filter(isPlaced)).map((band) => inReadingOrder(band.pieces)),
    ...pieces.filter((piece) => !isPlaced(piece)).map((piece) => [piece]),
  ];
}
