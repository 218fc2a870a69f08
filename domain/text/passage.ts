import { leftOf, type Piece, rightOf } from './layout';

/** Where one character came from. */
export interface Glyph {
  piece: Piece;
  /** Its index in the piece's text. */
  at: number;
  row: number;
  /** Counts the wide gaps to its left in the row. */
  cell: number;
  /** Across the picture; 0 for a line without a box. */
  x: number;
  /** Whether a space stood before it. */
  spaced: boolean;
}

/** Text that remembers its origin through every rewrite. `glyphs` runs parallel to `text`. */
export interface Passage {
  text: string;
  glyphs: Glyph[];
}

/** In full-width characters. */
const widthOf = (character: string): number => (character < '\u0100' ? 0.55 : 1);
const lengthOf = (text: string): number => text.split('').reduce((sum, character) => sum + widthOf(character), 0);

function isWideGap(left: Piece, right: Piece): boolean {
  if (!left.place || !right.place) return false;
  const character = Math.max(left.place.width / lengthOf(left.text), right.place.width / lengthOf(right.text));
  return leftOf(right.place) - rightOf(left.place) > character;
}

/** The pieces of a row as one text, with a space between them. */
export function joinRow(pieces: readonly Piece[], row: number): Passage {
  const glyphs: Glyph[] = [];
  let cell = 0;
  pieces.forEach((piece, index) => {
    const previous = pieces[index - 1];
    const scale = piece.place ? piece.place.width / lengthOf(piece.text) : 0;
    let x = piece.place ? leftOf(piece.place) : 0;
    if (previous) {
      glyphs.push({ piece: previous, at: previous.text.length, row, cell, x, spaced: false });
      if (isWideGap(previous, piece)) cell++;
    }
    let spaced = index > 0;
    for (const [at, character] of piece.text.split('').entries()) {
      const width = widthOf(character) * scale;
      glyphs.push({ piece, at, row, cell, x: x + width / 2, spaced });
      x += width;
      spaced = character === ' ';
    }
  });
  return { text: pieces.map(({ text }) => text).join(' '), glyphs };
}

export const slice = ({ text, glyphs }: Passage, from: number, to?: number): Passage => ({
  text: text.slice(from, to),
  glyphs: glyphs.slice(from, to),
});

export const concat = (a: Passage, b: Passage): Passage => ({
  text: a.text + b.text,
  glyphs: [...a.glyphs, ...b.glyphs],
});

export type Replacement = string | ((found: string) => string);

/** Replaces every match of a global pattern. New characters take the origin of those that they replace. */
export function rewrite(passage: Passage, pattern: RegExp, replacement: Replacement): Passage {
  if (passage.text.search(pattern) < 0) return passage;
  let text = '';
  const glyphs: Glyph[] = [];
  let done = 0;
  for (const { 0: found, index } of passage.text.matchAll(pattern)) {
    const next = typeof replacement === 'string' ? replacement : replacement(found);
    text += passage.text.slice(done, index) + next;
    glyphs.push(...passage.glyphs.slice(done, index));
    for (let at = 0; at < next.length; at++) {
      const offset = at === 0 ? 0 : Math.max(0, found.length - next.length + at);
      glyphs.push(passage.glyphs[index + offset] as Glyph);
    }
    done = index + found.length;
  }
  return { text: text + passage.text.slice(done), glyphs: glyphs.concat(passage.glyphs.slice(done)) };
}

/** The lines that some things came from, each once and in order. */
export const linesOf = (things: readonly { lines: readonly number[] }[]): number[] =>
  [...new Set(things.flatMap(({ lines }) => lines))].sort((a, b) => a - b);

export const linesOfPassage = ({ glyphs }: Passage): number[] =>
  linesOf([...new Set(glyphs.map(({ piece }) => piece))]);

/** What the sign has from the first of the characters to the last, in each piece that holds some. */
export function writtenText(glyphs: readonly Glyph[]): string {
  const stretches = new Map<Piece, [from: number, to: number]>();
  for (const { piece, at } of glyphs) stretches.set(piece, [stretches.get(piece)?.[0] ?? at, at + 1]);
  return [...stretches]
    .map(([{ text }, [from, to]]) => text.slice(from, to))
    .join(' ')
    .trim();
}
