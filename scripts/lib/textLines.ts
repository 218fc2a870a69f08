import * as v from 'valibot';

import type { TextLine } from '@/domain/text/lines';

const boxSchema = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });

export const linesSchema: v.GenericSchema<unknown, TextLine[]> = v.array(
  v.object({
    text: v.string(),
    box: v.pipe(
      v.nullish(boxSchema),
      v.transform((box) => box ?? undefined),
    ),
    doubtful: v.optional(v.boolean()),
  }),
);
