import { formatClock, formatDayClock, formatMinutes, formatYen } from '@/utils/format';
import { jstDay } from '@/utils/jst';

import type { ChargedLine, Crossing, FeeLine } from './breakdown';
import { describeCap, describeFreeTime, describeLaterRate, describeRate, describeTier } from './describe';

const CROSSINGS: Record<Crossing, string> = {
  rate: '料金の切り替わりをまたぐ単位は、始まった時点の料金で計算しています。',
  dayType: '日付をまたぐ単位は、始まった日の曜日の料金で計算しています。',
  capBlock: '最大料金の区切りをまたぐ単位は、始まった側の区切りに含めています。',
};

export interface LineWording {
  title: string;
  /** `¥400`, or `−¥200` for a discount. */
  amount: string;
  notes: string[];
}

const spanOf = ({ from, to }: ChargedLine): string =>
  `${formatDayClock(from)}〜${jstDay(from) === jstDay(to) ? formatClock(to) : formatDayClock(to)}`;

function priceOf(charge: ChargedLine): string {
  if (charge.kind === 'tier') return describeTier(charge.tier);
  const { period } = charge;
  if (charge.kind === 'flat') return describeRate(period);
  const later = period.fromMinutes > 0 ? `${describeLaterRate(period.fromMinutes)} ` : '';
  return `${later}${describeRate(period)}${period.unitYen > 0 ? ` × ${charge.units}` : ''}`;
}

function wordsOf(line: FeeLine): [title: string, ...notes: string[]] {
  switch (line.kind) {
    case 'freeTime':
      return [describeFreeTime(line.opening)];
    case 'discountTime':
      return [`割引・サービス券 ${formatMinutes(line.minutes)}`];
    case 'discountYen':
      return [`割引・サービス券 ${formatYen(line.offered)}`];
    case 'subtotal':
      return [`${formatDayClock(line.to)}までの小計`];
    case 'stored':
      return ['終了時に計算した金額', '計算方法か祝日データが更新されたため、当時の内訳は表示できません。'];
    default: {
      const capped = line.cappedBy ? [`「${describeCap(line.cappedBy)}」を適用`] : [];
      return [spanOf(line), priceOf(line), ...capped, ...line.crossings.map((crossing) => CROSSINGS[crossing])];
    }
  }
}

export function describeLine(line: FeeLine): LineWording {
  const [title, ...notes] = wordsOf(line);
  return { title, amount: `${line.yen < 0 ? '−' : ''}${formatYen(Math.abs(line.yen))}`, notes };
}
