import { useState } from 'react';

import { addDiscount, setDiscount } from '@/actions/stay';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { type Discount, DISCOUNT_LIMITS, NO_DISCOUNT } from '@/domain/fees/stay';
import { formatMinutes, formatYen } from '@/utils/format';
import { parseYen } from '@/utils/typed';

import { retrying, useAttempt } from './useAttempt';

export interface DiscountForm {
  addMinutes: (minutes: number) => unknown;
  typedYen: string;
  typeYen: (text: string) => void;
  addYen: () => Promise<void>;
  clear: () => unknown;
  error: string | undefined;
}

const TOO_MUCH = `割引は、合計${formatMinutes(DISCOUNT_LIMITS.minutes.max)}・${formatYen(DISCOUNT_LIMITS.yen.max)}までです`;

/** A stay's discount. Each voucher adds to what is there. */
export function useDiscount(sessionId: string): DiscountForm {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const [typedYen, setTypedYen] = useState('');
  const [error, setError] = useState<string>();

  async function add(voucher: Discount): Promise<void> {
    const added = await addDiscount(runtime, sessionId, voucher);
    setError(added ? undefined : TOO_MUCH);
    if (added && voucher.yen > 0) setTypedYen('');
  }

  return {
    addMinutes: (minutes) => retrying(dialogs, () => add({ minutes, yen: 0 })),
    typedYen,
    typeYen(text) {
      setTypedYen(text);
      setError(undefined);
    },
    async addYen() {
      const parsed = parseYen(typedYen, { ...DISCOUNT_LIMITS.yen, min: 1 });
      if ('error' in parsed) setError(parsed.error);
      else await attempt(() => add({ minutes: 0, yen: parsed.value }));
    },
    clear() {
      setError(undefined);
      return attempt(() => setDiscount(runtime, sessionId, NO_DISCOUNT));
    },
    error,
  };
}
