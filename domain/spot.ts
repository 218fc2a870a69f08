/** What a pin cannot tell: the floor, the bay, a note and photos. */
import { type Memo, type Photo, type SessionRecord, spotOf } from './sessions';

/** Offered as one tap each. Any other floor is typed. */
export const COMMON_FLOORS = ['B3', 'B2', 'B1', '1F', '2F', '3F', '4F', '5F', '6F', '7F', '8F', '屋上'] as const;

/** `９階` as `9F` and `地下4階` as `B4`. Anything else, such as `M2` or `P3`, stays as it was typed. */
export function readFloor(text: string): string {
  const typed = text.normalize('NFKC').trim();
  const [, below, level] = /^(b|地下|[-−ー])?\s*(\d+)\s*(?:f|階)?$/i.exec(typed) ?? [];
  if (level === undefined) return typed;
  return below ? `B${Number(level)}` : `${Number(level)}F`;
}

/** The note's first line that is not blank. */
export const noteLineOf = ({ note }: Pick<Memo, 'note'>): string => /\S.*/.exec(note)?.[0].trim() ?? '';

/** `4F C-12 赤い柱`, or empty. */
export const describeSpot = (memo: Memo): string => `${spotOf(memo)} ${noteLineOf(memo)}`.trim();

export const spotPhotos = ({ photos }: SessionRecord): Photo[] => photos.filter(({ kind }) => kind === 'spot');
