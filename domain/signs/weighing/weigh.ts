/** Finds the reading that fits best, and the forks at which a rival that fits as well gives another fee. */
import type { SignAnswers } from '../draft';
import { type Fork, MARGIN, type Option, Reading } from './reading';

export interface Weighed<Result> {
  reading: Reading;
  result: Result;
}

interface Reader<Result> {
  read: (reading: Reading) => Result;
  /** Equal for readings that give the same fee for every stay. */
  feesOf: (weighed: Weighed<Result>) => string;
  /** How many readings may be tried. A fork that there is no time for is put to the driver. */
  trials: number;
}

export function weigh<Result>(answers: SignAnswers, reader: Reader<Result>): Weighed<Result> & { open: Fork[] } {
  let { trials } = reader;
  const run = (turns: SignAnswers): Weighed<Result> => {
    const reading = new Reading(answers, turns);
    return { reading, result: reader.read(reading) };
  };
  let best = run({});
  let tried = new Map<string, Weighed<Result>>();

  /** The best reading with one turn changed; undefined once the trials are spent. */
  const rivalAt = (fork: Fork, option: Option<unknown>): Weighed<Result> | undefined => {
    const key = `${fork.id} ${option.id}`;
    if (!tried.has(key) && trials-- > 0) tried.set(key, run({ ...best.reading.turns, [fork.id]: option.id }));
    return tried.get(key);
  };
  /** An option that costs more than the whole of the best reading cannot rival it. */
  const othersAt = ({ options, taken, weighed }: Fork): Option<unknown>[] =>
    options.filter((option) => option !== taken && (!weighed || (option.cost ?? 0) < best.reading.cost + MARGIN));

  for (;;) {
    const better = [...best.reading.forks.values()]
      .filter(({ weighed }) => weighed)
      .flatMap((fork) => othersAt(fork).flatMap((option) => rivalAt(fork, option) ?? []))
      .reduce((lowest, rival) => (rival.reading.cost < lowest.reading.cost ? rival : lowest), best);
    if (better === best) break;
    [best, tried] = [better, new Map()];
  }

  let fees: string | undefined;
  const isOpen = (fork: Fork): boolean =>
    othersAt(fork).some((option) => {
      const rival = rivalAt(fork, option);
      if (rival && fork.weighed && rival.reading.cost >= best.reading.cost + MARGIN) return false;
      return !rival || reader.feesOf(rival) !== (fees ??= reader.feesOf(best));
    });
  return { ...best, open: [...best.reading.forks.values()].filter(isOpen) };
}
