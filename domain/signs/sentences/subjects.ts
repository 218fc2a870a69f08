/** What signs speak of besides their prices. */
import type { Kind } from '../words/tokens';

/** Sums that an ordinary stay never owes. */
export const PENALTIES =
  /紛失|[な無]く[さし]|失く|不正|未払|無断|違反|違法|迷惑駐車|罰金|違約|損害|賠償|再発行|放置|レッカー|撤去|破損|枠外|はみ出|(?:[2複]数?|二)(?:台分|車室|区画|枠)[のを](?:スペース|使用|利用|駐車枠)|lost|penalty/;

export const CASH = /紙幣|硬貨|お札|金種/;

/** Other ways to pay than by the stay, and other things for sale. */
export const CONTRACTS =
  /月極|月ぎめ|月決め|月額|定期(?!点検|清掃)|[ヶかカケヵ箇]月|回数券|プリペイド|自販機|販売機|洗車|ロッカー|monthly/;

export const isOtherCharge = (text: string): boolean => PENALTIES.test(text) || CONTRACTS.test(text);

export const DISCOUNTS =
  /割引|値引|円引|半額|減免|免除|優待|優遇|無料(?:券|処理|チェック|になり|とな)|サービス(?:券|あり|いたし|します)|[%割](?:引|off|オフ)|discount|validat/;

/** Changes to the price that a plan cannot hold. */
export const SURCHARGES = /税別|税抜|\+税|別途消費税|割増|変動制|plus tax|surcharge|改定予定|より(?:料金)?改定/;

export const WORKED_EXAMPLE = /^\W?\(?(?:計算|ご?利用|料金)?例[)):\d]|^\W?(?:例|たと)えば/;

/** The big operators' word that a cap does not repeat at times for which there is none. */
export const WHERE_NO_CAP =
  /(?:設定|最大料金)(?:の|が)(?:設定(?:の|が|されてい))?(?:ない|無い)(?:曜日|時間)|最大料金が設定されていない/;

/** The standard small print, which is harmless unless it holds a price or narrows a cap. */
export const SMALL_PRINT = [
  /予告(?:な|無)[くし]|(?:変更|改定|変わ)(?:する|になる|となる|される|る|させていただく|している)(?:場合|こと|可能性)|subject to change/,
  /(?:入庫|入場)(?:時(?!点?の料金)|日|した日|された日|時点(?!の料金)|した時点(?!の料金))の?(?:の曜日|曜日|料金|最大料金)|(?:入庫|入場)(?:した|された|する)曜日/,
  /(?:割引|提携|優待|サービス券)[^、円]{0,12}(?:ありません|ございません|ません|なし|不可)/,
  /^\W?(?:[昼夜]間)?(?:最大料金の?)?(?:適用|設定|対象|指定)?時間帯?(?:外|以外)は、?通常料金|最大料金は、?(?:設定|適用|対象|指定)時間帯?内?(?:のみ|で|に限り)/,
  /1分でも|休日(?:とは|は|:)、?土(?:曜日?)?[・、]?日(?:曜日?)?[・、]?(?:および|及び)?祝[^円]{0,10}$|平日(?:とは|は|:)、?月(?:曜日?)?(?:~|から)金[^円]{0,10}$/,
  /も(?:料金は)?(?:同(?:一|じ|額|料金|様)|変わりません|通常(?:どおり|通り))|も(?:最大料金[がをは]?)?適用(?:され|し)?(?:ます)?。?$/,
  /サービス券[^円割無]{0,16}(?:入れ|投入|挿入|使え|(?:使|利)用(?:でき|いただけ|可))/,
  /^(?!.*(?:他の|裏面|別紙))[^\d]{0,12}(?:最大料金|料金)の?(?:適用条件|詳細|内容|条件)?[^\d、]{0,14}(?:ご?確認|お確かめ|ご覧)/,
  /最大料金(?:の)?適用(?:後|中)も|(?:安い|低い|お得な)(?:方|ほう|料金)[をがの]|自動(?:的に|で)?(?:計算|適用)され/,
  /(?:一度|1度|途中|いったん|一旦)出庫|再入[庫場]|精算[^円]{0,10}再度?(?:課金|料金)|出し入れ/,
  /時間帯[をが](?:また|跨)[^円]{0,16}(?:合計|合算|それぞれ|各)|(?:特定日|特別|イベント|割増|休日)[^、円]{0,4}料金(?:の設定)?は?(?:ありません|ございません|なし)/,
  /現地[^円]{0,16}優先|最大料金に達する(?:まで|と)/,
  /(?:割増|違い|区別|変動|変更|別料金|追加料金)(?:料金)?は?(?:ありません|ございません|なし)|(?:特定日|開催[日時]|イベント[^、円]{0,3}|繁忙期|年末年始)も通常料金/,
  /改定の際/,
  /(?:下記|以下|次)の(?:とおり|通り)/,
];

