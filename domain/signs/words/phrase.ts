import type { Meaning } from './tokens';

/** A way to say one thing. The pattern has no unbounded repeat but that of one character. */
export interface Phrase {
  name: string;
  /** Words that hold this phrase. */
  example: string;
  pattern: string;
  /** Null if the words cannot be what they look like, such as 45:00. */
  read: (text: string) => Meaning | null;
}

export const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

export const english = (words: string): string => `(?<![a-z])(?:${words})(?![a-z])`;

export const phrase = (
  name: string,
  example: string,
  meaning: Meaning | Phrase['read'],
  ...patterns: string[]
): Phrase => ({
  name,
  example,
  pattern: anyOf(...patterns),
  read: typeof meaning === 'function' ? meaning : () => meaning,
});

export const AMOUNT = '(?:\\d{1,3}(?:,\\d{3}){1,2}|\\d{1,7})';
export const EACH =
  '(?:(?:を?(?:増す|超える|過ぎる|超過(?:する)?|経過(?:する)?))?(?:ごと|毎)|に?(?:つき|付き?)|あたり|当た?り|単位|刻み)';
export const NOT =
  '(?:は|も)?(?:(?:(?:されて|して|行って|設けて)(?:おり|い)|され|いたし|致し|し|あり|ござい|でき|なり)(?:ません|かねます)|され(?:ない|ず)|しない|せず|なし|無し|無(?!料)|不可|(?<=適用|対象)外)';
