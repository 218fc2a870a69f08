/** Every phrase that a tariff is made of. A new wording is one more alternative in one of these patterns. */
import { DAY_BITS, HOURS_PATTERN, LENGTH_PATTERN, readHours, readLength, readWeek, WEEK_PATTERN } from './timeWords';
import type { Kind, Mark, Meaning } from './tokens';

/** A pattern without capturing groups, and what a match means; null if it cannot be what it looks like. */
type Phrase = [pattern: string, read: (text: string) => Meaning | null];

const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;
const means = (kind: Kind, value: number, ...patterns: string[]): Phrase => [
  anyOf(...patterns),
  () => ({ kind, value }),
];
const english = (words: string): string => `(?<![a-z])(?:${words})(?![a-z])`;

const AMOUNT = '(?:\\d{1,3}(?:,\\d{3})+|\\d+)';
const MONEY = `(?:(?:${AMOUNT}|\\d?[一二五]?[十百千万])円)`;
const EACH = '(?:ごと|毎|につき|に付き?|あたり|当た?り|単位|刻み|増すごと|を?増す毎)';
const REPEAT = '(?:繰り?返し?|くり返し|くりかえし|リピート)';
const NOT =
  '(?:は|も)?(?:(?:され|いたし|致し|し|あり|ござい|でき|なり)ません|されない|しない|なし|無し|無(?!料)|不可|外)';
const CAP = '(?:最大|上限|最高|打ち?止め?|打ち?切り?|頭打ち|限度額?)';
const BAY = '(?:no\\.? ?)?\\d+番?(?:[~・,、-](?:no\\.? ?)?\\d+番?)*';

/** Figures and words that are known to be no part of the tariff. */
const ASIDES = [
  `(?:${MONEY}(?:札|紙幣|硬貨|玉)?[・、,/と]?|\\d+[・、,/])*新?${MONEY}の?(?:札|紙幣|硬貨|玉)(?:のみ|以外)?`,
  `(?:硬貨|紙幣)[:(は]?(?:${AMOUNT}円?[・、,/]?)+(?<=[円)])`,
  '(?:tel|fax|電話|☎)?[.: ]*(?<!\\d)0\\d{1,4}[-( ]\\d{1,4}[-) ]\\d{3,4}(?![\\d:円])',
  '(?:全長|全幅|全高|車高|車幅|車長|高さ|長さ|幅|総?重量|最低地上高)?(?:制限)?:?\\d[\\d.,]* ?(?:[cm]?m|kg|t|トン)(?![a-z])(?:以下|以内|未満|以上|まで)?',
  '(?:収容|駐車|総)?(?:台数)?:?(?:最大)?\\d+台(?:あたり|につき|当た?り)?',
  '(?:24|二十四)(?:時間| ?h)[・、]?(?:365日)?(?:営業中?|年中無休|無休|入出庫(?:可能?|ok|自由)?|出し入れ(?:可能?|自由)|ご?(?:利用|駐車)(?:可能?|できます|いただけます|ok)|対応|受付|サポート| ?open|オープン|監視|録画)',
  `${english('open')} ?24 ?h(?:ours|rs)?`,
  '年中無休|365日|(?<=[a-z]{3})24h|\\d+丁目',
  '(?:使用|利用)?(?:可能|できる)?(?:金種|硬貨|貨幣)?:?10円?[・、,/ ]?50円?[・、,/ ]?100円?[・、,/ ]?500円(?:[・、,/ ]?1,?000円札?)?',
  '(?:入庫|駐車)?1回(?:の(?:入庫|駐車|ご?利用))?(?:につき|あたり)(?!\\d+円)',
  `(?:${LENGTH_PATTERN}(?:未満|に満たない)の?)?(?:端数|時間|場合|分)?は?、?(?:${LENGTH_PATTERN}(?:単位)?[にで]?)?切り?上げ`,
  '(?:2日目|翌日)以降も',
  '〒\\d{3}-\\d{4}|\\d+(?:番地|号)|\\(注\\d?\\)|^注(?:意)?[:)]',
  '[入出]庫は24時間',
  '(?:上記|左記|それ|これ)以外|その他の?(?:時間帯?|曜日|日)|どれだけ|24時間いつでも|半日(?=\\(\\d)',
  '(?:消費)?税(?:\\(?\\d+%\\)?)?を?(?:込み?|含む|含みます)(?:\\d+%)?|内税',
  '(?:現金|キャッシュレス|カード)(?:のみ|専用)',
  // Not Friday.
  '金額',
  '全車室?共通|全車室|全車種|全区画',
];

