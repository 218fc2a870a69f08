/** `{plan, startedAt, now}` in, the estimate out. See docs/commands.md. */
import * as v from 'valibot';

import { estimateFee } from '@/domain/fees/estimate';
import { feeRulesSchema } from '@/domain/fees/schema';
import { toJstIso } from '@/utils/jst';

import { answerJsonLines, momentSchema } from './lib/jsonLines';

void answerJsonLines(v.object({ plan: feeRulesSchema, startedAt: momentSchema, now: momentSchema }), (input) => {
  const estimate = estimateFee(input.plan, input.startedAt, input.now);
  if ('reason' in estimate) return estimate;
  const { yen, next } = estimate;
  return { yen, next: next && { at: toJstIso(next.at), yen: next.yen } };
});
