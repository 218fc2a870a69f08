import { modulo, SECOND_MS } from './jst';

/** Calls `tick` just after each whole second from `origin`, which is when a fee can rise. Returns the way to stop. */
export function everySecond(origin: number, tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait();
        tick();
      },
      SECOND_MS - modulo(Date.now() - origin - 1, SECOND_MS),
    );
  };
  wait();
  return () => clearTimeout(timer);
}
