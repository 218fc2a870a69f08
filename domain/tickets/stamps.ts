/** The dates, times and labels printed on a ticket. */
import { type Glyph, linesOfPassage, type Passage, slice } from '@/domain/text/passage';
import { REIWA_BASE_YEAR } from '@/utils/jst';

interface PrintedDate {
  /** The years that the figure could mean; none if no year is printed. */
  years: number[];
  month: number;
  day: number;
}

type Reading =
  | { kind: 'date'; date: PrintedDate }
  | { kind: 'time'; hour: number; minute: number; saysHalf?: boolean }
  /** `issue` is the moment of printing, which is the entry on a ticket taken at the gate. */
  | { kind: 'entry' | 'issue' | 'other' }
  /** Figures that look like a damaged date or time. */
  | { kind: 'broken' }
  /** Figures that are not understood. Just before a time, they may be its date. */
  | { kind: 'figures' }
  /** 午前 or 午後 that stands apart from any time. */
  | { kind: 'half' };

export type Stamp = Reading & { row: number; x: number; lines: number[] };

const CLOCK = '\\d\\d?(?::\\d\\d(?::\\d\\d)?|時 ?\\d\\d?分(?: ?\\d\\d?秒)?)';
const HALF = '(?:午前|午後|[ap]\\.?m\\.?)';
const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DAY = '(?:\\d\\d?(?![\\d:時])|\\d\\d(?=\\d\\d:))';

function readDate(text: string): Reading {
  const figures = (
    text
      .replace('元', '1')
      .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1/$2/$3')
      .match(/\d+/g) ?? []
  ).map(Number);
  const [day = 0, month = 0, year] = figures.reverse();
  if (year === undefined) return { kind: 'date', date: { years: [], month, day } };
  if (day > 2000) return { kind: 'broken' };
  const short = /^(?:令和|r)/.test(text) ? [REIWA_BASE_YEAR + year] : [2000 + year, REIWA_BASE_YEAR + year];
  return { kind: 'date', date: { years: year > 99 ? [year] : short, month, day } };
}

/** The characters on either side of a match. */
interface Around {
  before: string;
  after: string;
}

const AROUND = 3;
/** What is left of 午前, 午後, AM or PM, or stands for a character that could not be read. */
const REMAINS = {
  before: /午.?$|[前後后?■□〓\ufffd] ?$|(?<![a-z])(?:[apm]\.?|[ap][^t ]|[^ ]m) ?$/,
  after: /^ ?(?:[午前後后?■□〓\ufffd]|(?:[pm]|p[a-z]|[a-z]m)(?![a-z\d-]))/,
};
/** All that may stand before a one-digit hour. Anything else may be its first digit, misread. */
const BEFORE_SHORT_HOUR = /(?:^|[ 庫場車門始券行算刻間時日曜月火水木金土:()・,=-]|in)$/;

function mayBeDamaged(text: string, { before, after }: Around): boolean {
  const isShort = !/^\d\d/.test(text);
  return REMAINS.before.test(before) || REMAINS.after.test(after) || (isShort && !BEFORE_SHORT_HOUR.test(before));
}

