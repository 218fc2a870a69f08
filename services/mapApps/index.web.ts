import type { MapApps } from './contract';
import { directionsUrls } from './urls';

export const mapApps: MapApps = {
  async walkTo(pin, app) {
    window.open(directionsUrls(pin, app, 'web').preferred, '_blank', 'noopener,noreferrer');
  },
};
