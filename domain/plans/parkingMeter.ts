import { lastsAllDay } from '@/domain/fees/periods';
import type { RatePeriod } from '@/domain/fees/rules';

/** Street meters allow an hour at most. */
const LONGEST_METER_MINUTES = 60;

/** 「60分 300円 制限時間60分」 is a parking meter, whose one unit is a flat fee: paying again buys no time. Any other rate is left as it is. */
export function flatIfParkingMeter<Rate extends Pick<RatePeriod, 'startMin' | 'endMin' | 'unitMinutes' | 'unitYen'>>(
  rate: Rate,
  limitMinutes: number | null,
): Rate {
  const isMeter = rate.unitMinutes === limitMinutes && limitMinutes <= LONGEST_METER_MINUTES && rate.unitYen > 0;
  return isMeter ? { ...rate, unitMinutes: lastsAllDay(rate) ? 'stay' : 'window' } : rate;
}
