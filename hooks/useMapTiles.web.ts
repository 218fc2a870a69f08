import type { MapTiles } from './useMapTiles';

const nothing = (): void => undefined;
const NO_TILES: MapTiles = {
  subject: null,
  ready: false,
  showing: false,
  failed: false,
  onLoaded: nothing,
  toggleGrid: nothing,
};

/** A browser has no map key, so its map is always the grid. */
export const useMapTiles = (): MapTiles => NO_TILES;
