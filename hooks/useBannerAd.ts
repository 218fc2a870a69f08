import { useCallback } from 'react';

import { useRuntime, useSnapshot } from '@/context/runtime';
import type { Ad, AdSlot } from '@/domain/ads';

import { useLoaded } from './useLoaded';

/** Null while there is none to show, and once ads are removed. */
export function useBannerAd(slot: AdSlot): Ad | null {
  const { ads } = useRuntime().device;
  const removed = useSnapshot(({ appState }) => appState.adsRemoved);
  const load = useCallback(() => ads.showBanner(slot), [ads, slot]);
  const ad = useLoaded(removed ? null : load);
  return (!removed && ad) || null;
}
