/** Types only: what the phones' JavaScript engine has beyond the libraries in tsconfig.json, and what it lacks. */

declare global {
  // TypeScript ships these only together with `toSorted`.
  interface ReadonlyArray<T> {
    findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
    findLast(predicate: (value: T, index: number) => unknown): T | undefined;
    findLastIndex(predicate: (value: T, index: number) => unknown): number;
  }

  interface Array<T> {
    findLast: ReadonlyArray<T>['findLast'];
    findLastIndex: ReadonlyArray<T>['findLastIndex'];
  }
}

/** Stops compiling if a dependency's types bring a later library back in. */
export type Lacking = [
  // @ts-expect-error -- Hermes lacks it.
  unknown[]['toSorted'],
  // @ts-expect-error -- Hermes lacks it.
  ObjectConstructor['groupBy'],
];
