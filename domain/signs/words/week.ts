/** Days of the week, as masks of day kinds. */
import { DAY_KIND, everyDayMask, maskOf } from '@/domain/fees/days';

import { DASH } from './clock';
import { english, type Phrase, phrase } from './phrase';
import type { Meaning } from './tokens';

export const { sat: SATURDAY, sun: SUNDAY, holiday: HOLIDAY } = DAY_KIND;
export const MON_TO_FRI = maskOf('weekday');
export const WEEK = everyDayMask(false);
export const EVERY_DAY = everyDayMask(true);

const LETTERS = '月火水木金土日';
const ENGLISH_DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const DAY = `(?:[${LETTERS}](?:曜日?)?|(?<![a-z])(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:days?)?\\.?(?![a-z]))`;
const BETWEEN_DAYS = new RegExp(DASH);

export const plainDays = (days: number): Extract<Meaning, { kind: 'days' }> => ({
  kind: 'days',
  days,
  sense: 'plain',
  loose: false,
});

function readRun(text: string): Meaning {
  const [from = 0, to = from] = text
    .split(BETWEEN_DAYS)
    .map((name) => Math.max(LETTERS.indexOf(name.charAt(0)), ENGLISH_DAYS.indexOf(name.slice(0, 3))));
  let days = 1 << to;
  for (let day = from; day !== to; day = (day + 1) % 7) days |= 1 << day;
  return plainDays(days);
}

export const WEEK_PHRASES: Phrase[] = [
  phrase(
    'every day',
    '全曜日',
    plainDays(EVERY_DAY),
    '全日|毎日|全曜日|^共通|(?:上記|それ)以外(?:の曜?日)?(?!の)|その他の曜?日',
    english('every ?day|all days'),
  ),
  phrase('weekdays', '平日', plainDays(MON_TO_FRI), '平日|ウィークデ[ーイ]', english('weekdays?')),
  phrase(
    'holidays',
    '祝祭日',
    plainDays(HOLIDAY),
    '祝(?:祭日?|休日|日)?(?!前)|祭日|振替休日|振休|国民の[祝休]日',
    english('(?:public |national )?hol(?:iday)?s?'),
  ),
  phrase('the weekend', '週末', plainDays(SATURDAY | SUNDAY), '週末', english('weekends?')),
  phrase('days off', '休日', { ...plainDays(SATURDAY | SUNDAY | HOLIDAY), loose: true }, '休祝?日'),
  phrase(
    'days with nothing between them',
    '土日祝',
    (text) =>
      plainDays(
        [...text.replace(/祝.*|休.*/, '')].reduce(
          (days, letter) => days | (1 << LETTERS.indexOf(letter)),
          /[祝休]/.test(text) ? HOLIDAY : 0,
        ) | (text.includes('休') ? SUNDAY : 0),
      ),
    '(?<!料)(?:(?:金?土日|金土)(?![曜~-])(?:祝(?:祭?日)?)?|日祝(?:祭?日)?|土休日)',
  ),
  phrase('as well', '土曜も', { kind: 'also' }, '(?<=[日祝曜土金末])(?:で?も(?:含[むみめ])?|[をは]?含[むみめ])'),
  phrase('a day or a run of days', '月曜から金曜', readRun, `(?!金額|(?<=料)金)${DAY}(?:${DASH}${DAY}(?:まで)?)?`),
];