function readTime(text: string, around: Around): Reading {
  const [hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  if (/午後|p/.test(text)) return { kind: 'time', hour: hour < 12 ? hour + 12 : hour, minute, saysHalf: true };
  if (/午前|a/.test(text))
    return hour > 12 ? { kind: 'broken' } : { kind: 'time', hour: hour % 12, minute, saysHalf: true };
  return hour <= 12 && mayBeDamaged(text, around) ? { kind: 'broken' } : { kind: 'time', hour, minute };
}

/** Where several match at one place, the earliest wins. Those read as null are passed over. */
const PATTERNS: [string, (text: string, around: Around) => Reading | null][] = [
  [`(?:営業|受付|利用|入出?庫(?:可能)?)時間:?(?:${CLOCK}|\\d\\d?時)[~-]翌?(?:${CLOCK}|\\d\\d?時)`, () => null],
  [`${CLOCK}(?:[~-]翌?${CLOCK}|まで|以降)`, () => null],
  // A colon that stands off from its label and touches a one-digit hour may be that hour's first digit.
  [
    `(?<!\\d):(?=${CLOCK})`,
    (_text, { before, after }) => (before.endsWith(' ') && /^\d\D/.test(after) ? { kind: 'broken' } : null),
  ],
  ['0\\d{1,4}-\\d{2,4}-\\d{3,4}|(?:no\\.?|番号:?|#) ?\\d+(?:-\\d+)*(?![\\d:/])|\\d\\.\\d+ ?[mt](?![a-z])', () => null],
  ['(?:入庫|入場)(?:後|から|より)|[入出]場券|精算機|精算前|事前精算|発行(?:元|者)|再発行', () => null],
  [
    `(?:(?:令和|r\\.?)(?:元|\\d\\d?)|\\d{4}|\\d\\d?)[年/.-] ?\\d\\d?[月/.-] ?(?:20\\d\\d(?![\\d:])|${DAY})日?|20\\d\\d[01]\\d[0-3]\\d(?!\\d)`,
    readDate,
  ],
  [`\\d\\d?[月/.-] ?${DAY}(?![\\d/.-])日?`, readDate],
  [`${HALF} ?${CLOCK}(?!\\d)|${CLOCK}(?![\\d:])(?: ?${HALF}(?![a-z]| ?\\d\\d?[:時]))?`, readTime],
  [`(?<![a-z])${HALF}(?![a-z]| ?\\d\\d?時)`, () => ({ kind: 'half' })],
  [
    '入庫|入場|入車|入門|駐車開始|利用開始|開始|(?<![a-z])(?:in|entry|entered|arrival)(?![a-z])',
    () => ({ kind: 'entry' }),
  ],
  ['発券|発行', () => ({ kind: 'issue' })],
  [
    '出庫|出場|出車|退場|精算|清算|支払|領収|期限|有効|終了|満了|現在|印字|営業|受付|閉|予定|認証|(?:駐車|利用|経過)時間|(?<![a-z])(?:out|exit|paid|expir[a-z]+|valid|until|receipt)(?![a-z])',
    () => ({ kind: 'other' }),
  ],
  [
    '\\d[^\\s:]{0,4}[/月][^\\s:]{0,3}|\\d+日|\\d*:\\d+|\\d+:',
    (text) => (/[分円¥]/.test(text) ? null : { kind: 'broken' }),
  ],
  [
    `\\d+ ?-?${MONTH_NAME}|(?<![a-z])${MONTH_NAME} ?\\d\\d?(?![\\d:])|2\\d[01]\\d[0-3]\\d(?!\\d)`,
    () => ({ kind: 'broken' }),
  ],
  ['\\d+', () => ({ kind: 'figures' })],
];
const SCANNER = new RegExp(PATTERNS.map(([pattern]) => `(${pattern})`).join('|'), 'g');
const NOTICE = /ください|下さい|ます|ません/;

export function findStamps(row: Passage): Stamp[] {
  const stamps = [...row.text.matchAll(SCANNER)].flatMap((match): Stamp[] => {
    const { 0: text, index } = match;
    const end = index + text.length;
    // Normalising drops most spaces, and one before the figures shows that no digit was lost there.
    const space = (at: number): string => (row.glyphs[at]?.spaced ? ' ' : '');
    const around = {
      before: row.text.slice(Math.max(0, index - AROUND), index).trimEnd() + space(index),
      after: space(end) + row.text.slice(end, end + AROUND).trimStart(),
    };
    const reading = PATTERNS[match.indexOf(text, 1) - 1]?.[1](text, around);
    if (!reading) return [];
    const words = slice(row, index, end);
    const middle = words.glyphs[Math.floor(text.length / 2)] as Glyph;
    return [{ ...reading, row: middle.row, x: middle.x, lines: linesOfPassage(words) }];
  });
  // A full sentence gives advice; its words label nothing and its figures record nothing.
  return NOTICE.test(row.text) && !stamps.some(({ kind }) => kind === 'date') ? [] : stamps;
}
