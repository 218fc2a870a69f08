import { type AppState, FIRST_APP_STATE } from '@/domain/appState';

/** The part of AsyncStorage that the app uses. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const KEY = 'appState';

/** Settings that cannot be read give way to the defaults: they must never keep a driver from parking. */
export async function loadAppState(keyValues: KeyValues): Promise<AppState> {
  try {
    return { ...FIRST_APP_STATE, ...(JSON.parse((await keyValues.getItem(KEY)) ?? '{}') as Partial<AppState>) };
  } catch {
    return FIRST_APP_STATE;
  }
}

export const saveAppState = (keyValues: KeyValues, state: AppState): Promise<void> =>
  keyValues.setItem(KEY, JSON.stringify(state));
