/** Free time, which is either taken off every stay or only lets a short one leave. */
import type { Opening } from '@/domain/fees/rules';

import { wordsOf } from '../labels/items';
import { decide, table, when } from '../rules';
import { type Term, termsOf } from '../terms/terms';
import type { Reading } from '../weighing/reading';
import { settle, unbeaten } from './rivals';

type FreeKind = Opening['freeKind'];

interface FreeTime {
  free: Term<'free'>;
  /** The terms of the same days. */
  terms: readonly Term[];
  backdated: boolean;
}

const paid = ({ terms }: FreeTime): Term<'rate'>[] => termsOf(terms, 'rate').filter(({ yen }) => yen > 0);

export const FREE_KINDS = table<FreeTime, FreeKind>([
  {
    name: 'the sign charges from entry',
    example: '30分以内無料;30分を超えると入庫時から課金;60分 200円',
    apply: ({ backdated }) => when(backdated, 'grace'),
  },
  {
    name: 'a flat fee has no units to put off',
    example: '30分以内無料;1回 500円',
    apply: (time) =>
      when(
        paid(time).every(({ unit, hours }) => typeof unit !== 'number' && !hours),
        'grace',
      ),
  },
  {
    name: 'only the time beyond it is charged',
    example: '30分以内無料;以降 60分 200円',
    apply: (time) => {
      const isLeaving = time.free.until?.wording === 'leaving';
      return when(
        paid(time).some(
          ({ stage, over, added }) => over?.excess || (over && added) || (stage === 'after' && !isLeaving),
        ) && termsOf(time.terms, 'tier').length === 0,
        'deduct',
      );
    },
  },
  {
    name: 'it is for those who leave in time',
    example: '30分以内の出庫は無料;60分 200円',
    apply: ({ free }) => when(free.until?.wording === 'leaving', 'grace'),
  },
  {
    name: 'it is the first part of any stay',
    example: '最初の30分無料;60分 200円',
    apply: ({ free }) => when(free.until?.wording !== 'within', 'deduct'),
  },
  {
    name: 'tiers count from entry either way',
    example: '30分以内無料;2時間まで 300円;以降 60分 200円',
    apply: ({ terms }) => when(termsOf(terms, 'tier').length > 0, 'grace'),
  },
]);

export function readFreeTime(
  terms: readonly Term[],
  backdated: boolean,
  reading: Reading,
): { free?: Term<'free'>; freeKind: FreeKind } {
  const free = settle(unbeaten(termsOf(terms, 'free')), ({ minutes }) => `${minutes}`, reading);
  if (!free) return { freeKind: 'deduct' };
  const freeKind =
    decide(FREE_KINDS, { free, terms, backdated }) ??
    reading.ask<FreeKind>(
      { id: 'free', about: wordsOf(free.item), text: (quoted) => `${quoted}を過ぎたら、料金はいつからかかりますか？` },
      [
        { id: 'grace', label: '入庫した時から', value: 'grace' },
        { id: 'deduct', label: '無料の時間のあとから', value: 'deduct' },
      ],
    );
  return { free, freeKind };
}
