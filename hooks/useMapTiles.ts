import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

import { hasMapKey } from '@/services/mapKey';
import { SECOND_MS } from '@/utils/jst';

/** Android never reports tiles that cannot load, so waiting has to end by the clock. */
const TILE_WAIT_MS = 10 * SECOND_MS;

export interface MapTiles {
  /** Whether the native map may be mounted at all. */
  mountable: boolean;
  /** Whether it has tiles to show. */
  ready: boolean;
  showing: boolean;
  /** Offline, or the tiles are overdue. */
  failed: boolean;
  onLoaded: () => void;
  toggleGrid: () => void;
}

/**
 * Chooses between Google's map and the grid. `subject` names what the native map is mounted for, or is null while it
 * is not wanted; tiles that loaded for one subject say nothing of the next.
 */
export function useMapTiles(subject: string | null): MapTiles {
  const mountable = hasMapKey() && subject !== null;
  // iOS reports its map as loaded even when no tile came, so being online is required as well.
  const offline = useNetworkState().isInternetReachable === false;
  const [tiles, setTiles] = useState<'loading' | 'overdue' | 'loaded'>('loading');
  const [loadingFor, setLoadingFor] = useState(subject);
  if (subject !== loadingFor) {
    setLoadingFor(subject);
    setTiles('loading');
  }
  const [wantsGrid, setWantsGrid] = useState(false);

  useEffect(() => {
    if (!mountable || tiles !== 'loading') return;
    const timer = setTimeout(() => setTiles('overdue'), TILE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [mountable, tiles, subject]);

  const ready = mountable && tiles === 'loaded' && !offline;
  return {
    mountable,
    ready,
    showing: ready && !wantsGrid,
    failed: mountable && (offline || tiles === 'overdue'),
    onLoaded: () => setTiles('loaded'),
    toggleGrid: () => setWantsGrid(!wantsGrid),
  };
}