const FILLERS = [
  '(?:時間貸し?|有料|一般|コイン|お客様)?(?:駐車場|パーキング)',
  '(?:ご?利用|営業|駐車|単位|適用|対象)時間帯?|時間(?:帯別?|内|区分)|曜日別?',
  '料金(?:表|案内|体系)?|駐車|ご?利用|ご?案内|価格|区分|種別|車種|単価|単位|時間貸し?|時間|一般|共通|一律|均一|自動車',
  '適用|加算|課金|計算|設定|有効|対象|場合|頂きます|有り?(?!料)|入出庫|出庫|入庫|出場|退場|以内|限定|可能|お得|安心|格安|各|後|自動的?|注意|了承|下さい|致します|ご?使用|全て|毎回|最長|連続|丸|駐め|増し?|追加|当(?=駐車場)|同一|何時間|停め|止め|支払い?|精算|額|間|内|中|様|車|及び|又は',
  '[ぁ-ん]',
  '[a-z]+',
  '[^\\d¥%ぁ-んァ-ヶー一-龠々\\ufffd]|(?<![ァ-ヶ])ー',
];

function readPrice(text: string): Meaning | null {
  const digits = text.replace(/\D/g, '');
  return /^0\d/.test(digits) ? null : { kind: 'price', value: Number(digits) };
}

const LENGTH_MARKS: [Mark, RegExp][] = [
  ['each', new RegExp(`${EACH}|per|every|each`)],
  ['within', /以内|未満|within/],
  ['until', /まで|以下|up to/],
  ['exit', /出庫|出場|退場|出車|精算|ご?利用|駐車/],
];

function readMarkedLength(text: string): Meaning {
  const marks = LENGTH_MARKS.filter(([, pattern]) => pattern.test(text)).map(([mark]) => mark);
  return { kind: 'length', value: readLength(text), marks };
}

