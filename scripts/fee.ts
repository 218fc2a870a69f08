/** `{plan, startedAt, now, discount?}` in, the estimate out. See docs/commands.md. */
import { dequal } from 'dequal/lite';
import * as v from 'valibot';

import { estimateFee } from '@/domain/fees/estimate';
import { settleCaps } from '@/domain/fees/repeats';
import { discountSchema, feeRulesSchema } from '@/domain/fees/schema';
import { newStay, type Stay } from '@/domain/fees/stay';
import { toJstIso } from '@/utils/jst';

import { answerJsonLines, momentSchema } from './lib/jsonLines';

const inputSchema = v.object({
  plan: feeRulesSchema,
  startedAt: momentSchema,
  now: momentSchema,
  discount: v.nullish(discountSchema, {}),
});

function answer(stay: Stay, now: number): object {
  const estimate = estimateFee(stay, now);
  if ('reason' in estimate) {
    return estimate.reason === 'gap' ? { reason: 'gap', gapMin: estimate.gapMin } : estimate;
  }
  const { yen, next } = estimate;
  return { yen, next: next && { at: toJstIso(next.at), yen: next.yen } };
}

void answerJsonLines(inputSchema, ({ plan, startedAt, now, discount }) => {
  const [repeating, ifOnce] = [true, false].map((repeats) =>
    answer(newStay(settleCaps(plan, repeats), startedAt, discount), now),
  );
  return { ...repeating, ...(!dequal(repeating, ifOnce) && { ifOnce }) };
});
