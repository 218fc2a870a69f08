import type { Privacy } from './contract';

/** A browser does not back up a site's storage. */
export const privacy: Privacy = {
  excludeFromBackup: async () => {},
};
