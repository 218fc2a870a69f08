import { useState } from 'react';

import { DISCOUNT_LIMITS, NO_DISCOUNT } from '@/domain/fees/stay';
import type { Session } from '@/domain/sessions';
import { formatMinutes, formatYen } from '@/utils/format';
import { parseYen } from '@/utils/typed';

import { useStayChanges } from './useStayChanges';

export interface DiscountForm {
  addMinutes: (minutes: number) => unknown;
  typedYen: string;
  typeYen: (text: string) => void;
  addYen: () => Promise<void>;
  clear: () => unknown;
  error: string | undefined;
}

/** A stay's discount. Each voucher adds to what is there. */
export function useDiscount({ id, discount }: Session): DiscountForm {
  const { setDiscount } = useStayChanges(id);
  const [typedYen, setTypedYen] = useState('');
  const [error, setError] = useState<string>();

  async function add(minutes: number, yen: number): Promise<boolean> {
    const sum = { minutes: discount.minutes + minutes, yen: discount.yen + yen };
    const fits = sum.minutes <= DISCOUNT_LIMITS.minutes.max && sum.yen <= DISCOUNT_LIMITS.yen.max;
    const most = yen > 0 ? formatYen(DISCOUNT_LIMITS.yen.max) : formatMinutes(DISCOUNT_LIMITS.minutes.max);
    setError(fits ? undefined : `割引は合計${most}までです`);
    return fits && setDiscount(sum);
  }

  return {
    addMinutes: (minutes) => add(minutes, 0),
    typedYen,
    typeYen(text) {
      setTypedYen(text);
      setError(undefined);
    },
    async addYen() {
      const parsed = parseYen(typedYen, { ...DISCOUNT_LIMITS.yen, min: 1 });
      if ('error' in parsed) setError(parsed.error);
      else if (await add(0, parsed.value)) setTypedYen('');
    },
    clear() {
      setError(undefined);
      return setDiscount(NO_DISCOUNT);
    },
    error,
  };
}
