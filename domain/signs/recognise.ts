import { type Glyph, linesOf, linesOfPassage, type Passage, slice } from '@/domain/text/passage';

import { PHRASES } from './lexicon';
import { DAY_BITS } from './timeWords';
import { hasMark, type Meaning, type Token } from './tokens';

/** One group for each phrase; the last takes any character that none of them does. */
const SCANNER = new RegExp([...PHRASES.map(([pattern]) => `(${pattern})`), '([^])'].join('|'), 'g');
const PROSE = /^[※*]|^\(?注|は(?!じめ).|ます|ません|です/;

function scan(passage: Passage, order: number): Token[] {
  const tokens: Token[] = [];
  const prose = PROSE.test(passage.text);
  let depth = 0;
  for (const match of passage.text.matchAll(SCANNER)) {
    const { 0: text, index } = match;
    const read = PHRASES[match.indexOf(text, 1) - 1]?.[1];
    const meaning: Meaning = read ? (read(text) ?? { kind: 'number', value: 0 }) : { kind: 'unknown', value: 0 };
    const words = slice(passage, index, index + text.length);
    const { piece, row, cell, x, spaced } = words.glyphs[0] as Glyph;
    if (text === '(') depth++;
    tokens.push({
      ...meaning,
      text,
      lines: linesOfPassage(words),
      piece,
      row,
      cell,
      x: (x + (words.glyphs.at(-1) as Glyph).x) / 2,
      order: order + index,
      spaced,
      bracketed: depth > 0,
      prose,
    });
    if (text.includes(')')) depth = Math.max(0, depth - 1);
  }
  return tokens;
}

const joined = (a: Token, b: Token, meaning: Partial<Meaning> = {}): Token => ({
  ...a,
  text: a.text + b.text,
  lines: linesOf([a, b]),
  x: (a.x + b.x) / 2,
  ...meaning,
});

/** The 日 of 日本橋 and the 金 of 現金 are no days: a one-letter phrase that touches an unknown word is part of it. */
function joinUnknown(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  const isLetter = ({ kind, text }: Token): boolean => text.length === 1 && /days|daypart|group/.test(kind);
  for (let token of tokens) {
    for (let last = result.at(-1); last && !token.spaced; last = result.at(-1)) {
      const pair = [last, token];
      if (!pair.some(({ kind }) => kind === 'unknown')) break;
      if (!pair.every((one) => one.kind === 'unknown' || isLetter(one))) break;
      token = joined(last, token, { kind: 'unknown', value: 0 });
      result.pop();
    }
    result.push(token);
  }
  return result;
}

/** Whether two day words are one list (土・日・祝) rather than the headers of two columns (平日 土日祝). */
function isOneList(a: Token, b: Token, between: string): boolean {
  if (/^(?:[・、,.&+と]|及び|および|and)+$/.test(between)) return true;
  if (a.cell !== b.cell || !/^\/?$/.test(between)) return false;
  if ((a.value & DAY_BITS.weekdays) === DAY_BITS.weekdays) return !b.spaced && b.value === DAY_BITS.saturday;
  return !b.spaced || (b.value & DAY_BITS.weekdays) === 0;
}

/** 休日 adds Sundays and holidays to a list; whether Saturday is in is then for the list to say. */
const listedDays = (token: Token): number => (hasMark(token, 'loose') ? token.value & ~DAY_BITS.saturday : token.value);

/** Folds lists of days, and 除く and のみ, into single tokens, and drops the words that mean nothing. */
function fold(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  let between = '';
  for (const token of tokens) {
    const last = result.at(-1);
    if (token.kind === 'filler') {
      between += token.text;
      continue;
    }
    let merged: Token | undefined;
    if (last?.kind === 'days' && token.kind === 'except') {
      merged = joined(last, token, { kind: 'notDays' });
    } else if (last?.kind === 'except' && token.kind === 'days') {
      merged = joined(last, token, { kind: 'notDays', value: token.value });
    } else if (last?.kind === 'days' && token.kind === 'only') {
      merged = joined(last, token, { marks: [...(last.marks ?? []), 'only'] });
    } else if (token.kind === 'days' && /[dD]ays/.test(last?.kind ?? '') && last && isOneList(last, token, between)) {
      merged = joined(last, token, { value: listedDays(last) | listedDays(token), marks: [] });
    } else if (last?.kind === 'group' && token.kind === 'group' && /^[・、,/]$/.test(between)) {
      merged = joined(last, { ...token, text: `・${token.text}` });
    }
    if (merged) result[result.length - 1] = merged;
    else result.push(token);
    between = '';
  }
  return result;
}

/** A round figure whose 円 was lost is drafted as a price, and the driver confirms it. */
const asBarePrice = (token: Token): Token =>
  token.kind === 'number' && /^(?:[1-9]\d?,\d\d0|[1-9]\d{1,2}0)$/.test(token.text)
    ? { ...token, kind: 'price', value: Number(token.text.replace(',', '')), marks: ['bare'] }
    : token;

/** The phrases of a sentence whose first character has the place `order` in reading order. */
export const recognise = (passage: Passage, order: number): Token[] =>
  fold(joinUnknown(scan(passage, order))).map(asBarePrice);
