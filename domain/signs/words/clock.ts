/** Times of day. */
import { DAY_MINUTES, modulo } from '@/utils/jst';

import { anyOf, english, type Phrase, phrase } from './phrase';
import type { Daypart, Hours, Meaning } from './tokens';

const AHEAD = '(?:翌日?の?|当日)?(?:午前|午後|早朝|深夜|夕方|朝|昼|夜|[ap]\\.?m\\.? ?)?';
const BEHIND = '(?: ?[ap]\\.?m\\.?(?![a-z]| ?\\d\\d?:\\d\\d[~-]))';
const PRICE_NEXT = '(?:/|(?:まで)?(?:ごと|毎)に?|につき|あたり)? ?(?:¥|[\\d,]{1,7}円)';
/** In 「22時30分200円」 the minutes are the unit of the price, not part of the time. */
const MINUTES = `(?:半|\\d\\d?分(?!${PRICE_NEXT})| \\d\\d?分(?=[~)-]|から|最大| ?\\d{1,3}(?:分|時間)))`;
const CLOCK = `(?:${AHEAD}\\d\\d?(?:[:.]\\d\\d(?!\\d(?!\\d?\\d?(?:分|時間)))${BEHIND}?|時(?!間)${MINUTES}?|${BEHIND})|[ap]m ?\\d\\d?(?![\\d:時])|正午)`;
export const DASH = '(?:[~-]{1,2}|から|より| ?to ?)';

/** `8:00~20:00`, `午前8時から翌1時半まで`, `8-18時`. A 昼 or a 夜 in front is a name of its own, unless the hour needs it. */
const HOURS = `(?!昼(?!(?:[1-5]|12)時)|夜(?!(?:[5-9]|1[0-2])時))(?:${CLOCK}|${AHEAD}\\d\\d?(?=[~-]翌?\\d\\d?時))${DASH}${CLOCK}(?:まで|以内)?(?:の間)?`;

const AFTERNOON: [words: RegExp, toHour: (written: number) => number][] = [
  [/午後|p\.?m|夕方/, (hour) => (hour < 12 ? hour + 12 : hour)],
  [/午前|a\.?m/, (hour) => (hour === 12 ? 0 : hour)],
  [/夜/, (hour) => (hour >= 5 && hour <= 12 ? hour + 12 : hour)],
  [/昼/, (hour) => (hour <= 5 ? hour + 12 : hour)],
];
const LAST_HOUR = 33;

function readClock(text: string): number | null {
  if (text.startsWith('正午')) return DAY_MINUTES / 2;
  const [written = 0, minutes = text.includes('半') ? 30 : 0] = (text.match(/\d+/g) ?? []).map(Number);
  const hour = AFTERNOON.find(([words]) => words.test(text))?.[1](written) ?? written;
  return hour > LAST_HOUR || minutes > 59 ? null : (hour * 60 + minutes) % DAY_MINUTES;
}

const BETWEEN_CLOCKS = new RegExp(DASH);

function readHours(text: string): Hours | null {
  const [from = '', to = ''] = text.split(BETWEEN_CLOCKS);
  const start = readClock(from);
  const end = readClock(to);
  if (start === null || end === null) return null;
  // 「8:00~19:59」 runs up to 20:00, and 「8:01~」 from 8:00.
  return { startMin: start % 10 === 1 ? start - 1 : start, endMin: (end % 10 === 9 ? end + 1 : end) || DAY_MINUTES };
}

const OPENING = anyOf(
  '(?:営業|ご?利用|開場|開放|供用|開門|開館|開園|入出庫|入出場|入庫|入場|出庫|出場|受付|駐車(?=可能))(?:可能|できる)?時間帯?',
  '(?:入出庫|入出場|入[庫場車]|出[庫場車]|[入出]口(?:ゲート)?|ゲート)(?:可能|のみ)?',
  '営業|(?<![ぁ-龠])利用',
  english('open|hours'),
);
const ONLY_HOURS = new RegExp(HOURS);
const MIDNIGHT = '(?:深夜|夜|午前)?(?:24(?:時(?!間)|:00)|23(?:時59分|:59)|(?<!\\d)0?0(?:時|:00))';
const CUT_OFF = '(?:切り?替わ?[えりる]?|リセット|締め?|区切り|更新|加算)';

const ENTRY: Meaning = { kind: 'case', facet: 'occasion', usual: false };
/** Hours of entry that are no longer than this are an early bird's condition, and not the gate's. */
const SHORTEST_OPENING = 6 * 60;

const daypart = (part: Daypart, example: string, ...patterns: string[]): Phrase =>
  phrase(`the part of the day called ${part}`, example, { kind: 'daypart', part }, ...patterns);

