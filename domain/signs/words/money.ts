/** Prices, and the words that say what sort of price each is. */
import { LENGTH, readLength } from './lengths';
import { AMOUNT, EACH, english, NOT, type Phrase, phrase } from './phrase';
import type { Meaning } from './tokens';

const REPEAT = '(?:繰り?返し?|くり返し|繰りかえし|くりかえし|リピート|反復)';
const CAP = '(?:最大|上限|最高|打ち?止め?|打ち?切り?|頭打ち|限度額?)';
const BASE_RATE = '(?:通常|時間|基本)の?(?:駐車|時間)?料金';
const YEN = `(?:¥${AMOUNT}(?![\\d,.]{0,3}\\d)(?:円|-(?!\\d))?|${AMOUNT}(?:円| ?yen| ?jpy))`;

const price =
  (form: Extract<Meaning, { kind: 'price' }>['form']): Phrase['read'] =>
  (text) => {
    const digits = text.replace(/\D/g, '');
    return /^0\d/.test(digits) ? null : { kind: 'price', yen: Number(digits), form };
  };

const ANY_LENGTH = new RegExp(LENGTH);
const repeats =
  (does: boolean): Phrase['read'] =>
  (text) => {
    const length = ANY_LENGTH.exec(text)?.[0];
    return {
      kind: 'repeats',
      repeats: does,
      implied: !does && /料金$/.test(text),
      after: length ? readLength(length) : undefined,
    };
  };

/** These hold lengths and days of their own, so they are tried before those. */
export const REPEAT_PHRASES: Phrase[] = [
  phrase(
    'a cap that holds once',
    '1回限り',
    repeats(false),
    `${REPEAT}(?:て|の|での)?(?:ご?(?:適用|利用|対象))?[:で]?${NOT}`,
    `(?<=適用は、?)(?:1(?:回の)?(?:入庫|駐車)につき)?1[回度](?![の\\d限だきか]|につ)|1(?:駐車|入庫)(?:につき)?1回(?:まで|のみ|限り)|再適用${NOT}|2[回度]目(?:以降|から)の?(?:最大料金)?は?(?:最大料金[はがの]?)?適用${NOT}`,
    '(?:(?:入庫|駐車)?1回(?:の(?:入庫|駐車|ご?利用))?(?:につき|あたり)、?)?1[回度](?:限り|かぎり|のみ|だけ|きり|限定|限|適用)|初回(?:のみ|限り|限定|だけ)|(?:初日|1日目|入庫当?日)(?:のみ|限り|だけ)',
    `(?:(?:${LENGTH}|(?:適用|設定)時間帯?|時間帯|(?:24|0)時)を?|それを?|2日目|翌日|(?<!を))(?:以降|以後|経過後|超過後|超過分|適用後|超えた(?:場合|分)|(?:超え|過ぎ)(?:る|ます)と|過ぎた(?:場合|分))の?(?:駐車)?は?、?${BASE_RATE}(?![:(]?[\\d¥])`,
    `(?:初回|最初|はじめ)の?(?:${LENGTH}|1日|1回)(?:のみ|に?限り|だけ)|(?:2日目|翌日)からは?${BASE_RATE}`,
    english('one time only|once only|only once|once|non-?repeating|no repeats?|(?:does )?not repeat(?:ed)?'),
  ),
  phrase(
    'a cap that repeats',
    '繰り返し',
    repeats(true),
    `(?:以[降後]も?、?)?(?:${LENGTH}${EACH}に?|同(?:額|料金)を?)?${REPEAT}(?:され(?=ます))?`,
    `(?:以降|以後)も?、?${LENGTH}${EACH}に?同(?:額|料金|様)`,
    `(?:(?:日付[をが](?:またぐ|越える|変わる)|${LENGTH}を(?:過ぎる|超える))と、?)?(?:再度?|再び|改めて)(?:最大料金[がを])?(?:適用|加算)|翌日も(?=最大料金)|何[回度日]でも|連日|連続適用|継続適用|回数(?:に?制限は?(?:なし|ありません|ございません)|無制限)`,
    english('repeat(?:s|ed|edly|ing|able)?'),
  ),
  phrase(
    'charging that goes back to entry',
    '入庫時から課金',
    { kind: 'backdated' },
    '(?:入庫|入場|駐車開始|最初)(?:時刻|時間|時点|した時点|時)?(?:から|より|に(?:さかのぼ|遡)(?:って|り))の?(?:通常|駐車)?(?:課金|料金(?=[がをと])|有料|計算|起算|加算|料金$|時間(?:で|に対して?)|発生)',
    '(?:入庫|入場)(?:時刻|時間|時点|時)?に(?:さかのぼ|遡)(?:って|り)',
    `(?<=(?:場合|と|以上)は?、?)(?:入庫|入場)時?(?:から|より)|(?:無料時間|最初の${LENGTH})[もを](?:含め|含み|含む)`,
  ),
];

