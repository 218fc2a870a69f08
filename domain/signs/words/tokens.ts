import { everyDayMask } from '@/domain/fees/days';
import { lastsAllDay } from '@/domain/fees/periods';
import type { Piece } from '@/domain/text/layout';
import { type Glyph, linesOf, writtenText } from '@/domain/text/passage';

export interface Hours {
  startMin: number;
  /** From 1 to 1440. At or before `startMin`, the hours wrap past midnight. */
  endMin: number;
}

/** `open` and `closed` are in and out of the opening hours, and `rest` is 上記以外の時間. */
export type Daypart = 'day' | 'night' | 'lateNight' | 'morning' | 'evening' | 'open' | 'closed' | 'rest';

/** What a price may turn on that only the driver knows. */
export type Facet = 'vehicle' | 'visitor' | 'place' | 'bay' | 'occasion' | 'purchase';

export type Meaning =
  /** `bare` has lost its 円, and `off` is the size of a discount. */
  | { kind: 'price'; yen: number; form: 'plain' | 'bare' | 'off' }
  /** 最大料金なし, which stands where a cap's price would. */
  | { kind: 'noCap' }
  /** 30分, 30分ごと. */
  | { kind: 'length'; minutes: number; each: boolean }
  /** 3時間まで, 最初の1時間, 2時間目, 30分以内, 30分以内の出庫. */
  | { kind: 'until'; minutes: number; wording: 'upTo' | 'first' | 'next' | 'within' | 'leaving' }
  /** 3時間を超えると, 4日目以降. `excess` is the wording that speaks only of the time beyond. */
  | { kind: 'over'; minutes: number; excess: boolean }
  /** `spelt` is 終日, where the sign prints no figures. */
  | ({ kind: 'hours'; spelt: boolean } & Hours)
  | ({ kind: 'openingHours' } & Hours)
  | { kind: 'daypart'; part: Daypart }
  /** `days` has a bit for each of `DAY_NAMES`. `loose` is 休日, which may or may not take in Saturday. */
  | { kind: 'days'; days: number; sense: 'plain' | 'only' | 'except'; loose: boolean }
  | { kind: 'role'; role: 'cap' | 'rate' }
  /** 当日, 1日, 1回, 1泊. */
  | { kind: 'span'; span: 'date' | 'day' | 'visit' | 'overnight' }
  | { kind: 'stage'; stage: 'first' | 'next' | 'after' }
  /** 「24時間以降は通常料金」 names a length, `after`, and only implies that the cap holds once. */
  | { kind: 'repeats'; repeats: boolean; after?: number; implied: boolean }
  /** `usual` is what holds when nothing is special: 普通車, 一般, 通常期. */
  | { kind: 'case'; facet: Facet; usual: boolean }
  | { kind: 'added' | 'also' | 'backdated' | 'every' | 'except' | 'only' | 'none' }
  | { kind: 'open' | 'close' | 'comma' | 'slash' }
  | { kind: 'harmless' | 'unknown' };

export type Kind = Meaning['kind'];

/** Where on the sign a phrase stands. */
export interface Origin {
  /** Normalised. */
  text: string;
  /** As the sign spells it. */
  written: string;
  glyphs: readonly Glyph[];
  lines: number[];
  piece: Piece;
  row: number;
  /** Counts the wide gaps to its left in the row. */
  cell: number;
  x: number;
  /** Rises in reading order. */
  order: number;
  spaced: boolean;
  /** Whether its sentence is small print, with a ※ or a verb, and not a label. */
  prose: boolean;
  /** How far it stands from the phrase before it. */
  pause: Pause;
  /** The bracket that it stands in: one object for all the phrases of one bracket. */
  bracket: { shape: 'round' | 'square' } | null;
}

/** `aside` is the edge of a bracket that holds a price of its own. */
export const PAUSE = { slash: 0, space: 1, comma: 2, aside: 3, stop: 4 } as const;
export type Pause = (typeof PAUSE)[keyof typeof PAUSE];

export type Token<K extends Kind = Kind> = Meaning & { kind: K } & Origin;

export const is = <K extends Kind>(token: Token | undefined, ...kinds: K[]): token is Token<K> =>
  token !== undefined && kinds.includes(token.kind as K);

export const find = <K extends Kind>(tokens: readonly Token[], ...kinds: K[]): Token<K> | undefined =>
  tokens.find((token): token is Token<K> => kinds.includes(token.kind as K));

export const all = <K extends Kind>(tokens: readonly Token[], ...kinds: K[]): Token<K>[] =>
  tokens.filter((token): token is Token<K> => kinds.includes(token.kind as K));

/** What the other phrases describe. */
export type Anchor = Token<'price' | 'noCap'>;
export const isAnchor = (token: Token): token is Anchor => token.kind === 'price' || token.kind === 'noCap';
export const hasAnchor = (tokens: readonly Token[]): boolean => tokens.some(isAnchor);

export const isPunctuation = (token: Token): boolean => is(token, 'open', 'close', 'comma', 'slash');
export const isSilent = (token: Token): boolean => token.kind === 'harmless' || isPunctuation(token);

export const saysCap = (tokens: readonly Token[]): boolean => all(tokens, 'role').some(({ role }) => role === 'cap');

/** Whether the phrases narrow a price that stands elsewhere, as 「1回限り」 and 「土日祝を除く」 do. */
export const isProviso = (tokens: readonly Token[]): boolean =>
  tokens.some((token) => token.kind === 'repeats' || (is(token, 'days') && token.sense !== 'plain'));

/** 全日 and 終日, which rule nothing out. */
export const holdsEverywhere = (token: Token): boolean =>
  is(token, 'days') ? token.days === everyDayMask(true) : is(token, 'hours') && lastsAllDay(token);

export const holdsMinute = ({ startMin, endMin }: Hours, minute: number): boolean =>
  startMin < endMin ? minute >= startMin && minute < endMin : minute >= startMin || minute < endMin;

/** A price has one label at most in each slot. */
export const slotOf = (token: Token): string => (token.kind === 'case' ? token.facet : token.kind);

const VALUE_FIELDS = ['yen', 'minutes', 'startMin', 'endMin', 'part', 'days', 'role', 'span', 'stage', 'repeats'];

/** Equal for phrases that say the same thing, however they are worded. */
export function meaningOf(token: Token): string {
  if (token.kind === 'case') return token.text;
  return token.kind + VALUE_FIELDS.map((field) => Reflect.get(token, field)).join();
}

/** The stretch of the sign from the first of the phrases to the last, piece by piece. */
export const writtenAs = (tokens: readonly Token[]): string =>
  writtenText([...tokens].sort((a, b) => a.order - b.order).flatMap(({ glyphs }) => glyphs));

/** The same words in the same place, taken to mean something else. */
export function withMeaning(token: Token, meaning: Meaning): Token {
  const { text, written, glyphs, lines, piece, row, cell, x, order, spaced, prose, pause, bracket } = token;
  return { ...meaning, text, written, glyphs, lines, piece, row, cell, x, order, spaced, prose, pause, bracket };
}

/** Phrases that follow one another as one. */
export function merge(tokens: readonly Token[], meaning: Meaning): Token {
  const [first, last] = [tokens[0] as Token, tokens.at(-1) as Token];
  return {
    ...withMeaning(first, meaning),
    text: tokens.map(({ text }) => text).join(''),
    written: writtenAs(tokens),
    glyphs: tokens.flatMap(({ glyphs }) => glyphs),
    lines: linesOf(tokens),
    x: (first.x + last.x) / 2,
  };
}
