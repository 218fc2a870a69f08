/** The days and hours that a term holds for, in the words of a plan. */
import { DAY_MASKS, SATURDAY, SUNDAY_OR_HOLIDAY, WEEKDAY } from './dayMasks';
import { NAMED_DAY_TYPES as DAY_TYPES, type NamedDayType as DayType } from '@/domain/fees/rules';

import type { Inquiry } from './inquiry';
import { distinct, phrasesOf, type Term } from './terms';
import { DAY_BITS } from './timeWords';
import { findKind, hasMark, ofKind, type Token } from './tokens';

const { weekdays, saturday, sunday, holiday, every } = DAY_BITS;

/** The day types that add up to a mask of day kinds. None means Saturday alone. */
export function dayTypesOf(mask: number): DayType[] {
  const exact = DAY_TYPES.find((dayType) => DAY_MASKS[dayType] === mask);
  if (exact) return [exact];
  return mask === (WEEKDAY | SUNDAY_OR_HOLIDAY) ? ['weekday', 'sundayHoliday'] : [];
}

/** Reads days and hours in the light of the whole sign, which may say what 休日 or 夜間 means. */
export class Calendar {
  /** The phrases that have served to define a word. */
  readonly consulted: Token[] = [];
  private readonly tokens: readonly Token[];
  private readonly inquiry: Inquiry;

  constructor(tokens: readonly Token[], inquiry: Inquiry) {
    this.tokens = tokens;
    this.inquiry = inquiry;
  }

  /** Whether some list of days on the sign, short of "every day", names this day. */
  names(day: number): boolean {
    return ofKind(this.tokens, 'days', 'notDays').some(
      (token) => token.value !== every && (token.value & day) !== 0 && !hasMark(token, 'loose'),
    );
  }

  private bitsOf(token: Token): number {
    if (hasMark(token, 'loose')) {
      const hasOwnSaturday = ofKind(this.tokens, 'days').some(
        ({ value }) => (value & (saturday | sunday)) === saturday,
      );
      return hasOwnSaturday ? token.value & ~saturday : token.value;
    }
    // 「平日（月〜土）」 anywhere on the sign says what 平日 means everywhere on it.
    const isDefined = (other: Token, index: number): boolean =>
      other.text === '平日' &&
      this.tokens[index + 1]?.value === (weekdays | saturday) &&
      this.tokens[index + 1]?.bracketed === true;
    return token.text === '平日' && this.tokens.some(isDefined) ? weekdays | saturday : token.value;
  }

  /** The kinds of day that some phrases name, as in `DAY_MASKS`; null where a plan cannot tell those days apart. */
  maskOf(phrases: readonly Token[]): number | null {
    const listed = ofKind(phrases, 'days');
    const excluded = ofKind(phrases, 'notDays');
    const about = [...listed, ...excluded];
    const explained = listed.filter(({ bracketed }) => bracketed);
    const named = (explained.length > 0 ? explained : listed).reduce((bits, token) => bits | this.bitsOf(token), 0);
    let bits = excluded.reduce((rest, token) => rest & ~this.bitsOf(token), named || every);
    if (((bits & sunday) === 0) !== ((bits & holiday) === 0)) {
      const answer = this.names(holiday)
        ? 'apart'
        : this.inquiry.ask({
            id: 'holidays',
            text: (quoted) => `${quoted}に祝日の記載がありません。祝日は日曜日と同じ料金ですか？`,
            about,
            choices: { same: '日曜日と同じ', apart: '違う（金額は表示しない）' },
          });
      if (answer === 'apart') this.inquiry.refuse(about);
      bits = bits & sunday ? bits | holiday : bits & ~holiday;
    }
    if (bits === 0 || ((bits & weekdays) !== 0 && (bits & weekdays) !== weekdays)) {
      this.inquiry.refuse(about);
      return null;
    }
    return (bits & weekdays ? WEEKDAY : 0) | (bits & saturday ? SATURDAY : 0) | (bits & sunday ? SUNDAY_OR_HOLIDAY : 0);
  }

  /** The hours that the sign gives next to a word such as 夜間, wherever it does. */
  private definitionsOf(daypart: Token, terms: readonly Term[]): Token[] {
    const isSame = (token: Token | undefined): boolean => token?.kind === 'daypart' && token.value === daypart.value;
    const inTerms = terms.flatMap(({ said }) => (said.some(isSame) ? ofKind(said, 'hours') : []));
    const inNotes = this.tokens.filter(
      (token, index) =>
        token.kind === 'hours' && isSame(this.tokens[index - 1]) && this.tokens[index - 1]?.row === token.row,
    );
    return [...inTerms, ...inNotes];
  }

  /** The hours of a term: its own, or those of its 昼間 or 夜間 if the sign gives them one way only. */
  hoursOf(term: Term, terms: readonly Term[]): Token[] {
    const own = distinct(ofKind(phrasesOf(term), 'hours'));
    const daypart = findKind(phrasesOf(term), 'daypart');
    if (own.length > 0 || !daypart) return own;
    const defined = distinct(this.definitionsOf(daypart, terms));
    if (defined.length !== 1) return [];
    this.consulted.push(...defined);
    return defined;
  }
}
