import { KANJI_FIGURE, readKanjiFigure } from './kanjiFigures';
import type { Piece } from './layout';
import { joinRow, type Passage, type Replacement, rewrite } from './passage';

const withoutSpaces = (text: string): string => text.replace(/ /g, '');
const asDigits = (text: string): string => text.replace(/[Oo〇○]/g, '0').replace(/[lI|]/g, '1');

/** Look-alike characters, in the words where they would change a reading. */
const MISREAD_WORDS: [RegExp, string][] = [
  [/[タ夕]間/g, '夜間'],
  [/(?<=[時昼夜])[問聞閒]/g, '間'],
  [/(?<=[平全終当祝休本翌毎曜土])[曰目]|曰/g, '日'],
  [/士(?=[・、,]?[日曜祝休])|(?<=~)士/g, '土'],
  [/(?<=\d)[峙特待持](?=間)/g, '時'],
  [/(?<=最)[太犬]/g, '大'],
  [/(?<=[無有])科|科(?=金)/g, '料'],
  [/人(?=庫)/g, '入'],
  [/(?<=\d\d)[丹冂]/g, '円'],
  [/オ[ー~一-]ル[タ夕]イム/g, 'オールタイム'],
  [/迄/g, 'まで'],
  [/零(?=時)/g, '0'],
  [/[±士](?=[・、,]?日[・、,]?祝)/g, '土'],
];

/** Applied in order. */
const REWRITES: [RegExp, Replacement][] = [
  [/[\u200b-\u200d\ufeff]/g, ''],
  [/\s{2,}|[^\S ]/g, ' '],
  [/[〜∼˜⁓→⇒▶►]/g, '~'],
  [/[‐‑‒–—―−─━]/g, '-'],
  [/[·•]/g, '・'],
  [/[[{【〔〈《<]/g, '('],
  [/[\]}】〕〉》>]/g, ')'],
  [/\\(?= ?\d)/g, '¥'],
  // Letters inside a figure. Those of a word, as in "No1" or "1Lot", stay.
  [
    /(?:(?<![A-Za-z])|(?<=[AP]M))[Oo〇○lI]{0,4}(?:[\d:,.][Oo〇○lI]{0,4}){1,12}(?![a-gi-ln-z])/g,
    (found) => (/\d/.test(found) ? asDigits(found) : found),
  ],
  [/(?<![A-Za-z])[lI][Oo]*(?= ?[円分時])|(?<=\d ?: ?)[Oo]{2}|(?<=\d)\|(?=\d)|\|(?=\d0円)/g, asDigits],
  [/JPY ?(?=\d[\d,]*(?![\d,]* ?(?:円|JPY)))(?<!\d ?JPY ?)/g, '¥'],
  [/[A-Z]+/g, (found) => found.toLowerCase()],
  [/(?<=\d) ?[:;] ?(?=\d\d)/g, ':'],
  [/(?<=\d) ?[,.、] ?(?=\d{3} ?円)|(?<=¥ ?\d{1,2}) ?[,.] ?(?=\d{3}(?!\d))/g, ','],
  // Spaces inside a figure close up only where the parts could not be figures of their own.
  [/(?<![\d:,./※*-])(?:\d(?: \d){2,3}|[1-9]\d? 0\d\d?|[1-9]\d 0|\d,\d{1,2} \d{1,2})(?= ?円)/g, withoutSpaces],
  [/(?<![\d:,./※*-])[1-9] \d(?= ?(?:分|時|:\d))|(?<=:)\d \d(?!\d)/g, withoutSpaces],
  // A space is kept only where it parts two figures or two words.
  [/(?<![\d時間問聞閒分a-z]) | (?![\d¥a-z])|(?<=[時間分]) (?=[a-z])/g, ''],
  [/(?<=[\d時分半mh月火水木金土日曜])(?:ー|一(?![日泊晩回]))(?=[\d¥翌午朝ap月火水木金土日])/g, '-'],
  ...MISREAD_WORDS,
  [/(?<=\d)一(?=[日回泊晩])/g, ' 1'],
  [KANJI_FIGURE, readKanjiFigure],
];

/** One row as text with a single spelling for each character, and with the recogniser's usual slips undone. */
export const normaliseRow = (pieces: readonly Piece[], row: number): Passage =>
  REWRITES.reduce((passage, [pattern, replacement]) => rewrite(passage, pattern, replacement), joinRow(pieces, row));
