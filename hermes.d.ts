/** Hermes has these, but TypeScript ships them only together with `toSorted`, which Hermes lacks. */
interface ReadonlyArray<T> {
  findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
}

interface Array<T> {
  findLast: ReadonlyArray<T>['findLast'];
  findLastIndex: ReadonlyArray<T>['findLastIndex'];
}
