import type { Runtime, Snapshot } from './runtime';

/** A read made before the screen that shows it opens, so that the screen is whole in its first frame. */
export interface ReadAhead<Value> {
  /** The last result, unless the records behind it have changed since. */
  peek(runtime: Runtime): Value | undefined;
  /** Makes a read and keeps its result. */
  keep(runtime: Runtime, read: () => Promise<Value>): Promise<Value>;
}

/** `versionOf` must change whenever the result may. */
export function createReadAhead<Value>(versionOf: (snapshot: Snapshot) => number): ReadAhead<Value> {
  const kept = new WeakMap<Runtime, { version: number; value: Value }>();
  return {
    peek(runtime) {
      const last = kept.get(runtime);
      return last?.version === versionOf(runtime.state.get()) ? last.value : undefined;
    },
    async keep(runtime, read) {
      const version = versionOf(runtime.state.get());
      const value = await read();
      kept.set(runtime, { version, value });
      return value;
    },
  };
}