/** Subjects that may name a time, a day or a vehicle without changing the fee, with the phrases that each accounts for. */
export const NOTICES: [subject: RegExp, accountsFor: Kind[]][] = [
  [
    /営業|開場|閉場|閉鎖|閉門|開門|休業|休館|休場|休園|休み|定休|受付|利用(?:可能)?時間|供用時間|入出[庫場]|[入出][庫場](?:可能|時間|は?でき|不可|のみ)|\d.{0,20}利用(?:は?でき|いただけ)ません|\d.{0,20}利用不可|問い?合|コールセンター|管理人|窓口|係員|open|closed/,
    ['hours', 'days', 'daypart', 'length', 'stage', 'case', 'span'],
  ],
  [/(?:ロック|フラップ)板?|精算後|出庫して|ゲート/, ['length', 'until', 'over']],
  [
    /札|紙幣|硬貨|両替|釣|つり|現金|カード|クレジット|電子マネー|決済|キャッシュレス|pay|領収|インボイス|精算|清算|支払|[前後]払|チケット|駐車券|cash|coins?\b/,
    ['stage', 'case', 'added'],
  ],
  [
    /優先|[入出]口|車両|車高|サイズ|制限|責任|事故|盗難|約款|規[約定程]|看板|確認|注意|案内|管理|運営|会社|充電|満車|空車|空き|募集|禁止|遠慮|お断り|不可|できません|スペース|\d台|静か|アイドリング|徐行|協力/,
    ['case', 'daypart'],
  ],
];

/** The start of a sentence that gives the opening hours. */
export const OPENING_HOURS =
  /^\W?(?:[月火水木金土日祝平休・~]{1,8}のみ)?(?:営業|最終入[庫場]|ご?利用(?:可能)?|開[場放門]|入出[庫場]|[入出][庫場](?:可能)?|供用)(?:時間帯?|日)?(?![後時内外中者料かよ~]|[\d.]+(?:分|時間|回))/;

/** Words that set a condition. In a sentence that is no request, they outrank any harmless subject. */
export const CONDITIONS =
  /(?<!一時駐車の)場合|対象(?!車[両種])|条件|例外|に限[りるら]|限定|先着|なら(?!な)|時のみ|^[※*(].*[算用払い]時\)?$|まで[のに]ご?(?:入|出)[庫場]|以降[のに]ご?(?:入|出)[庫場]|休止|中止|停止中|リセット|切り?捨/;

/** Conditions even in a request. */
export const ALWAYS_CONDITIONS =
  /裏面|別紙|対象(?:車室|区画|枠)|^[※*](?!.*(?:場合|際|時は|とき)).*(?:申し?出|カウンター|提示|インフォメーション)/;

/** A sentence that asks something of the driver, or says what the car park is not to blame for. */
export const REQUEST =
  /ください|下さい|願い|連絡|返金|責任|通報|請求|禁止|厳禁|お断り|ことが(?:あり|ござい)|場合が(?:あり|ござい)/;

/** What no notice may say, since it would change the fee. */
export const FEE_CHANGE =
  /最大(?!積載|収容|駐車台数|\d+台)|上限|無料|課金|かかり|の曜日|他の料金|有料(?!駐車|パーキング)|加算|追加|適用(?!条件|時間)|対象外|異な|別料金|別途|特別|[倍%]|台分の|除[くき].*料|料.*除[くき]|割引/;

export const MONEY_WORDS =
  /料|円|¥|額|最大|上限|適用|加算|課金|除[くき外]|対象外|[倍%]|異な|違い|お得|高く|安く|サービス(?!センター|券)|free|fees?\b|rates?\b|charge|price|yen|only|special|\d.(?:間|を[超越])/;

export const POLITE = /ください|下さい|ます|ません|です|禁止|厳禁|お静かに|願い|しましょう/;

export const CAR_PARK =
  /駐車場|パーキング|パーク|タイムズ|ガレージ|モータープール|パーキン|駐車料金|parking|park|times|npc/;

/** The longest stay allowed. */
export const LIMIT =
  /制限時間|時間制限|最長|最大駐車|駐車可能時間|^最大[1-6]0分まで$|駐車時間の上限|連続|長期|長時間|連絡|届け?出|申し?出|禁止|遠慮|お断り|限度|できません|不可|(?:駐車|利用)(?:可能)?(?:時間|期間)?(?:は|でき|:)|(?:以内|まで)(?:と|に|で|の?ご?(?:駐車|利用))|time limit/;

export const NOT_A_LIMIT = /料金|無料|適用|併用|ロック|フラップ|精算|ごと|毎/;

/** のみ in a sentence about what may be used, or who may park. */
export const HARMLESS_ONLY = /のみ(?:ご?[使利]用|使え|対応|可|営業|駐車|入庫|出庫|です|とな)|専用/;

export const REFUSAL = /不可|できません|禁止|お断り/;

/** How many bays there are, and of what sort. A lone 1台 is what a price is for. */
export const BAYS = /スペース|充電器|併設|置き?場|駐輪場|(?:\d\d|[2-9]|1(?=台.))台(?!分の|目|あたり|につ|1回)/;

/** Headings whose 料金 says nothing. */
export const TITLES = /(?:駐車|ご?利用)料金$|料金(?:表|の?ご?案内)|有料駐車場/;

/** What is left of a figure or a time, the name of an offer, or a footnote that is no sentence. */
export const TARIFF_SCRAPS =
  /\d,\d{3}|\d[:時]|限定|^\W?要|プラン|コース|なし$|^not?(?: [a-z]+)?$|^[※*](?!.*(?:ください|下さい|ます|ません))/;
