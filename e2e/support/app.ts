import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { launchChromium, serveFolder } from '@/scripts/lib/browser';
import { DOUBLE_TAP_MS } from '@/utils/taps';

export const STATION = { latitude: 35.681236, longitude: 139.767125, accuracy: 12 };
const MINUTE = 60_000;
const NEARBY_PX = 100;

/** Starts the built app and a browser for one test file. Returns the way to open the app on a fresh profile. */
export function serveApp(browserArgs = () => []) {
  let server;
  let browser;
  before(async () => {
    server = await serveFolder(process.env.DIST ?? 'dist');
    browser = await launchChromium(browserArgs());
  });
  after(async () => {
    await browser?.close();
    server?.close();
  });

  return async (t, { at = '2027-01-06T14:00:00+09:00', prepare = undefined, ...options } = {}) => {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'ja-JP',
      timezoneId: 'America/New_York',
      permissions: ['geolocation'],
      geolocation: STATION,
      ...options,
    });
    context.setDefaultTimeout(15_000);
    const faults = [];
    await context.route(
      (url) => url.protocol.startsWith('http') && !url.href.startsWith(server.url),
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    const page = await context.newPage();
    page.on('pageerror', (error) => faults.push(error.message));
    t.after(async () => {
      await context.close();
      assert.deepEqual(faults, []);
    });
    await page.clock.install({ time: new Date(at) });
    await prepare?.(page);
    await page.goto(server.url);
    return driver(page);
  };
}

function driver(page) {
  const text = (words) => page.getByText(words).filter({ visible: true });
  const button = (name, within = page) => within.getByRole('button', { name, exact: typeof name === 'string' });
  const field = (name, within = page) => within.getByRole('textbox', { name, exact: true });
  let last = { x: -Infinity, y: 0, at: 0 };
  /** A deliberate tap: on the spot of the last one, it waits until it would no longer be half of a double tap. */
  const press = async (control) => {
    await control.scrollIntoViewIfNeeded();
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - last.x, y - last.y) < NEARBY_PX) await sleep(last.at + DOUBLE_TAP_MS + 50 - Date.now());
    await control.click();
    last = { x, y, at: Date.now() };
  };
  const app = {
    page,
    press,
    text,
    button,
    field,
    byId: (id) => page.getByTestId(id).filter({ visible: true }),
    group: (name) => page.getByRole('group', { name, exact: true }),
    see: (words) => text(words).first().waitFor(),
    gone: (words) => text(words).first().waitFor({ state: 'detached' }),
    tap: (name, within) => press(button(name, within)),
    answer: (name) => press(button(name, page.getByRole('dialog'))),
    choose: (name, within = page) => press(within.getByRole('radio', { name, exact: true })),
    tab: (name) => press(page.getByRole('tab', { name })),
    fill: (name, value, within) => field(name, within).fill(value),
    wait: (minutes) => page.clock.fastForward(minutes * MINUTE),
    amountIs: (yen) =>
      app
        .byId('amount')
        .filter({ hasText: new RegExp(`^${yen}$`) })
        .waitFor(),
    async park() {
      await app.tap('ここに駐車');
      await app.byId('started-at').waitFor();
    },
    async quickPlan(minutes, yen, cap = '') {
      await app.tap('料金を設定');
      await app.fill('単位時間', minutes);
      await app.fill('料金', yen);
      await app.fill('最大料金（あれば）', cap);
      await app.tap('この料金で計算');
      await app.byId('amount').waitFor();
    },
    async end() {
      await app.tap('駐車を終了');
      await app.answer('終了する');
      await app.byId('started-at').waitFor({ state: 'detached' });
    },
    choosePicture: (files) => page.locator('input[type=file]').setInputFiles(files),
    /** A picture of plain printed lines, as a file to choose. */
    async printed(lines) {
      const sheet = await page.context().newPage();
      await sheet.setViewportSize({ width: 900, height: 120 + lines.length * 110 });
      await sheet.setContent(
        `<pre style="margin:60px;font:bold 56px/110px 'Noto Sans CJK JP'">${lines.join('\n')}</pre>`,
      );
      const buffer = await sheet.screenshot();
      await sheet.close();
      return { name: 'picture.png', mimeType: 'image/png', buffer };
    },
  };
  return app;
}
