import type { TextLine } from '@/domain/text/lines';
import { formatClock, formatDate, formatDayClock, formatDuration, formatMoment } from '@/utils/format';
import { DAY_MS, jstDay, jstFields } from '@/utils/jst';

import type { TicketReading } from './readTicket';

/** What a ticket's reading lets the app put to the driver. */
export type TicketOffer =
  | { kind: 'none' }
  /** `note` says what was not on the ticket. */
  | { kind: 'time'; at: number; note?: string }
  /** No time is filled in until the driver picks one, or types another. */
  | { kind: 'question'; title: string; text: string; choices: { label: string; at: number }[] };

const NOT_PRINTED = { date: '駐車券に日付がありません。', year: '駐車券に年がありません。' };

function askAhead(at: number, missing: TicketReading['missing'], now: number): TicketOffer {
  const dayBefore = missing === 'date' ? [{ label: `昨日の${formatClock(at)}`, at: at - DAY_MS }] : [];
  return {
    kind: 'question',
    title: `駐車券の時刻（${formatClock(at)}）が、いまより少し先です`,
    text: `${missing ? NOT_PRINTED[missing] : ''}発券機の時計が進んでいるかもしれません。入庫したのはいつですか？`,
    choices: [{ label: 'たったいま', at: now }, ...dayBefore],
  };
}

const askFarAhead = (at: number, now: number): TicketOffer => ({
  kind: 'question',
  title: `駐車券の時刻（${formatMoment(at, now)}）が、いまより先です`,
  text: '読み違いかもしれません。たったいまの入庫でなければ、下の欄に入力してください。',
  choices: [{ label: 'たったいま', at: now }],
});

function askEarlier(at: number, missing: 'date' | 'year', now: number): TicketOffer {
  const day = missing === 'date' && jstDay(now) - jstDay(at) === 1 ? '昨日' : formatDate(at);
  return {
    kind: 'question',
    title: `入庫は${day}の${formatClock(at)}ですか？`,
    text: `${NOT_PRINTED[missing]}その場合、駐車時間は${formatDuration(now - at)}です。違うときは下の欄に入力してください。`,
    choices: [{ label: `${day}の${formatClock(at)}`, at }],
  };
}

/** A time is filled in unasked only when it was read clearly, and what the ticket leaves out is today or this year. */
export function offerFrom(reading: TicketReading, lines: readonly TextLine[], now: number): TicketOffer {
  const { enteredAt: at, nearFuture, missing } = reading;
  if (nearFuture !== undefined) return askAhead(nearFuture, missing, now);
  if (at === null) return { kind: 'none' };
  if (at > now) return askFarAhead(at, now);
  const isCurrent = missing === 'date' ? jstDay(at) === jstDay(now) : jstFields(at).year === jstFields(now).year;
  if (missing && !isCurrent) return askEarlier(at, missing, now);
  const note = missing && `${NOT_PRINTED[missing]}${missing === 'date' ? '今日' : '今年'}として入力しました。`;
  if (!reading.lines.some((line) => lines[line]?.doubtful)) return { kind: 'time', at, note };
  return {
    kind: 'question',
    title: '時刻がはっきり読めませんでした',
    text: `${missing ? NOT_PRINTED[missing] : ''}駐車券と見比べて、違うときは下の欄に入力してください。`,
    choices: [{ label: `${formatDayClock(at, now)}で合っている`, at }],
  };
}
