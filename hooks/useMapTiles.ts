import { useIsFocused } from '@react-navigation/native';
import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

import type { Position } from '@/domain/fixes';
import { hasMapKey } from '@/services/mapKey';
import { SECOND_MS } from '@/utils/jst';

/** Android never reports tiles that cannot load, so waiting has to end by the clock. */
const TILE_WAIT_MS = 10 * SECOND_MS;

export interface MapTiles {
  /** What the native map is mounted for, or null while it may not be. Tiles that loaded for one subject say nothing of the next. */
  subject: string | null;
  /** Whether it has tiles to show. */
  ready: boolean;
  showing: boolean;
  /** Offline, or the tiles are overdue. */
  failed: boolean;
  onLoaded: () => void;
  toggleGrid: () => void;
}

/** Chooses between Google's map and the grid. */
export function useMapTiles(pin: Position | null): MapTiles {
  // Android restores a covered map's markers as they were, so the map is dropped while covered.
  const mountable = useIsFocused() && hasMapKey();
  const subject = mountable ? JSON.stringify(pin) : null;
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
    subject,
    ready,
    showing: ready && !wantsGrid,
    failed: mountable && (offline || tiles === 'overdue'),
    onLoaded: () => setTiles('loaded'),
    toggleGrid: () => setWantsGrid(!wantsGrid),
  };
}
