/** Lengths of time, and where in the stay they fall. */
import { DAY_MINUTES } from '@/utils/jst';

import { EACH, english, type Phrase, phrase } from './phrase';
import type { Meaning } from './tokens';

/** `30分`, `1時間30分`, `1.5時間`, `24h`, `2日間`. In 「1時間30分ごと150円」 the minutes may be a unit of their own. */
export const LENGTH =
  '(?:\\d\\d?時間(?:半|[0-5]?\\d分(?!ごと|毎))|\\d{1,3}(?:\\.5)?(?:時間|[ -]?h(?:ours?|rs?)?(?![a-z]))|半時間|' +
  '\\d{1,4}(?:分間?| ?min(?:ute)?s?\\.?(?![a-z]))|\\d\\d?日間|[2-9]日(?=まで|以[内上]|を?[超越])|[1-4]週間)';

export function readLength(text: string): number {
  const [first = 0, second = 0] = (text.match(/\d+(\.5)?/g) ?? []).map(Number);
  if (text.includes('週間')) return first * 7 * DAY_MINUTES;
  if (/\d日/.test(text)) return first * DAY_MINUTES;
  return /時間|\d[ -]?h/.test(text) ? first * 60 + (text.includes('半') ? 30 : second) : first;
}

const FIRST = '(?:最初|はじめ|初め|始め|初回|当初)の?';
const EXCEEDS =
  '(?:を?(?:超え|越え|こえ|過ぎ|すぎ|超過|経過)(?:し?た(?:部?分|時間|後|ら)?|する(?:部?分)?|る(?:部?分|時間)?|し?て|し?ます|し|後|分)?|超)';
const LEAVING = '(?:の|に|で|での)?ご?(?:出庫|出場|退場|出車|精算)';

const until =
  (wording: Extract<Meaning, { kind: 'until' }>['wording']): Phrase['read'] =>
  (text) => ({ kind: 'until', minutes: readLength(text), wording });

function readOver(text: string): Meaning {
  const minutes = readLength(text);
  // 「31分~」 follows 「30分まで」.
  return {
    kind: 'over',
    minutes: minutes % 10 === 1 && minutes > 1 ? minutes - 1 : minutes,
    excess: /以[降後]|除|[たる過]部?分|[たる]時間|後/.test(text),
  };
}

const firstFigure = (text: string): number => Number(/\d+/.exec(text)?.[0]);

