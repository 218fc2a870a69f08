import type { Piece } from '@/domain/text/layout';
import { normaliseRow } from '@/domain/text/normalise';
import { concat, linesOfPassage, type Passage, slice } from '@/domain/text/passage';

import type { LineRefs } from './draft';
import { recognise } from './recognise';
import { findKind, isAnchor, isNote, ofKind, type Row, sameMeaning, type Token } from './tokens';
import { CONDITIONS, isName, OCCASIONS, OTHER_CHARGES, type Topic, topicOf } from './topics';

export interface Sentence {
  text: string;
  /** As the sign spells it. */
  written: string;
  tokens: Token[];
  lines: LineRefs;
  topic: Topic;
  /** Rises in reading order. */
  order: number;
}

/** Part of a row, and how far into the row it starts. */
interface Clause {
  passage: Passage;
  offset: number;
}

/** Leaves room for every character of a row in `order`. */
const ROW_STRIDE = 1_000_000;

const ANOTHER_SUBJECT = new RegExp(
  [OTHER_CHARGES, CONDITIONS, OCCASIONS, /営業時間/].map(({ source }) => source).join('|'),
);
const PRICED_TARIFF = /^.*(?:分|時間|最大).*?(?:\d円|¥[\d,]+)(?:\/\d+(?:分|時間))?/;

/** In 「30分300円（提携店は1時間無料）」, where the tariff ends and the other subject starts. */
function endOfTariff(text: string): number {
  const at = text.search(ANOTHER_SUBJECT);
  const end = at > 0 ? (PRICED_TARIFF.exec(text.slice(0, at))?.[0].length ?? 0) : 0;
  return /^(?:以上|引|分の)/.test(text.slice(end)) ? 0 : end;
}

/** A row is cut at its wide gaps, at the end of a sentence and before a footnote. */
function toClauses(row: Passage): Clause[] {
  const { text, glyphs } = row;
  const cuts = [0];
  for (let at = 1; at < text.length; at++) {
    const around = text.slice(at - 1, at + 1);
    const gap = glyphs[at]?.cell !== glyphs[at - 1]?.cell && !/[~:¥]|\d[分時円]/.test(around);
    const isAfterName =
      glyphs[at]?.spaced &&
      /(?:駐車場|パーキング|パーク)$/.test(text.slice(Math.max(0, at - 5), at)) &&
      /\d円|¥/.test(text.slice(at));
    const isSecondClause =
      text[at - 1] === '、' &&
      /^[^、は]*は.*、[^、]+は/.test(text) &&
      !/は、$/.test(text.slice(0, at)) &&
      /^[^、]+は/.test(text.slice(at));
    if (gap || isAfterName || isSecondClause || /^[。!]|[※*■●◆★]$/.test(around)) cuts.push(at);
  }
  return cuts.flatMap((from, index) => {
    const to = cuts[index + 1] ?? text.length;
    const middle = from + endOfTariff(text.slice(from, to));
    return [
      { passage: slice(row, from, middle), offset: from },
      { passage: slice(row, middle, to), offset: middle },
    ].filter(({ passage }) => passage.text.trim() !== '');
  });
}

const UNFINISHED = /(?:[はをがにでと]|^[^は]*、|は、|[^初め]の|場合|\d[~-]|時[~-])$/;
/** A heading whose figure stands in the next cell or on the next line. */
const NOTICE_HEADING = /^[(■●]?(?:営業|入出庫(?:可能)?|[入出]庫(?:可能)?|利用可能|開場|受付)時間\)?:?$/;
const BARE_PRICE = /^\D{0,4}[\d,]+円\D*$|^¥[\d,]+$/;

function continues(written: string, next: string): boolean {
  const text = written.trim();
  if (/^[※*■●◆★]/.test(next)) return false;
  if (NOTICE_HEADING.test(text)) return !/[円¥]/.test(next);
  if (OTHER_CHARGES.test(text)) return !/[円¥]|。$/.test(text) && (BARE_PRICE.test(next) || UNFINISHED.test(text));
  if (ANOTHER_SUBJECT.test(text) && !/無料|[。すん]$|パーキング|駐車場|さい/.test(text) && !/\d円\)?$/.test(text)) {
    return /[円¥]|無料/.test(next);
  }
  return UNFINISHED.test(text) && !/(?:ごと|毎)に$|ごと$|まで$/.test(text);
}

