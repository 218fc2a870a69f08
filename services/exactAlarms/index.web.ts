import type { ExactAlarms } from './contract';

export const exactAlarms: ExactAlarms = {
  status: async () => 'notNeeded',
  openSettings: async () => {},
  askOnce: async () => {},
};
