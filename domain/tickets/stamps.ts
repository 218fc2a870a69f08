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
  | { kind: 'time'; hour: number; minute: number }
  /** `issue` is the moment of printing, which is the entry on a ticket taken at the gate. */
  | { kind: 'entry' | 'issue' | 'other' }
  /** Figures that look like a damaged date or time. */
  | { kind: 'broken' };

export type Stamp = Reading & { row: number; x: number; lines: number[] };

const CLOCK = '\\d\\d?(?::\\d\\d(?::\\d\\d)?|時 ?\\d\\d?分(?: ?\\d\\d?秒)?)';
const HALF = '(?:午前|午後|[ap]\\.?m\\.?)';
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

function readTime(text: string): Reading {
  const [hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  if (/午後|p/.test(text)) return { kind: 'time', hour: hour < 12 ? hour + 12 : hour, minute };
  return { kind: 'time', hour: /午前|a/.test(text) && hour === 12 ? 0 : hour, minute };
}

/** Where several match at one place, the earliest wins. Those read as null are passed over. */
const PATTERNS: [string, (text: string) => Reading | null][] = [
  [`(?:営業|受付|利用|入出?庫(?:可能)?)時間:?(?:${CLOCK}|\\d\\d?時)[~-]翌?(?:${CLOCK}|\\d\\d?時)`, () => null],
  [`${CLOCK}(?:[~-]翌?${CLOCK}|まで|以降)`, () => null],
  ['0\\d{1,4}-\\d{2,4}-\\d{3,4}|(?:no\\.?|番号:?|#) ?\\d+(?:-\\d+)*(?![\\d:/])|\\d\\.\\d+ ?[mt](?![a-z])', () => null],
  ['(?:入庫|入場)(?:後|から|より)|[入出]場券|精算機|精算前|事前精算|発行(?:元|者)|再発行', () => null],
  [
    `(?:(?:令和|r\\.?)(?:元|\\d\\d?)|\\d{4}|\\d\\d?)[年/.-] ?\\d\\d?[月/.-] ?(?:20\\d\\d(?![\\d:])|${DAY})日?|20\\d\\d[01]\\d[0-3]\\d(?!\\d)`,
    readDate,
  ],
  [`\\d\\d?[月/.-] ?${DAY}(?![\\d/.-])日?`, readDate],
  [`${HALF} ?${CLOCK}(?!\\d)|${CLOCK}(?![\\d:])(?: ?[ap]\\.?m(?![a-z]))?`, readTime],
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
  ['\\d+', () => null],
];
const SCANNER = new RegExp(PATTERNS.map(([pattern]) => `(${pattern})`).join('|'), 'g');
const NOTICE = /ください|下さい|ます|ません/;

export function findStamps(row: Passage): Stamp[] {
  const stamps = [...row.text.matchAll(SCANNER)].flatMap((match): Stamp[] => {
    const { 0: text, index } = match;
    const reading = PATTERNS[match.indexOf(text, 1) - 1]?.[1](text);
    const words = slice(row, index, index + text.length);
    const middle = words.glyphs[Math.floor(text.length / 2)] as Glyph;
    return reading ? [{ ...reading, row: middle.row, x: middle.x, lines: linesOfPassage(words) }] : [];
  });
  // A full sentence gives advice; its words label nothing and its figures record nothing.
  return NOTICE.test(row.text) && !stamps.some(({ kind }) => kind === 'date') ? [] : stamps;
}
