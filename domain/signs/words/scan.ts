/** A sentence as phrases. Every character ends up in one, if only in an unknown one. */
import { type Glyph, linesOfPassage, type Passage, slice, writtenText } from '@/domain/text/passage';

import { CASE_PHRASES } from './cases';
import { CLOCK_PHRASES } from './clock';
import { ASIDES, FILLERS } from './harmless';
import { LENGTH_PHRASES } from './lengths';
import { MONEY_PHRASES, REPEAT_PHRASES } from './money';
import { type Phrase, phrase } from './phrase';
import { type Meaning, PAUSE, type Token } from './tokens';
import { WEEK_PHRASES } from './week';

const UNKNOWN: Meaning = { kind: 'unknown' };

const PUNCTUATION: Phrase[] = [
  phrase('an opening bracket', '(', { kind: 'open' }, '\\('),
  phrase('a closing bracket', ')', { kind: 'close' }, '\\)'),
  phrase('a comma', '、', { kind: 'comma' }, '[、,・&]'),
  phrase('a slash', '200円/30分', { kind: 'slash' }, '/'),
];

const LEFTOVERS: Phrase[] = [
  phrase(
    'a round figure that has lost its 円',
    '1,200',
    (text) => ({ kind: 'price', yen: Number(text.replace(',', '')), form: 'bare' }),
    '(?:[1-9]\\d?,\\d\\d0|[1-9]\\d{1,2}0)(?![\\d,.:%a-z年名人枚-])',
  ),
  phrase('anything else', '謎', UNKNOWN, '¥?\\d[\\d,.:]*|[a-z]+|[^]'),
];

/** Where several phrases match at one place, the earliest in this list wins. */
export const PHRASES: Phrase[] = [
  // Whatever follows the comma of 「,500円」 has lost its first digit.
  phrase('the tail of a figure', ',500円', UNKNOWN, '(?<![円.])[,.]\\d{3}(?:円| ?yen)|¥[,.]\\d{3}'),
  phrase(
    'a list that breaks off',
    '土・日・',
    UNKNOWN,
    '土・日・(?=$|[)¥\\d])|(?<![月火水木金土日曜\\d円)])・(?:日・祝|[火水木金](?=・))',
  ),
  phrase('a denial', 'ません', UNKNOWN, 'ませ[んぬ]|ない'),
  ...ASIDES,
  ...REPEAT_PHRASES,
  ...CLOCK_PHRASES,
  ...CASE_PHRASES,
  ...LENGTH_PHRASES,
  ...MONEY_PHRASES,
  ...WEEK_PHRASES,
  ...FILLERS,
  ...PUNCTUATION,
  ...LEFTOVERS,
];

const PATTERNS = PHRASES.map(({ pattern }) => new RegExp(pattern, 'g'));
const PROSE = /^[※*]|^\(?注|は(?!じめ).|ます|ません|です/;

interface Found {
  meaning: Meaning;
  index: number;
  end: number;
}

/** Each pattern searches ahead by itself, and again only once it has been passed. One pattern of them all is far slower. */
function findPhrases(text: string): Found[] {
  /** For each pattern its next match, or null once it has no more. */
  const ahead: (RegExpExecArray | null | undefined)[] = [];
  const matchesAt = (at: number, which: number, pattern: RegExp): boolean => {
    let match = ahead[which];
    if (match === undefined || (match && match.index < at)) {
      pattern.lastIndex = at;
      match = ahead[which] = pattern.exec(text);
    }
    return match?.index === at;
  };
  const found: Found[] = [];
  for (let index = 0; index < text.length;) {
    const which = PATTERNS.findIndex((pattern, nth) => matchesAt(index, nth, pattern));
    const words = ahead[which]?.[0] || text.charAt(index);
    found.push({ meaning: PHRASES[which]?.read(words) ?? UNKNOWN, index, end: index + words.length });
    index += words.length;
  }
  return found;
}

/** Longer than any word that a line break could hide. */
const BRIDGE = 10;

/** Whether a line ends in unknown letters that the start of the next makes a phrase of, as 最 and 大 are. */
export function breaksMidPhrase(line: string, next: string): boolean {
  const tail = line.slice(-BRIDGE);
  if (findPhrases(tail).at(-1)?.meaning.kind !== 'unknown' || (/\d$/.test(tail) && /^\d/.test(next))) return false;
  return findPhrases(tail + next.slice(0, BRIDGE)).some(
    ({ meaning: { kind }, index, end }) =>
      index < tail.length && end > tail.length && kind !== 'unknown' && kind !== 'case',
  );
}

/** The phrases of a sentence whose first character has the place `sentence` in reading order. */
export function scan(passage: Passage, sentence: number): Token[] {
  const prose = PROSE.test(passage.text);
  return findPhrases(passage.text).map(({ meaning, index, end }): Token => {
    const words = slice(passage, index, end);
    const { text, glyphs } = words;
    const { piece, row, cell, x, spaced } = glyphs[0] as Glyph;
    return {
      ...meaning,
      ...{ text, glyphs, piece, row, cell, spaced, prose, pause: PAUSE.space, bracket: null },
      written: writtenText(glyphs),
      lines: linesOfPassage(words),
      x: (x + (glyphs.at(-1) as Glyph).x) / 2,
      order: sentence + index,
    };
  });
}
