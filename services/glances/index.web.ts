import type { Glances } from './contract';

/** A browser has no lock screen or widgets. */
export const glances: Glances = {
  show: async () => {},
  keepMapSnapshot: async () => {},
};