export const MONEY_PHRASES: Phrase[] = [
  phrase(
    'a sum that is never exceeded',
    '900円を超えるときは900円',
    { kind: 'role', role: 'cap' },
    `(${AMOUNT})円を[超越]え[るた](?:とき|場合)は、?(?=\\1円)`,
  ),
  phrase('a sum off', '600円引き', price('off'), `${YEN}分?を?(?:割引き?|値?引き?|サービス|off|オフ)`),
  phrase('a price', '1,200円', price('plain'), YEN),
  phrase(
    'free',
    '無料',
    { kind: 'price', yen: 0, form: 'plain' },
    '無料(?:開放|サービス)?|(?:料金|課金)[はを]?(?:かかりません|不要|発生しません|され?ません|しません|いただきません)|(?<=(?:分|時間)間?(?:まで|分)?の?(?:駐車)?)サービス(?!券)',
    english('free(?: of charge)?'),
  ),
  phrase(
    'no cap',
    '最大料金の適用はありません',
    { kind: 'noCap' },
    `${CAP}(?:料金|額)?(?:の|は|が|を)?、?(?:ご?(?:適用|設定|対象|利用)(?:と|に|が|され)?)?(?:${NOT}|除外日?|(?:なれ|いただけ)ません)`,
    `(?<=[日祝曜]は?)(?:終日)?${BASE_RATE}(?=のみ|とな|です|にな|が適用|を適用)(?:のみ)?|(?<=[日祝曜]は)${BASE_RATE}(?=\\)|$)`,
    english('no max(?:imum)?'),
  ),
  phrase(
    'a cap',
    '最大料金',
    { kind: 'role', role: 'cap' },
    `${CAP}(?:駐車)?(?:料金|金?額)?(?:[2-9](?=\\())?|パック(?:料金)?|(?<=円)を[超越]え(?:ません|ない|ることはありません)`,
    english('max(?:imum)?|up to(?= ?¥)'),
  ),
  phrase(
    'a rate',
    '通常料金',
    { kind: 'role', role: 'rate' },
    '(?:通常|基本|時間|普通|時間貸し?|時間制)(?:駐車|時間)?料金|通常|基本',
  ),
  phrase('on top', '加算', { kind: 'added' }, '加算|加え[たる]?|追加|積み?上げ|増し?|プラス|さらに|更に|\\+'),
  phrase('all of them', 'いずれも', { kind: 'every' }, 'いずれも|どちらも|ともに?|共に|それぞれ'),
  phrase(
    'except',
    'を除く',
    { kind: 'except' },
    'を?(?:除|のぞ)(?:[くき]|いた(?:日(?!曜))?|いて)|除外|以外|(?<=\\()除(?=[土日祝])',
    english('except(?: on)?|excluding|not (?:valid|available|applicable) on'),
  ),
  phrase('only', 'のみ', { kind: 'only' }, 'のみ|限定|に限[りる]|限り|専用|(?<!いた)だけ', english('only')),
  phrase(
    'none',
    '対象外',
    { kind: 'none' },
    `(?:適用|設定|対象)(?:と|に|が)?${NOT}`,
    'ご?適用(?:になれ|いただけ|でき)ません|ありません|ございません|なし|無し|[×✕✖]|(?<=[日祝])不可|^[-ー/]{1,4}$',
    english('not applicable|n/a'),
  ),
];
