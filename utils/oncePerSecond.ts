import { SECOND_MS } from './jst';

/** Passes on a sensor's latest reading at most once a second. Returns the way to stop. */
export function oncePerSecond<Reading>(
  watch: (report: (reading: Reading) => void) => () => void,
  show: (reading: Reading) => void,
): () => void {
  let waiting: { reading: Reading } | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  const flush = (): void => {
    timer = waiting && setTimeout(flush, SECOND_MS);
    if (waiting) show(waiting.reading);
    waiting = null;
  };
  const stop = watch((reading) => {
    waiting = { reading };
    if (timer === null) flush();
  });
  return () => {
    stop();
    if (timer !== null) clearTimeout(timer);
  };
}
