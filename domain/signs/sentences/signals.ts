/** What a sentence's words and phrases show of its subject. */
import { all, find, is, isProviso, type Kind, saysCap, slotOf, type Token } from '../words/tokens';
import type { Clause } from './clauses';
import * as words from './subjects';

export interface Subject extends Clause {
  /** Whether it is part of a sentence that holds a price. */
  besidePrice: boolean;
}

/** A price for less time than this is a rate, whatever the sentence is about. */
const SHORTEST_CAP = 180;
/** Phrases that any notice may hold. */
const INERT: Kind[] = ['unknown', 'only', 'except', 'none', 'every', 'openingHours'];

export const isPriced = ({ tokens }: Clause): boolean =>
  tokens.some((token) => token.kind === 'noCap' || (is(token, 'price') && token.form !== 'bare'));
export const isUnderstood = ({ tokens }: Clause): boolean => !find(tokens, 'unknown');

const changesFee = ({ text }: Clause): boolean => words.FEE_CHANGE.test(text.replace(/通話料?無料/, ''));
const holdsRate = (clause: Clause): boolean =>
  isPriced(clause) && all(clause.tokens, 'length', 'until').some(({ minutes }) => minutes < SHORTEST_CAP);
const narrowsCap = (token: Token): boolean =>
  token.kind === 'noCap' || (is(token, 'repeats') ? !token.repeats : isProviso([token]));

/** 「特定日は現地の表示をご確認ください」: some days or hours have prices that are not on this sign. */
export const pointsElsewhere = ({ text, tokens }: Clause): boolean =>
  /料金|表示|看板/.test(text) &&
  /確認|お確かめ|ご覧|優先/.test(text) &&
  !find(tokens, 'price') &&
  tokens.some((token) => ['days', 'daypart', 'occasion'].includes(slotOf(token)));

export function isSmallPrint({ text, tokens }: Clause): boolean {
  if (find(tokens, 'price') || (find(tokens, 'repeats') && !find(tokens, 'unknown'))) return false;
  return (
    words.WHERE_NO_CAP.test(text) ||
    (!tokens.some(narrowsCap) && words.SMALL_PRINT.some((pattern) => pattern.test(text)))
  );
}

/** Whether the whole of it is about a sum that an ordinary stay never owes. */
export function isAboutOtherSums(clause: Clause): boolean {
  const { text, tokens, order } = clause;
  const subject = [words.PENALTIES, words.CONTRACTS, words.CASH].find((pattern) => pattern.test(text));
  if (!subject || holdsRate(clause) || /除[くき]|以外/.test(text)) return false;
  const before = tokens.filter((token) => token.order < order + text.search(subject));
  if (isPriced({ ...clause, tokens: before }) || before.some(narrowsCap)) return false;
  return subject === words.PENALTIES || !saysCap(tokens);
}

export function isLimit(clause: Clause): boolean {
  const { text, tokens } = clause;
  const isOnlyLength = tokens.every((token) => is(token, 'length', 'until', 'over', 'role', 'span', ...INERT));
  const isSentence = !isUnderstood(clause) || /は|ます|ください|連続|駐車(?:可能)?時間|^最大/.test(text);
  return (
    isOnlyLength &&
    isSentence &&
    all(tokens, 'length', 'until', 'over').length > 0 &&
    words.LIMIT.test(text) &&
    !words.NOT_A_LIMIT.test(text)
  );
}

/** Whether it narrows some price in words that no rule reads. */
export function isUnreadCondition(clause: Clause): boolean {
  const { text, tokens } = clause;
  const isRead = isUnderstood(clause) && tokens.length > 0;
  if (isRead || words.DISCOUNTS.test(text) || (find(tokens, 'case') && changesFee(clause))) return false;
  if (words.ALWAYS_CONDITIONS.test(text)) return true;
  const saysOnly = find(tokens, 'only') !== undefined && !words.HARMLESS_ONLY.test(text);
  return !words.REQUEST.test(text) && (saysOnly || words.CONDITIONS.test(text));
}

export function givesOpeningHours(clause: Clause): boolean {
  const { text, tokens } = clause;
  const isConditional =
    find(tokens, 'repeats', 'span', 'until') ??
    (changesFee(clause) || (is(tokens[0], 'case') && /^\W?[入出]/.test(text)) || /場合|限[りる定]|料金/.test(text));
  return words.OPENING_HOURS.test(text) && /\d(?::\d|時)|のみ営業/.test(text) && !isConditional;
}

export const barsVehicle = (clause: Clause): boolean =>
  words.REFUSAL.test(clause.text) && clause.tokens.some((token) => slotOf(token) === 'vehicle') && !changesFee(clause);

export function isUnpricedCase(clause: Clause): boolean {
  const { text, tokens } = clause;
  const saysMore = find(tokens, 'unknown', 'except', 'none', 'only') !== undefined || /は|ます|別料金|特別/.test(text);
  return (
    saysMore && find(tokens, 'case') !== undefined && (changesFee(clause) || /除[くき]|料金[がはをと]|変わ/.test(text))
  );
}

export const countsBays = ({ text, tokens }: Clause): boolean =>
  words.BAYS.test(text) && tokens.every((token) => is(token, 'case', 'unknown', 'added'));

export function isNote({ text, tokens, besidePrice }: Subject): boolean {
  if (find(tokens, 'backdated')) return true;
  const isSentence = /は|ます|です|[昼夜間]=/.test(text);
  if (besidePrice) return isProviso(tokens) && Boolean(find(tokens, 'every') ?? (saysCap(tokens) && isSentence));
  const defines =
    all(tokens, 'daypart').length > 1 &&
    find(tokens, 'hours') &&
    tokens.every(({ bracket }) => bracket === tokens[0]?.bracket && bracket);
  if (isSentence || defines || (isProviso(tokens) && /^[※*]|^\(?注/.test(text))) return true;
  return find(tokens, 'repeats') !== undefined && !saysCap(tokens) && tokens.every(({ bracket }) => !bracket);
}

export function isName(subject: Subject): boolean {
  const { text, tokens, besidePrice } = subject;
  // The 日月 of 三日月 is no list of days.
  const couldName = (token: Token): boolean =>
    is(token, 'unknown') || slotOf(token) === 'place' || /^(?:.|[月火水木金][月火水木金日]|日月)$/.test(token.text);
  const isSentence = words.POLITE.test(text) || changesFee(subject) || /[はを]/.test(text.replace(/^[ぁ-ん]+/, ''));
  return (besidePrice ? /駐車場$/ : words.CAR_PARK).test(text) && tokens.every(couldName) && !isSentence;
}

export function isKnownNotice(subject: Subject): boolean {
  const { text, tokens, besidePrice } = subject;
  if (changesFee(subject) || (besidePrice && /場合|限[りる定]|なら|時のみ|の方|要/.test(text))) return false;
  const phrases = tokens.filter((token) => !is(token, 'price', ...INERT));
  return words.NOTICES.some(
    ([pattern, kinds]) => pattern.test(text) && phrases.every(({ kind }) => kinds.includes(kind)),
  );
}

export const mayBearOnFee = ({ text, tokens }: Clause): boolean =>
  find(tokens, 'days', 'hours', 'length', 'until', 'over', 'role', 'repeats', 'only', 'except') !== undefined ||
  words.MONEY_WORDS.test(text.replace(words.TITLES, '')) ||
  words.TARIFF_SCRAPS.test(text);
