import type { PressInbox } from './contract';

/** A browser has no action button or launcher shortcut. */
export const pressInbox: PressInbox = {
  list: async () => [],
  remove: async () => {},
  onChange: () => () => {},
};