export const LENGTH_PHRASES: Phrase[] = [
  phrase(
    'from the nth day or hour',
    '4日目(72時間)以降',
    (text) => {
      const minutes = (firstFigure(text.replace('翌', '2')) - 1) * (text.includes('日') ? DAY_MINUTES : 60);
      const inBracket = /\((.*)\)/.exec(text)?.[1];
      return inBracket && readLength(inBracket) !== minutes ? null : { kind: 'over', minutes, excess: true };
    },
    `(?:\\d\\d?(?:日|時間)目|翌日)(?:\\(${LENGTH}(?:超|以降|経過後)?\\))?(?:以降|以後|から|より|(?<!1日目)[~-](?!\\d日))`,
  ),
  phrase(
    'the first hour, in English',
    'First hour',
    { kind: 'until', minutes: 60, wording: 'first' },
    english('first hour'),
  ),
  phrase('no longer than', '30分を超えない', until('within'), `${LENGTH}を[超越]えない`),
  phrase(
    'up to the nth day',
    '3日目まで',
    (text) => ({ kind: 'until', minutes: firstFigure(text) * DAY_MINUTES, wording: 'upTo' }),
    '\\d日目まで',
  ),
  phrase(
    'the nth hour',
    '2時間目',
    (text) => ({ kind: 'until', minutes: 60, wording: firstFigure(text) === 1 ? 'first' : 'next' }),
    '\\d時間目',
  ),
  phrase(
    'the start of a range that has its unit at the end',
    '2~4時間',
    (text) => ({ kind: 'over', minutes: firstFigure(text) * 60, excess: false }),
    '(?<![\\d:])\\d\\d?[~-](?=\\d\\d?時間)',
  ),
  phrase('the same in minutes', '31~60分', (text) => readOver(`${text}分`), '(?<![\\d:])\\d{1,3}[~-](?=\\d{1,3}分)'),
  phrase(
    'a unit',
    '30分までごと',
    (text) => ({ kind: 'length', minutes: readLength(text), each: true }),
    `${LENGTH}(?:\\([^()]{0,24}(?:満たない|未満|端数)[^()]{0,20}\\))?(?:まで|以内)?\\)?${EACH}`,
    `${english('per|every|each')} ?${LENGTH}`,
  ),
  phrase(
    'beyond a length',
    '3時間を超えた分',
    readOver,
    `${LENGTH}(?:${EXCEEDS}|以上|以降|以後)(?:[~-]|から)?`,
    `${LENGTH}(?:[~-]|から)(?=\\d{1,4}(?:分|時間)|$)`,
    `${english('after|over')} ?${LENGTH}`,
    `${FIRST}${LENGTH}(?:を除[きく]|を?[超越]え(?:た分|る分|た後)?|以[降後]|経過後)`,
  ),
  phrase(
    'leaving within a length',
    '30分以内の出庫',
    until('leaving'),
    `(?:${FIRST})?${LENGTH}(?:まで|以内|未満)${LEAVING}`,
    `${LENGTH}以内のご?(?:利用|駐車)`,
  ),
  phrase(
    'the first length',
    '最初の1時間',
    until('first'),
    `${FIRST}${LENGTH}(?:まで|以内|未満)?`,
    `${english('first')} ?${LENGTH}`,
  ),
  phrase(
    'within a length',
    '30分以内',
    until('within'),
    `${LENGTH}(?:以内|未満|以下)(?:まで)?`,
    `${english('within')} ?${LENGTH}`,
  ),
  phrase(
    'up to a length',
    '3時間まで',
    until('upTo'),
    `${LENGTH}まで`,
    `(?:(?<=(?:\\d|分|時間|超|超え|以上)[~-]|分から|時間から)|(?<=入[庫場]後?~)|^~)${LENGTH}(?![0-5]?\\d分|${EACH}|まで|以内|未満)`,
    `${english('up to')} ?${LENGTH}`,
  ),
  phrase('a length', '1時間30分', (text) => ({ kind: 'length', minutes: readLength(text), each: false }), LENGTH),
  phrase(
    'an hour, with no figure',
    '毎時',
    (text) => ({ kind: 'length', minutes: 60, each: text.startsWith('毎') }),
    '毎時間?|(?<=[円\\d]/)(?:時間|時|h(?:our|r)?(?![a-z]))',
    english('(?:per|an) hour|hourly(?= ?[¥\\d])'),
  ),
  phrase(
    'a day, which may be a date or 24 hours',
    '1日1回',
    { kind: 'span', span: 'day' },
    `(?:1日\\(1回\\)|1日(?:1台)?[・/]?1回|1回[・/]1?日|1日(?![目分]))${EACH}?|日額|(?<=[円\\d]/)日(?![曜祝・])`,
    english('per day|daily|1 ?day'),
  ),
  phrase(
    'a visit',
    '1回につき',
    { kind: 'span', span: 'visit' },
    `(?:入庫|駐車|利用)?1(?:回|入庫|駐車)(?:の(?:入庫|駐車|ご?利用))?${EACH}?|(?<=[円\\d]/)回`,
    '一律|均一|時間(?:の?制限(?:なし|無し|はありません)|無制限)',
    english('per (?:visit|entry|use)'),
  ),
  phrase(
    'a night',
    '1泊',
    { kind: 'span', span: 'overnight' },
    `1(?:[泊晩]|夜(?!間))${EACH}?|(?<=[円\\d]/)泊|宿泊(?=料金|駐車|[:\\d(])|泊ま?り|留め?置き?`,
  ),
  phrase(
    'at first',
    '初回',
    { kind: 'stage', stage: 'first' },
    `${FIRST}|初乗り|初日|(?:1(?:日目)?(?:[~-]|から)\\d日目(?:まで)?|1日目)`,
  ),
  phrase('next', '次の', { kind: 'stage', stage: 'next' }, '次の', english('next')),
  phrase(
    'afterwards',
    'それ以降',
    { kind: 'stage', stage: 'after' },
    '(?:それ|これ)?(?:以降|以後)|その後|そこから先|そのあと|それ以上|(?:それ|これ)を[超越]え(?:ると|た分|る分?)|超過(?:後|分|時間?|料金)?|(?:その)?[超越]え[るた](?:時間|部?分)|その[超越]える|追加料金|延長(?:料金)?',
    english('thereafter|(?:each )?additional|after that|then'),
  ),
];
