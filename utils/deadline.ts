/** Settles as `work` does, or with `otherwise` once `ms` have passed. The work itself goes on. */
export function within<Result>(ms: number, work: Promise<Result>, otherwise: Result): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(otherwise), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
