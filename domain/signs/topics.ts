/** What a whole sentence is about, when it is not a row of the tariff. */
import { findKind, hasMark, type Kind, ofKind, saysCap, type Token } from './tokens';

export type Topic =
  /** Part of the tariff. */
  | 'tariff'
  /** Has no bearing on the fee. */
  | 'notice'
  /** Neither a known notice nor anything like a fee: a name, an address, a slogan. */
  | 'other'
  /** A condition that a plan cannot express. */
  | 'unsupported'
  /** Might bear on the fee, and is not understood. */
  | 'unclear';

/** Sums that an ordinary stay never owes. */
export const OTHER_CHARGES =
  /紛失|[な無]く[さし]|失く|不正|未払|無断|違反|違法|迷惑駐車|罰金|違約|損害|賠償|再発行|放置|レッカー|撤去|破損|枠外|月極|月ぎめ|月額|定期|[1一]?[ヶかカケ]月|回数券|プリペイド|lost|penalty|monthly/;

/** Conditions whatever else the sentence says. */
export const CONDITIONS =
  /提携|買い?上|買い?物|購入|割引|割増|値引|円引|半額|減免|免除|優待|優遇|特別料金|特別価格|特定日|特別日|特異日|別料金|別途|変動|税別|税抜|[+＋]税|祝前|休前|宿泊|泊まり?|[1一]泊|[倍%](?![a-z\d])|discount|(?:member|customer)s? only|validat|special|surcharge|plus tax/;

