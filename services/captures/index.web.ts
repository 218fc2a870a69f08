import type { Captures } from './contract';

/** A browser's captures are object URLs, which end with the page. */
export const captures: Captures = {
  discard: async (uri) => URL.revokeObjectURL(uri),
  discardAll: async () => undefined,
};
