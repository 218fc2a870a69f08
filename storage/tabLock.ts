/** A phone runs one copy of the app, so there is no other to keep out. */
export const takeTabLock = async (): Promise<void> => undefined;