/** Conditions when the sentence also speaks of money. */
export const OCCASIONS =
  /イベント|催事|催し|開催|試合|公演|花火|祭り|まつり|繁忙|年末|年始|正月|盆|gw|ゴールデン|連休|シーズン|[夏冬春秋][季期休]|期間|キャンペーン|雨[天の]|\d月|\d\/\d+[~(-]|会員|アプリ|患者|外来|受診|見舞|面会|付き?添|入院|障[がが害碍]|身障|手帳|利用者|利用の(?:方|お客様)|来[店館庁院場]|市民|区民|学生|職員|認証|サービス券|レシート|予約|ic(?:カード)?利用|[にの]入庫(?!後|から|時|当日|日)|入庫(?:の|した|された)(?:場合|車|方)|event|member/;

/** A tariff that may be changed one day is not a condition; one that differs by the day is. */
const BOILERPLATE =
  /予告な[くし]|変更(?:する|になる|となる|される)(?:場合|こと)|(?:割引|提携|優待|サービス券)[^、円]{0,12}(?:ありません|ございません|ません|なし|不可)|入庫(?:時|日|した日)の(?:曜日|料金)|^(?!.{0,2}最大).*税[^別抜]{0,5}[込含]|tax incl|subject to change/;

const MONEY_WORDS =
  /料|円|¥|額|最大|上限|適用|加算|課金|除[くき外]|対象外|サービス(?!センター|券)|free|fees?\b|rates?\b|charge|price|yen/;

/** Subjects that mention money or a time without changing the fee, each with the figures that it accounts for. */
const NOTICES: [RegExp, Kind[]][] = [
  [
    /営業|開場|閉場|閉鎖|閉門|開門|休業|休館|休場|定休|受付|利用(?:可能)?時間|供用時間|入出庫|[入出]庫(?:可能|時間|は?でき|不可)|(?<=\d.*)利用(?:は?でき|いただけ)ません|問い?合|コールセンター|open|closed/,
    ['hours', 'allDay', 'days', 'notDays', 'daypart', 'length', 'number', 'after', 'only', 'except', 'none'],
  ],
  [
    /連絡|届け?出|申し?出|最長|連続|長期|長時間|制限|禁止|遠慮|お断り|駐車(?:は|でき)|利用は|駐車(?:可能)?(?:時間|期間)は|以内(?:と|に|で)|限度|(?:ロック|フラップ)板?|精算後|出庫して/,
    ['length', 'over', 'entry', 'group', 'number', 'only', 'except', 'none', 'daypart', 'days', 'hours', 'oneDay'],
  ],
  [
    /札|紙幣|硬貨|両替|釣|つり|現金|カード|クレジット|電子マネー|決済|キャッシュレス|pay|領収|精算|清算|支払|[前後]払|cash|coins?\b/,
    ['number', 'only', 'except', 'none', 'entry', 'first'],
  ],
  [
    /専用|優先|車両|車高|サイズ|責任|事故|盗難|約款|規[約定程]|看板|確認|注意|案内|管理|運営|会社|充電|満車|空車|空き|募集/,
    ['group', 'number', 'only', 'except', 'none', 'daypart'],
  ],
];

/** What no notice may say, since it would change the fee. */
const FEE_CHANGE =
  /最大料金(?!.*確認)|上限|無料|有料(?!駐車|パーキング)|加算|追加|適用(?!条件|時間)|対象外|異な|除[くき].*料|料.*除[くき]|\d円|¥/;
const DIFFERS = /異な|違|別|変わ|変更|高く|安く|お得|サービス|かかり|発生|いただきます|頂きます|となります|になります/;
const POLITE = /ください|下さい|ます|ません|です|禁止|厳禁|お静かに|願い|しましょう/;
const CAR_PARK = /駐車場|パーキング|パーク|タイムズ|ガレージ|モータープール|パーキン|parking|park|times/;
const ROUND_FIGURE = /\d,\d{3}|[¥:]/;
/** A heading that sets the prices under it apart. */
const RESTRICTIVE = /限定|^\W?要|条件[あ付]|の[日方]$|のお客様$|プラン|コース|^.{1,6}時$/;

/** Whether the words could be a car park's name. */
export const isName = (text: string, tokens: readonly Token[]): boolean =>
  CAR_PARK.test(text) &&
  !POLITE.test(text) &&
  !/^(?:当|この|本)駐車場|最大|無料|月極|[はを]/.test(text) &&
  !findKind(tokens, 'price', 'hours', 'length', 'role', 'repeats', 'notDays');

function isNotice(text: string, tokens: readonly Token[]): boolean {
  const phrases = tokens.filter((token) => token.kind !== 'unknown' && !hasMark(token, 'bare'));
  const withoutCap = (kinds: Kind[]): Kind[] => (kinds.includes('length') || /確認/.test(text) ? ['role'] : []);
  const explains = ([subject, kinds]: [RegExp, Kind[]]): boolean =>
    subject.test(text) && phrases.every(({ kind }) => [...kinds, ...withoutCap(kinds)].includes(kind));
  const isLabel =
    phrases.length === tokens.length &&
    !POLITE.test(text) &&
    /最大|上限|料金/.test(text) &&
    !/駐車(?:可能)?時間|最大\d+(?:時間|日)/.test(text);
  const words = text.replace(/[\d,]+円(?=[・、,札玉硬紙])|通話料?無料|フリーダイヤル/g, '');
  return !isLabel && !FEE_CHANGE.test(words) && NOTICES.some(explains);
}

export function topicOf(text: string, tokens: readonly Token[]): Topic {
  if (OTHER_CHARGES.test(text) && !/除[くき]|以外/.test(text)) {
    return saysCap(tokens) && !/紛失|なく|無く|不正|違反/.test(text) ? 'unclear' : 'notice';
  }
  const hasPrice = ofKind(tokens, 'price').some((token) => !hasMark(token, 'bare'));
  if (/通話料?無料|無料(?:wi-?fi|送迎)/.test(text)) return 'notice';
  const isOccasion = OCCASIONS.test(text) && (hasPrice || MONEY_WORDS.test(text));
  if (
    !hasPrice &&
    !isOccasion &&
    BOILERPLATE.test(text) &&
    !findKind(tokens, 'days', 'notDays', 'repeats', 'length', 'hours')
  )
    return 'notice';
  if (isName(text, tokens) && !CONDITIONS.test(text)) return 'notice';
  if (
    /改定|現在$|も同(?:一|じ|額|料金)|も(?:最大料金[がを]?)?適用(?:され|し)?(?:ます)?。?$/.test(text) &&
    !hasPrice &&
    !isOccasion &&
    !findKind(tokens, 'repeats')
  )
    return 'notice';
  if (isOccasion || CONDITIONS.test(text.replace(/税\(?\d+%|込\d+%/, ''))) return 'unsupported';
  if (hasPrice) return 'tariff';
  if (isNotice(text, tokens)) return 'notice';
  if (tokens.length === 0) return 'other';

  const strange = ofKind(tokens, 'unknown', 'number');
  if (strange.length === 0) return 'tariff';
  const isAdvice =
    strange.length === tokens.length && POLITE.test(text) && !FEE_CHANGE.test(text) && !DIFFERS.test(text);
  if (isAdvice && !findKind(tokens, 'number')) return 'notice';
  if (MONEY_WORDS.test(text) || RESTRICTIVE.test(text)) return findKind(tokens, 'repeats') ? 'tariff' : 'unclear';
  if (findKind(tokens, 'price', 'hours', 'length', 'over', 'repeats', 'notDays')) return 'tariff';
  if (strange.some((token) => token.kind === 'number' && ROUND_FIGURE.test(token.text))) return 'tariff';
  if (findKind(tokens, 'days') && (text.includes('ません') || DIFFERS.test(text))) return 'unclear';
  if (POLITE.test(text)) return 'notice';
  if (findKind(tokens, 'except', 'only')) return 'unclear';
  return findKind(tokens, 'days', 'daypart', 'group') ? 'tariff' : 'other';
}
