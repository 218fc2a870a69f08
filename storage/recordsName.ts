/** Which database holds the records. One that is damaged stays where it is, and the next name takes over. */
import type { KeyValues } from './appState';

const KEY = 'databasesSetAside';

export const countSetAside = async (keyValues: KeyValues): Promise<number> =>
  Number(await keyValues.getItem(KEY).catch(() => null)) || 0;

export const saveSetAside = (keyValues: KeyValues, count: number): Promise<void> =>
  keyValues.setItem(KEY, String(count));

export const databaseName = (setAside: number): string => `parking-memo${setAside > 0 ? `-${setAside + 1}` : ''}.db`;
