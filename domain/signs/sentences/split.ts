/** Rows as sentences: cut where one ends, and joined where one wraps. */
import type { Piece } from '@/domain/text/layout';
import { normaliseRow } from '@/domain/text/normalise';
import { concat, type Passage, slice } from '@/domain/text/passage';

import { decide, table, when } from '../rules';
import { breaksMidPhrase } from '../words/scan';
import { isOtherCharge } from './subjects';

export interface Sentence {
  passage: Passage;
  /** Rises in reading order. */
  order: number;
}

/** Leaves room for every character of a row in `order`. */
const ROW_STRIDE = 1_000_000;
const LONGEST_WRAP = 200;

const SENTENCE_END =
  /[。!]|(?=[※*■●◆★])|(?:ください|下さい|ます|ません|です)(?![。!が、)のと])|(?:駐車場(?:利用)?|パーキング|パーク):?(?=.{0,40}(?:\d円|¥))/g;

function cutRow(row: Passage, index: number): Sentence[] {
  const { text, glyphs } = row;
  const cuts = new Set([0, text.length]);
  for (const { 0: found, index: at } of text.matchAll(SENTENCE_END)) {
    const end = at + found.length;
    if (!/^[駐パ]/.test(found) || glyphs[end]?.spaced) cuts.add(end);
  }
  for (let at = 1; at < text.length; at++) {
    const isWideGap = glyphs[at]?.cell !== glyphs[at - 1]?.cell;
    if (isWideGap && !/[\d時]~|~\d|[:¥]|\d[分時円]/.test(text.slice(at - 1, at + 1))) cuts.add(at);
  }
  const sorted = [...cuts].sort((a, b) => a - b);
  return sorted
    .slice(1)
    .map((to, at) => ({ passage: slice(row, sorted[at] ?? 0, to), order: index * ROW_STRIDE + (sorted[at] ?? 0) }))
    .filter(({ passage }) => passage.text.trim() !== '');
}

const UNFINISHED = /(?:[はをがにでと]|^[^は]*、|は、|[^初め]の|場合|[\d時][~-])$/;
const HOURS_HEADING =
  /^[(■●]?(?:営業|入出[庫場](?:可能)?|[入出]庫(?:可能)?|利用可能|開場|受付|制限|最長駐車)時間\)?:?$|^時間制限駐車区間$/;
const count = (text: string, mark: string): number => text.split(mark).length;

/** Whether `next` carries on the sentence `text`. */
export const WRAPS = table<{ text: string; next: string }, boolean>([
  {
    name: 'a full stop or a bullet parts them',
    example: '30分 200円;※領収書は出ません',
    apply: ({ text, next }) => when(/^[※*■●◆★]/.test(next) || /。$/.test(text), false),
  },
  {
    name: 'opening hours, or a limit, follow their heading',
    example: '30分 200円;営業時間;7:00~23:00',
    apply: ({ text, next }) => when(HOURS_HEADING.test(text), !/[円¥]/.test(next)),
  },
  {
    name: 'a sum follows the charge that it is for',
    example: '30分 200円;駐車券紛失時;3,000円',
    apply: ({ text, next }) =>
      when(isOtherCharge(text) && !/[円¥]/.test(text) && /^\D{0,6}[\d,]+円\D*$|^¥[\d,]+$/.test(next), true),
  },
  {
    name: 'a bracket closes on the next line',
    example: '30分 200円;24時間最大 900円(土日祝を;除く)',
    apply: ({ text, next }) => when(count(text, '(') > count(text, ')') && count(next, ')') > count(next, '('), true),
  },
  {
    name: 'a line cannot start with the end of a word',
    example: '30分 200円;24時間最大 900円;繰り返し適用はあり;ません',
    apply: ({ next }) =>
      when(/^(?:ま?せん|ん|ます|され|れま|りま|[をがにでの]|は(?!じめ)|[くき]$|きます)/.test(next), true),
  },
  {
    name: 'a figure runs on',
    example: '30分 20;0円',
    apply: ({ text, next }) =>
      when(
        (/(?<![\d:])\d{1,3},?$/.test(text) && /^(?:0\d{0,2}|,\d{3})円/.test(next)) ||
          (text === '24時間' && next.startsWith('営業')),
        true,
      ),
  },
  {
    name: 'a sum ends a sentence on a cap',
    example: '30分 200円;水曜日は当日最大;500円',
    apply: ({ text, next }) => when(/は.*最大(?:料金)?$/.test(text) && /^¥?[\d,]+円?$/.test(next), true),
  },
  {
    name: 'a particle leaves it open',
    example: '30分 200円;土日祝は;30分 300円',
    apply: ({ text }) => when(UNFINISHED.test(text) && !/(?:ごと|毎)に$|ごと$|まで$/.test(text), true),
  },
  {
    name: 'a phrase is cut in two',
    example: '30分 200円;24時間最;大 900円',
    apply: ({ text, next }) => when(/\d(?:円|分|時間)|最大/.test(text + next) && breaksMidPhrase(text, next), true),
  },
]);

export function toSentences(rows: readonly Piece[][]): Sentence[] {
  const sentences: Sentence[] = [];
  for (const part of rows.flatMap((pieces, row) => cutRow(normaliseRow(pieces, row), row))) {
    const last = sentences.at(-1);
    const text = last?.passage.text.trim() ?? '';
    if (last && text.length < LONGEST_WRAP && decide(WRAPS, { text, next: part.passage.text.trim() })) {
      last.passage = concat(last.passage, part.passage);
    } else {
      sentences.push(part);
    }
  }
  return sentences;
}
