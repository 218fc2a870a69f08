/** Small print about caps: 繰り返し, 1回限り, 平日のみ, 土日祝は適用なし. */
import { DAY_MASKS } from './dayMasks';
import type { CapSpan } from '@/domain/fees/rules';
import { linesOf } from '@/domain/text/passage';

import type { Note } from './attach';
import type { Calendar } from './calendar';
import type { LineRefs } from './draft';
import type { Inquiry } from './inquiry';
import { phrase, phrasesOf, type Term, wordsOf } from './terms';
import { findKind, hasMark, isCondition, ofKind, sameMeaning, saysCap, type Token } from './tokens';

export interface CapReading {
  term: Term;
  span: CapSpan | null;
  /** The kinds of day that it holds on. */
  mask: number;
  repeats: boolean | undefined;
  lines: LineRefs;
}

const subjectOf = (tokens: readonly Token[]): Token[] =>
  ofKind(tokens, 'length', 'daypart', 'hours', 'calendarDay', 'oneDay');

function isAbout({ term, span }: CapReading, subject: Token): boolean {
  if (phrasesOf(term).some((token) => sameMeaning(token, subject))) return true;
  if (subject.kind !== 'daypart' || subject.value > 1 || span?.kind !== 'window' || phrase(term, 'daypart'))
    return false;
  return span.windowEndMin <= span.windowStartMin === (subject.value === 1);
}

/** The caps that a note names, or else those that it stands under; undefined if the driver has yet to say. */
function targetsOf(
  note: Note,
  since: number,
  isAlone: boolean,
  caps: readonly CapReading[],
  inquiry: Inquiry,
): CapReading[] | undefined {
  const subject = subjectOf(note.tokens);
  if (subject.length > 0) return caps.filter((cap) => subject.some((token) => isAbout(cap, token)));
  const above = caps.filter(({ term }) => term.position >= since && term.position < note.position);
  const last = above.at(-1);
  if (
    !last ||
    (saysCap(note.tokens) && isAlone && (above.length === caps.length || findKind(note.tokens, 'repeats')?.value !== 0))
  )
    return [...caps];
  const isOneKind = above.every(({ span }) => JSON.stringify(span) === JSON.stringify(last.span));
  const repeats = findKind(note.tokens, 'repeats')?.value;
  const isSettled = isOneKind && (above.length === caps.length || !saysCap(note.tokens) || !isAlone);
  if (isSettled || repeats === 1 || (saysCap(note.tokens) && !isAlone)) return above;
  const answer = inquiry.ask({
    id: `about-${note.tokens[0]?.order}`,
    text: (quoted) => `${quoted}は、どの最大料金についての条件ですか？`,
    about: note.tokens,
    choices: { all: 'すべての最大料金', last: `「${inquiry.wordsOf(last.lines)}」だけ` },
  });
  return answer && (answer === 'all' ? [...caps] : [last]);
}

/** False if the note says more than can be applied. */
function applyNote({ tokens }: Note, targets: readonly CapReading[], calendar: Calendar): boolean {
  const repeats = ofKind(tokens, 'repeats');
  const days = ofKind(tokens, 'days', 'notDays');
  const mask = calendar.maskOf(days) ?? DAY_MASKS.all;
  const restricts = days.some(isCondition) || repeats.length === 0;
  const affected = targets.filter((cap) => restricts || (cap.mask & mask) === cap.mask);
  if (affected.length === 0 || new Set(repeats.map(({ value }) => value)).size > 1) return false;
  if (restricts && affected.some((cap) => (cap.mask & mask) === 0)) return false;
  for (const cap of affected) {
    if (restricts) cap.mask &= mask;
    if (repeats[0]) cap.repeats ??= repeats[0].value === 1;
    cap.lines = linesOf([cap, ...tokens]);
  }
  return true;
}

/** 「土日祝 最大料金なし」. False if it contradicts a cap or is not about caps. */
function applyNone(term: Term, caps: readonly CapReading[], calendar: Calendar): boolean {
  const tokens = phrasesOf(term);
  if (/^[-ー×/]+$/.test(term.anchor.text)) return true;
  if (!saysCap(tokens) && !/適用|対象|料金|設定/.test(term.anchor.text)) return false;
  const subject = subjectOf(term.said);
  const mask = calendar.maskOf(tokens) ?? 0;
  const affected = caps.filter(
    (cap) => cap.mask & mask && (subject.length === 0 || subject.some((token) => isAbout(cap, token))),
  );
  const isByHours = findKind(subject, 'hours', 'daypart') !== undefined;
  if (
    isByHours &&
    term.anchor.prose &&
    caps.some((cap) => cap.mask & mask && cap.span?.kind !== 'window') &&
    affected.length === 0
  )
    return false;
  if (affected.some((cap) => (cap.mask & ~mask) === 0)) return false;
  for (const cap of affected) {
    cap.mask &= ~mask;
    cap.lines = linesOf([cap, ...wordsOf(term)]);
  }
  return true;
}

/** Applies the notes to `caps`, and gives the phrases that it has accounted for. */
export function applySmallPrint(
  caps: readonly CapReading[],
  terms: readonly Term[],
  notes: readonly Note[],
  calendar: Calendar,
  inquiry: Inquiry,
): Token[] {
  for (const term of terms) {
    if (term.type === 'none' && !applyNone(term, caps, calendar)) inquiry.askUnclear(term.anchor.order, wordsOf(term));
  }
  const isRepeat = ({ tokens }: Note): boolean => findKind(tokens, 'repeats') !== undefined;
  const limiting = notes.filter(
    ({ tokens }) =>
      tokens.some(isCondition) || (saysCap(tokens) && findKind(tokens, 'days') && tokens.some(({ prose }) => prose)),
  );
  // A note that names its cap goes before one that speaks of them all.
  const named = limiting.filter(({ tokens }) => subjectOf(tokens).length > 0);
  return [...named, ...limiting.filter((note) => !named.includes(note))].flatMap((note) => {
    const siblings = limiting.filter((other) => isRepeat(other) === isRepeat(note) && other.position !== note.position);
    const since = Math.max(
      0,
      ...siblings.map(({ position }) => position).filter((position) => position < note.position),
    );
    const targets = targetsOf(note, since, siblings.length === 0, caps, inquiry);
    if (!targets) return note.tokens;
    const isUnderstood =
      !findKind(note.tokens, 'group', 'except') &&
      (!findKind(note.tokens, 'only') || isRepeat(note) || hasMark(findKind(note.tokens, 'days'), 'only'));
    return isUnderstood && applyNote(note, targets, calendar) ? note.tokens : [];
  });
}