/** Where several phrases match at one place, the earliest in this list wins. */
export const PHRASES: Phrase[] = [
  // At the head of a row these shut out the days of the row above.
  means('days', DAY_BITS.every, '^(?:(?:上記|それ)以外|その他の(?:時間帯?|曜日|日)|共通)'),
  means('filler', 0, ...ASIDES),
  means(
    'calendarDay',
    0,
    '(?:入庫)?(?:当日|同日)?の?(?:深夜|夜)?(?:24(?:時|:00)|23(?:時59分|:59)|(?:午前)?(?<!\\d)0(?:時|:00))(?:まで|で?(?:切り?替え?|リセット|締め?|区切り))',
    '日付が?変わるまで|暦日',
    english('until midnight|same day'),
  ),
  [HOURS_PATTERN, readHours],
  means(
    'repeats',
    0,
    `${REPEAT}(?:て|の|での)?(?:適用)?${NOT}`,
    '(?:1|一)(?:回|度)(?:限り|かぎり|のみ|だけ|きり|限定|限|適用)|初回(?:のみ|限り|限定|だけ)|(?:初日|1日目|入庫当?日)(?:のみ|限り|だけ)',
    `(?:${LENGTH_PATTERN}(?:を)?|それ|2日目|翌日)?(?:以降|以後|経過後|超過後|超過分|適用後|超えた(?:場合|分)|超えると|過ぎると)の?(?:駐車)?は?、?(?:通常|時間|基本)(?:駐車)?料金`,
    `(?:初回|最初|はじめ)の?(?:${LENGTH_PATTERN}|1日)(?:のみ|限り|だけ)`,
    '(?:2日目|翌日)からは?(?:通常|時間|基本)料金',
    english('one time only|once only|only once|once|non-?repeating|not repeat(?:ed)?'),
  ),
  means(
    'repeats',
    1,
    REPEAT,
    `(?:以降|以後)も?${LENGTH_PATTERN}${EACH}に?同額`,
    '(?:日付[をが](?:またぐ|越える|変わる)と)?(?:再度?|再び|改めて)(?:適用|加算)|何[回度日]でも|連日|連続適用|継続適用|回数(?:制限なし|無制限)',
    english('repeat(?:s|ed|edly|ing)?'),
  ),
  means(
    'backdated',
    0,
    '(?:入庫|入場|駐車開始|最初)(?:時刻|時間|時点|した時点|時)?(?:から|より|に(?:さかのぼ|遡)(?:って|り))の?(?:通常|駐車)?(?:課金|料金(?=[がをと])|有料|計算|起算|加算|料金$)',
    '無料時間[もを](?:含め|含み|含む)',
  ),
  [
    `${LENGTH_PATTERN}(?:を?(?:超え|越え|こえ|過ぎ|超過|経過)(?:し?た分?|る|て|後|分)?|超|以上|以降|以後|目以降|[~-](?=\\d+(?:分|時間)|$))`,
    (text: string): Meaning => ({ kind: 'over', value: readLength(text) }),
  ],
  [
    `(?:${english('per|every|each|within|up to')} ?)?${LENGTH_PATTERN}(?:まで|以内|未満|以下)?(?:(?:の|に|で)ご?(?:出庫|出場|退場|出車|精算))?(?:\\)?${EACH})?`,
    readMarkedLength,
  ],
  means('length', 60, '毎時', '(?<=[円\\d]/)(?:時間|時|h(?:our|r)?(?![a-z]))', english('per hour|hourly')),
  [`¥${AMOUNT}(?![\\d,.]*\\d)(?:円|-(?!\\d))?|${AMOUNT}(?:円| ?yen)`, readPrice],
  means('price', 0, '無料(?:開放)?', '(?:料金|課金)は?(?:かかりません|不要)', english('free')),
  means('oneDay', 0, `(?:1|一)日${EACH}?`, '(?<=[円\\d]/)日', english('per day|daily|1 ?day')),
  means('calendarDay', 0, '(?:入庫)?(?:当日|同日)中?|入庫日|本日'),
  means(
    'group',
    0,
    `(?:車室|区画|枠)(?:番号)?:?${BAY}(?![\\d:,]*[分時円])`,
    `${BAY}の?(?:車室|区画|枠|(?<=番))|no\\.? ?\\d+(?:[~・,、-]\\d+)+`,
    '(?:普通|小型|中型|大型|軽|乗用)(?:自動|乗用)?(?:車|バス)両?|軽(?:四輪?)?|(?:ハイ|ミドル|ロー|標準)ルーフ車?|(?:自動)?二輪車?|(?:大型)?バイク|原付|(?:マイクロ)?バス|トラック|ワンボックス|ミニバン',
    `${english('rv|suv|ev')}車?|屋上|屋内|屋外|平面|平置き?|機械式|地下(?:\\d階)?|\\d(?:階|f(?![a-z]))|[a-d](?:区画|エリア|ゾーン|ブロック)|その他の?(?:車室|区画|車両)`,
  ),
  means('allDay', 0, '終日|オールタイム|全時間帯?|昼夜(?:問わず|とも|共通)?|常時', english('all ?(?:day|times?)')),
  means('days', DAY_BITS.every, '全日|毎日|全曜日|曜日を?問わず', english('every ?day|all days')),
  means('days', DAY_BITS.weekdays, '平日', english('weekdays?')),
  means(
    'days',
    DAY_BITS.holiday,
    '祝(?:祭日?|休日|日)?|祭日|振替休日|国民の祝日',
    english('(?:public |national )?hol(?:iday)?s?'),
  ),
  means('days', DAY_BITS.saturday | DAY_BITS.sunday, '週末', english('weekends?')),
  ['休日', (): Meaning => ({ kind: 'days', value: DAY_BITS.every - DAY_BITS.weekdays, marks: ['loose'] })],
  means('daypart', 0, '昼間?|日中|デイタイム|デイ', english('day ?time|day')),
  means('daypart', 1, '夜間?|ナイトタイム|(?:オーバー)?ナイト', english('(?:over)?night(?: ?time)?')),
  means('daypart', 2, '深夜'),
  means('daypart', 3, '早朝|朝'),
  means('daypart', 4, '夕方'),
  [WEEK_PATTERN, (text: string): Meaning => ({ kind: 'days', value: readWeek(text) })],
  means('role', 1, `${CAP}(?:駐車)?(?:料金)?`, 'パック(?:料金)?', english('max(?:imum)?')),
  means('none', 0, '(?<=[日祝曜]は?)(?:終日)?(?:通常|時間)料金(?=のみ|とな|です|にな|が適用|を適用)(?:のみ)?'),
  means('role', 0, '(?:通常|基本|時間|普通|時間貸し?|時間制)(?:駐車|時間)?料金|通常|基本'),
  means('first', 0, '最初の?|(?:はじめ|初め|始め)の|初回|当初', english('first')),
  means(
    'after',
    0,
    '(?:それ|これ)?(?:以降|以後)|その後|超過(?:後|分|料金)?|追加(?:料金)?|延長(?:料金)?',
    english('thereafter|additional'),
  ),
  means('entry', 0, '(?:入庫|入場|入車|駐車)(?:時刻|時|して|開始)?(?:後|から|より)'),
  means('except', 0, 'を?(?:除く|除き|のぞく|除外)|以外', english('except|excluding')),
  means('only', 0, 'のみ|限定|に限[りる]|限り|(?<!いた)だけ', english('only')),
  means(
    'none',
    0,
    `(?:適用|設定|対象)(?:と|に|が)?${NOT}`,
    'ご?(?:適用|利用)(?:になれ|いただけ|でき)ません',
    'ありません|ございません|なし|無し',
    '^[-ー×/]+$',
    english('no(?= max)|not applicable'),
  ),
  means('unknown', 0, 'ません|ない'),
  means('filler', 0, EACH, ...FILLERS),
  means('number', 0, '¥?\\d[\\d,.:]*'),
];