export const CLOCK_PHRASES: Phrase[] = [
  phrase(
    'hours of entry that a price turns on',
    '6:00~9:00に入庫',
    ENTRY,
    `(?:${HOURS}|${CLOCK}(?:まで|以降|以前))[にの]ご?入[庫場](?!は|不可|でき)(?:した|された|の)?(?:場合|車両?)?`,
    `${HOURS}入[庫場](?![可は時後]|から|より)`,
    `入[庫場]は?(?:午前|朝)?(?:0?\\d|1[0-2])(?::\\d\\d|時)まで|出[庫場]は?${CLOCK}以降`,
  ),
  phrase(
    'opening hours',
    '営業時間 8:00~21:00',
    (text) => {
      const hours = readHours(ONLY_HOURS.exec(text)?.[0] ?? '');
      if (
        hours &&
        /^入[庫場車]/.test(text) &&
        modulo(hours.endMin - hours.startMin - 1, DAY_MINUTES) < SHORTEST_OPENING
      )
        return ENTRY;
      return hours && { kind: 'openingHours', ...hours };
    },
    `${OPENING}(?:は、?|:| )?${HOURS}(?![にの]入[庫場]|[にの]出[庫場])`,
    `${OPENING}\\(${HOURS}\\)`,
    `${HOURS}(?:営業|開放|開場)(?!時間)`,
  ),
  // 「入庫後24時間」 with its 間 lost reads the same.
  phrase(
    'midnight, or 24 hours',
    '入庫後24時まで',
    { kind: 'span', span: 'day' },
    '(?:入[庫場]|駐車)(?:後|から|より)24時(?!間|[~-])(?:まで)?',
  ),
  phrase(
    'the date, up to midnight',
    '当日24時まで',
    { kind: 'span', span: 'date' },
    `(?:入[庫場])?(?:当日|同日|日)の?${MIDNIGHT}(?![~-]|から)(?:まで)?`,
    `${MIDNIGHT}(?:まで|[でに]?(?:(?:1|翌)日分を?)?${CUT_OFF}|を?(?:過ぎ|すぎ|超え|越え|また[ぐい]|跨[ぐい]|以降)(?:ると?|た場合|だ場合|た時点|と)?(?:ごと|毎)?(?:は|に|で)?(?:別途|再度|新たに)?(?=[、 ]?(?:[\\d,]{3,6}円|1日分|翌日分|加算|リセット|再)))(?:、?(?:1|翌)日分)?`,
    `日付?[がを]?(?:変わ[るっ]|変更|また[ぐい]|跨[ぐい]|越え|超え)(?:まで|ごと|毎|ると|と|た場合|だ場合|た時点|時)?(?:で?${CUT_OFF})?`,
    `${MIDNIGHT}[でに]日付が(?:切り?替|変)わ[りる]`,
    '1?暦日|1日限り|(?:入[庫場])?(?:当日|同日)(?:中|1日)?(?:限り)?|入庫日|本日',
    english('until midnight|same day'),
  ),
  phrase(
    'hours',
    '午前8時から翌1時半まで',
    (text) => {
      const hours = readHours(text);
      return hours && { kind: 'hours', spelt: false, ...hours };
    },
    HOURS,
    '(?<![\\d:./~-]|no\\.? ?)[012]?\\d[~-][012]?\\d(?= \\d{1,3}(?:分|時間)|最大)',
  ),
  phrase(
    'all day',
    'オールタイム',
    { kind: 'hours', startMin: 0, endMin: DAY_MINUTES, spelt: true },
    '終日|オールタイム|全時間帯?|昼夜(?:を?問わず|とも|共通)?|常時|24時間いつでも|(?<=全曜日)全日|(?<![後らりの\\d])24時間(?= \\d\\d?分)',
    english('all ?(?:day|times?)'),
  ),
  daypart('closed', '営業時間外', '(?:営業|開場|開庁|開館|利用)?時間外|閉[場門鎖]中'),
  daypart('open', '営業時間内', '(?:営業|開場|開庁|開館)時間[内中]'),
  daypart('rest', '上記以外の時間帯', '(?:(?:上記|左記|それ|これ)以外|その他)の?時間帯?'),
  daypart('day', '昼間', '昼間?|日中|デイタイム|デイ', english('day ?time|day(?= ?(?:max|rate|\\(|\\d))')),
  daypart('night', '夜間', '早朝・?夜間|夜間?|ナイトタイム|(?:オーバー)?ナイト', english('(?:over)?night(?: ?time)?')),
  daypart('lateNight', '深夜', '深夜'),
  daypart('morning', '早朝', '早朝|朝'),
  daypart('evening', '夕方', '夕方'),
];
