import type { Piece } from '@/domain/text/layout';
import { DAY_MINUTES } from '@/utils/jst';

import type { LineRefs } from './draft';

/** What a phrase can mean, and what its `value` holds. */
export type Kind =
  /** Yen; 無料 is 0. */
  | 'price'
  /** なし, 対象外, or a dash where a price would stand. */
  | 'none'
  /** The bits of `DAY_BITS`. `notDays` is 〜を除く. */
  | 'days'
  | 'notDays'
  /** From minute `value` of the day to minute `to`. */
  | 'hours'
  /** 終日, オールタイム. */
  | 'allDay'
  /** 0 for 昼間, 1 for 夜間, then 深夜, 早朝 and 夕方. */
  | 'daypart'
  /** Minutes. `over` is 〜を超えて. */
  | 'length'
  | 'over'
  /** 当日; and 1日, which may or may not be the same. */
  | 'calendarDay'
  | 'oneDay'
  /** 1 for 最大料金, 0 for 通常料金. */
  | 'role'
  /** 1 for 繰り返し, 0 for 1回限り. */
  | 'repeats'
  /** A kind of vehicle or a set of bays, named by `text`. */
  | 'group'
  /** 最初の, 以降, 入庫後, 入庫時から課金. */
  | 'first'
  | 'after'
  | 'entry'
  | 'backdated'
  /** Words that only modify their neighbours. */
  | 'except'
  | 'only'
  | 'filler'
  /** A figure or words that are not understood. */
  | 'number'
  | 'unknown';

/** まで, 以内, ごと and 出庫 after a length; 休日, which may leave Saturday out; のみ after days; a price with no 円. */
export type Mark = 'until' | 'within' | 'each' | 'exit' | 'loose' | 'only' | 'bare';

export interface Meaning {
  kind: Kind;
  value: number;
  to?: number;
  marks?: Mark[];
}

export interface Token extends Meaning {
  text: string;
  lines: LineRefs;
  piece: Piece;
  row: number;
  cell: number;
  x: number;
  /** Rises in reading order. */
  order: number;
  spaced: boolean;
  bracketed: boolean;
  /** From a footnote or a full sentence, which speaks of other rows and never heads one. */
  prose: boolean;
}

/** The tokens that are level with one another. */
export interface Row {
  tokens: Token[];
  /** From merged cells to the left. */
  labels: Token[];
  /** Whether this is a merged cell beside other rows, so that it does not continue the row above. */
  apart?: boolean;
}

export const isAnchor = ({ kind }: Token): boolean => kind === 'price' || kind === 'none';

/** Phrases of one slot cannot both describe one price. */
export const slotOf = (token: Token): Kind =>
  isAnchor(token) ? 'price' : token.kind === 'allDay' ? 'hours' : token.kind;

export const hasMark = (token: Meaning | undefined, ...marks: Mark[]): boolean =>
  token?.marks?.some((mark) => marks.includes(mark)) ?? false;

export const findKind = (tokens: readonly Token[], ...kinds: Kind[]): Token | undefined =>
  tokens.find(({ kind }) => kinds.includes(kind));

export const ofKind = (tokens: readonly Token[], ...kinds: Kind[]): Token[] =>
  tokens.filter(({ kind }) => kinds.includes(kind));

export const sameMeaning = (a: Token, b: Token): boolean =>
  a.kind === b.kind && a.value === b.value && a.to === b.to && (a.kind !== 'group' || a.text === b.text);

export const isWholeDay = ({ kind, value, to }: Token): boolean =>
  kind === 'allDay' || (kind === 'hours' && value === (to ?? 0) % DAY_MINUTES);

/** No cap is as short as this many minutes unless it says so, and no unit is longer. */
const LONGEST_UNIT = 179;

export const isUnitLength = ({ kind, value }: Token): boolean => kind === 'length' && value <= LONGEST_UNIT;

export const saysCap = (tokens: readonly Token[]): boolean =>
  tokens.some(({ kind, value }) => kind === 'role' && value === 1);

/** 繰り返し, 平日のみ, 土日祝を除く: a condition on a price that stands elsewhere. */
export const isCondition = (token: Token): boolean =>
  token.kind === 'repeats' || token.kind === 'notDays' || hasMark(token, 'only');

/** Whether a row without a price comments on other rows, where a heading would introduce them. */
export const isNote = (tokens: readonly Token[]): boolean =>
  !tokens.some(isAnchor) && (tokens.some(({ prose }) => prose) || tokens.every(isCondition));

/** The kinds that say over what stretch a price counts. */
export const SPAN_KINDS: Kind[] = ['hours', 'allDay', 'daypart', 'length', 'calendarDay', 'oneDay'];
