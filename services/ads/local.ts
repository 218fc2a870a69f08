import type { Ad, AdSlot } from '@/domain/ads';

import type { AdService } from './contract';

const BANNERS: Record<AdSlot, Ad> = {
  home: { title: '料金看板は撮るだけ', body: '読み取りは端末の中だけで行います' },
  history: { title: '広告を非表示に', body: '設定から、1回の購入でずっと' },
};
const INTERSTITIAL: Ad = { title: 'お帰りも安全運転で', body: '出庫の前に、ロック板が下がったことを確かめましょう。' };

/** The app's own notices, with no network behind them. */
export function createLocalAds(supply: { available: boolean }): AdService {
  let loaded: Ad | null = null;
  return {
    showBanner: async (slot) => (supply.available ? BANNERS[slot] : null),
    async loadInterstitial() {
      loaded = supply.available ? INTERSTITIAL : null;
      return loaded !== null;
    },
    async showInterstitial() {
      const ad = loaded;
      loaded = null;
      return ad;
    },
  };
}
