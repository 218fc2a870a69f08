/** `{lines, now}` in, the entry time out. See docs/commands.md. */
import * as v from 'valibot';

import { readTicket } from '@/domain/tickets/readTicket';
import { toJstIso } from '@/utils/jst';

import { answerJsonLines, momentSchema } from './lib/jsonLines';
import { linesSchema } from './lib/textLines';

void answerJsonLines(v.object({ lines: linesSchema, now: momentSchema }), ({ lines, now }) => {
  const { enteredAt, nearFuture } = readTicket(lines, now);
  return {
    enteredAt: enteredAt === null ? null : toJstIso(enteredAt),
    ...(nearFuture !== undefined && { nearFuture: toJstIso(nearFuture) }),
  };
});
