import type { ComponentProps, ReactElement } from 'react';

import { Txt } from '@/components/ui/Txt';
import { useElapsed } from '@/hooks/useClock';
import { formatStopwatch } from '@/utils/format';

/** The only thing that the once-a-second tick draws again. */
export function Stopwatch({ startedAt, ...text }: { startedAt: number } & ComponentProps<typeof Txt>): ReactElement {
  return (
    <Txt role="timer" heavy {...text}>
      {formatStopwatch(useElapsed(startedAt))}
    </Txt>
  );
}
