/** What a sentence or a clause is about. */
import { type Rule, table, when } from '../rules';
import { find, hasAnchor } from '../words/tokens';
import type { Clause } from './clauses';
import * as signals from './signals';
import { DISCOUNTS, POLITE, SURCHARGES, WORKED_EXAMPLE } from './subjects';

export type Topic =
  /** Prices and their labels. */
  | 'tariff'
  /** Says something of prices that stand elsewhere. */
  | 'note'
  /** The longest stay allowed. */
  | 'limit'
  /** The fee for some stay, worked out. */
  | 'example'
  /** A discount with no size. */
  | 'offer'
  /** A case whose price is not given. */
  | 'exception'
  /** A change to the price that a plan cannot hold. */
  | 'unsupported'
  | 'name'
  /** Known to have no bearing on the fee. */
  | 'notice'
  /** Nothing like a fee: an address, a slogan. */
  | 'other'
  /** May bear on the fee, and is not understood. */
  | 'unclear';

export interface Statement extends Clause {
  topic: Topic;
  row: number;
  /** The `order` of the sentence that it is part of. */
  sentence: number;
  /** As the sign spells it. */
  written: string;
}

const sortsAs =
  (topic: Topic, shows: (subject: signals.Subject) => unknown): Rule<signals.Subject, Topic>['apply'] =>
  (subject) =>
    when(shows(subject), topic);

export const TOPICS = table<signals.Subject, Topic>([
  {
    name: 'a worked example',
    example: '30分 200円;(例)2時間で800円',
    apply: sortsAs('example', ({ text }) => WORKED_EXAMPLE.test(text)),
  },
  {
    name: 'prices that are posted elsewhere',
    example: '30分 200円;※特定日は現地の表示をご確認ください',
    apply: sortsAs('unclear', signals.pointsElsewhere),
  },
  {
    name: 'standard small print',
    example: '30分 200円;料金は予告なく変更する場合があります',
    apply: sortsAs('notice', signals.isSmallPrint),
  },
  {
    name: 'a penalty, a contract or the coins that are taken',
    example: '30分 200円;駐車券紛失時は3,000円',
    apply: sortsAs('notice', signals.isAboutOtherSums),
  },
  {
    name: 'a surcharge',
    example: '30分 200円(税別)',
    apply: sortsAs('unsupported', (subject) => SURCHARGES.test(subject.text) && !signals.isPriced(subject)),
  },
  { name: 'a price', example: '30分 200円', apply: sortsAs('tariff', signals.isPriced) },
  { name: 'a limit', example: '60分 300円;制限時間 60分', apply: sortsAs('limit', signals.isLimit) },
  {
    name: 'a condition beside a price',
    example: '30分 200円;24時間最大 900円(現金払いの場合)',
    apply: sortsAs(
      'tariff',
      (subject) => subject.besidePrice && subject.tokens.length > 0 && signals.isUnreadCondition(subject),
    ),
  },
  {
    name: 'a condition that names no price',
    example: '30分 200円;24時間最大 900円;※現金払いの場合に限ります',
    apply: sortsAs('unclear', signals.isUnreadCondition),
  },
  {
    name: 'opening hours, by day or by season',
    example: '30分 200円;営業 4月~9月 6:00~22:00',
    apply: sortsAs('notice', signals.givesOpeningHours),
  },
  {
    name: 'a vehicle that may not park',
    example: '30分 200円(大型車不可)',
    apply: sortsAs('notice', signals.barsVehicle),
  },
  {
    name: 'a discount with no size',
    example: '30分 200円;お見舞いの方は受付で割引します',
    apply: sortsAs('offer', (subject) => DISCOUNTS.test(subject.text) && !signals.isUnderstood(subject)),
  },
  {
    name: 'a case with no price',
    example: '30分 200円;特定日は料金が異なります',
    apply: sortsAs('exception', signals.isUnpricedCase),
  },
  {
    name: 'what the car park has',
    example: '30分 200円;身障者用スペース1台',
    apply: sortsAs('notice', signals.countsBays),
  },
  {
    name: 'nothing but harmless words',
    example: 'ご利用料金;30分 200円',
    apply: sortsAs('notice', ({ tokens }) => tokens.every(({ kind }) => kind === 'openingHours')),
  },
  {
    name: 'a note on other prices',
    example: '30分 200円;24時間最大 900円;※最大料金は1回限り',
    apply: sortsAs('note', (subject) => signals.isUnderstood(subject) && signals.isNote(subject)),
  },
  { name: 'labels', example: '平日;30分 200円', apply: sortsAs('tariff', signals.isUnderstood) },
  { name: 'a name', example: 'さくら町パーキング;30分 200円', apply: sortsAs('name', signals.isName) },
  {
    name: 'a known notice',
    example: '30分 200円;精算後3分以内に出庫してください',
    apply: sortsAs('notice', signals.isKnownNotice),
  },
  {
    name: 'unknown words beside a price',
    example: '30分 200円(謎)',
    apply: sortsAs(
      'tariff',
      ({ besidePrice, tokens }) => besidePrice || (hasAnchor(tokens) && find(tokens, 'length', 'role')),
    ),
  },
  {
    name: 'unknown words about money, time or days',
    example: '30分 200円;深夜は料金が変わります',
    apply: sortsAs('unclear', signals.mayBearOnFee),
  },
  {
    name: 'a request',
    example: '30分 200円;前向きにおとめください',
    apply: sortsAs('notice', ({ text }) => POLITE.test(text)),
  },
  {
    name: 'a heading with words of its own',
    example: '30分 200円;謎の 夜間;60分 100円',
    apply: sortsAs('tariff', ({ tokens }) => find(tokens, 'case', 'daypart')),
  },
]);
