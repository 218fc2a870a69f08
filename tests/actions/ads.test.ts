import { askStore, checkAdRemoval, claimInterstitial } from '@/actions/ads';
import { endParking, park } from '@/actions/parking';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { freshInstall, pass } from '../support/phone';
import { jst } from '../support/plans';

let phone, runtime;
beforeEach(async () => ({ phone, runtime } = await freshInstall(jst('2027-01-06 14:00'))));

describe('the full-screen ad', () => {
  async function stay() {
    await park(runtime, Date.now());
    await endParking(runtime, Date.now());
    return (await claimInterstitial(runtime, () => true)) !== null;
  }
  const threeStays = async () => [await stay(), await stay(), await stay()];

  test('returns on the next day in Japan, and a failed load does not use up the day', async () => {
    await threeStays();
    phone.adSupply.available = false;
    expect(await stay()).toBe(false);
    phone.adSupply.available = true;
    expect(await stay()).toBe(true);
    await pass(9 * HOUR_MS);
    expect(await stay()).toBe(false);
    await pass(HOUR_MS);
    expect(await stay()).toBe(true);
  });

  test.each([
    [2900, true, true],
    [3100, true, false],
    [100, false, false],
  ])('loaded after %d ms, with the driver in place %s, shows %s', async (loadMs, inPlace, shows) => {
    await threeStays();
    await park(runtime, Date.now());
    await endParking(runtime, Date.now());
    const { ads } = runtime.device;
    const load = ads.loadInterstitial;
    ads.loadInterstitial = () => new Promise((resolve) => setTimeout(resolve, loadMs)).then(load);
    let isInPlace = true;
    const claim = claimInterstitial(runtime, () => isInPlace);
    isInPlace = inPlace;
    await pass(loadMs);
    expect((await claim) !== null).toBe(shows);
    expect(runtime.state.get().appState.lastInterstitialDate).toBe(shows ? '2027-01-06' : null);
  });

  test('never shows while parked, or once ads are removed', async () => {
    await threeStays();
    await park(runtime, Date.now());
    await endParking(runtime, Date.now());
    await park(runtime, Date.now());
    expect(await claimInterstitial(runtime, () => true)).toBeNull();
    await askStore(runtime, 'purchase');
    expect(await stay()).toBe(false);
  });
});

describe('the purchase', () => {
  const removed = () => runtime.state.get().appState.adsRemoved;

  test.each(['pending', 'cancelled', 'unreachable'])('%s leaves ads on', async (outcome) => {
    phone.store.outcome = outcome;
    expect([await askStore(runtime, 'purchase'), removed()]).toEqual([outcome, false]);
  });

  test('a silent store is given up on after a minute, and its later answer still counts', async () => {
    runtime.device.billing.purchase = () => new Promise((resolve) => setTimeout(resolve, 5 * MINUTE_MS, 'purchased'));
    const asking = askStore(runtime, 'purchase');
    await pass(MINUTE_MS);
    expect([await asking, removed()]).toEqual(['silent', false]);
    await pass(4 * MINUTE_MS);
    expect(removed()).toBe(true);
  });

  test('a payment that completes later is noticed; an unreachable store takes nothing away; a refund does', async () => {
    phone.store.owned = true;
    await checkAdRemoval(runtime);
    expect(removed()).toBe(true);
    Object.assign(phone.store, { owned: false, outcome: 'unreachable' });
    await checkAdRemoval(runtime);
    expect([await askStore(runtime, 'restore'), removed()]).toEqual(['unreachable', true]);
    phone.store.outcome = 'purchased';
    await checkAdRemoval(runtime);
    expect(removed()).toBe(false);
  });
});