function joinWrapped(clauses: readonly Clause[]): Clause[] {
  const result: Clause[] = [];
  let previous = '';
  for (const clause of clauses) {
    const last = result.at(-1);
    const open =
      last &&
      last.passage.text.length < 200 &&
      continues(OTHER_CHARGES.test(last.passage.text) ? last.passage.text : previous, clause.passage.text);
    if (open) last.passage = concat(last.passage, clause.passage);
    else result.push({ ...clause });
    previous = clause.passage.text;
  }
  return result;
}

function toSentence({ passage, offset }: Clause): Sentence {
  const text = passage.text.trim();
  const row = passage.glyphs[0]?.row ?? 0;
  const order = row * ROW_STRIDE + offset;
  const found = recognise(passage, order);
  // A sentence that wraps is still one statement.
  const tokens = ofKind(found, 'price').length > 1 ? found : found.map((token) => ({ ...token, row }));
  const written = [...new Set(passage.glyphs.map(({ piece }) => piece))].map((piece) => piece.text).join(' ');
  return { text, written, tokens, order, lines: linesOfPassage(passage), topic: topicOf(text, tokens) };
}

const isEnglish = ({ text }: Sentence): boolean =>
  !/[ぁ-龠]/.test(text) && /[a-z]{3}/.test(text.replace(/min(?:ute)?s?|hours?|hrs|yen|max/g, ''));

/** English that only repeats the Japanese is set aside, so that it neither doubles a price nor heads the next row. */
function markGlosses(sentences: readonly Sentence[]): Sentence[] {
  const japanese = sentences.filter((one) => one.topic === 'tariff' && !isEnglish(one)).flatMap(({ tokens }) => tokens);
  if (!findKind(japanese, 'price')) return [...sentences];
  const isRepeated = (token: Token): boolean => japanese.some((other) => sameMeaning(other, token));
  const isGloss = ({ tokens }: Sentence): boolean =>
    ofKind(tokens, 'price', 'days', 'notDays', 'hours', 'length', 'repeats').every(isRepeated);
  return sentences.map((one) =>
    one.topic !== 'unsupported' && isEnglish(one) && isGloss(one) ? { ...one, topic: 'notice' } : one,
  );
}

/** The rows of a sign as sentences, each with its phrases and its topic. */
export const toSentences = (rows: readonly Piece[][]): Sentence[] =>
  markGlosses(joinWrapped(rows.flatMap((pieces, row) => toClauses(normaliseRow(pieces, row)))).map(toSentence));

const GENERIC_NAME =
  /時間貸し?|有料|コイン|お客様|一般|専用|駐車場|パーキング|料金表?|ご?案内|ご?利用|24時間|営業|coin|parking|hourly|rates?|fees?|[\s\d(){}・の]|^p/g;

/** The car park's name, if a sentence gives one. */
export function findName(sentences: readonly Sentence[]): Sentence | undefined {
  return sentences.find(
    ({ text, tokens, topic }) =>
      topic === 'notice' &&
      isName(text, tokens) &&
      !/会社|管理|運営|連絡|tel|[a-z]+ [a-z]+ [a-z]+ [a-z]/.test(text) &&
      text.replace(GENERIC_NAME, '').length > 1,
  );
}

/** The tariff's phrases, row by row. Small print that follows a price in its row gets a row of its own. */
export function toRows(sentences: readonly Sentence[]): Row[] {
  const rows: Row[] = [];
  for (const sentence of sentences) {
    const tokens = sentence.tokens.filter(({ kind }) => kind !== 'unknown' && kind !== 'number');
    if (sentence.topic !== 'tariff') continue;
    const isSmallPrint = isNote(tokens) && findKind(tokens, 'role', 'backdated') !== undefined;
    tokens.forEach((token, index) => {
      const last = rows.at(-1);
      const isNew =
        last?.tokens[0]?.row !== token.row ||
        (index === 0 && isSmallPrint && (last.tokens.some(isAnchor) || isNote(last.tokens)));
      if (isNew) rows.push({ tokens: [token], labels: [] });
      else last.tokens.push(token);
    });
  }
  return rows;
}
