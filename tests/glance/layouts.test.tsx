import * as fc from 'fast-check';

import { BRAND } from '@/constants/palette';
import { SHORT_DISCLAIMER } from '@/constants/wording';
import { glances } from '@/services/glances';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { period, plan } from '../support/plans';
import { CAPPED, car, START } from './support/cars';
import { anyStay, expectTrue } from './support/truth';
import { system } from './support/widgetKit';
import { DRAWABLE, loadRuntime, nodesOf, textsOf } from './support/widgetRuntime';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-widgets/build/ExpoWidgets', () => jest.requireActual('./support/widgetKit'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/imageManipulator'));

const NOW = START + 45 * MINUTE_MS;
const PLACE = ['駐車中 3F C-12', '35.6812, 139.7671'];

let render;
beforeAll(() => {
  render = loadRuntime();
}, 180_000);

const drawWidget = (props) => render(system.layouts.ParkedCarWidget, props, { widgetFamily: 'systemMedium' });
const widgetAt = (at) => drawWidget(system.timeline.findLast(({ timestamp }) => timestamp <= at).props);
function activityAt(at) {
  const [{ props, staleAt = Infinity }] = system.activities;
  return render(system.layouts.ParkedCarActivity, props, { isStale: at >= staleAt });
}
const linkOf = ({ props }) => props.modifiers.find(({ $type }) => $type === 'widgetURL').url;

describe.each([
  ['no plan', null, NOW, ['料金プランが未設定です']],
  ['a reason', { ...CAPPED, hasUnsupported: true }, NOW, ['計算できない条件があります']],
  ['a running fee', CAPPED, NOW, ['1/6 14:30まで', '¥400', '14:30から ¥600〜', SHORT_DISCLAIMER]],
  ['a capped fee', CAPPED, START + 10 * HOUR_MS, ['1/7 13:30まで', '¥1,200', '13:30から ¥1,400〜', SHORT_DISCLAIMER]],
])('with %s', (_name, rules, now, fee) => {
  beforeEach(() => glances.show(car({ rules }), now));

  test('the widget shows the place and the fee, and opens the session', () => {
    expect(textsOf(widgetAt(now))).toEqual([...PLACE, ...fee]);
    expect(linkOf(widgetAt(now))).toBe('parkingmemo://session');
  });

  test('the lock screen and the opened island show the fee, and the small forms show none', () => {
    const { banner, expandedBottom, ...small } = activityAt(now);
    expect(textsOf(banner)).toEqual(['駐車中', ...fee]);
    expect(textsOf(expandedBottom)).toEqual(fee);
    expect(Object.values(small).flatMap(textsOf)).toEqual([]);
  });

  test('a timer ticks from the start, in views that the phone can draw', () => {
    const activity = activityAt(now);
    for (const view of [widgetAt(now), activity.banner, activity.compactTrailing, activity.expandedTrailing]) {
      expect(nodesOf(view).map(({ props }) => props)).toContainEqual(
        expect.objectContaining({ dateStyle: 'timer', date: START }),
      );
    }
    const types = [widgetAt(now), ...Object.values(activity)].flatMap(nodesOf).map(({ type }) => type);
    expect(DRAWABLE).toEqual(expect.arrayContaining(types));
  });
});

test('the widget follows the steps, and a stale activity lists them', async () => {
  await glances.show(car(), NOW);
  const later = START + 100 * MINUTE_MS;
  expect(textsOf(widgetAt(later))).toEqual([...PLACE, '1/6 15:30まで', '¥800', '15:30から ¥1,000〜', SHORT_DISCLAIMER]);
  expect(textsOf(activityAt(later).expandedBottom)).toEqual([
    '1/6 14:30時点',
    '¥600〜',
    '15:00から ¥800〜 / 15:30から ¥1,000〜 / 16:00から ¥1,200〜',
    SHORT_DISCLAIMER,
  ]);
});

test('where the steps run out, the widget sends the driver to the app', async () => {
  await glances.show(car({ rules: plan({ periods: [period(30, 200)] }) }), NOW);
  expect(textsOf(widgetAt(NOW + 5 * DAY_MS))).toEqual([
    ...PLACE,
    '1/7 14:30時点',
    '¥10,200〜',
    '以降の料金はアプリで確認',
    SHORT_DISCLAIMER,
  ]);
});

test('the leave-by time follows the disclaimer, and turns red once it has passed', async () => {
  const leaveBy = NOW + 10 * MINUTE_MS;
  await glances.show(car({ leaveBy }), NOW);
  const lastLine = (view) => {
    const { text, modifiers } = nodesOf(view).findLast(({ props }) => props.text).props;
    return [text, JSON.stringify(modifiers).match(/#\w{6}/)[0]];
  };
  for (const view of [widgetAt(NOW), activityAt(NOW).banner]) {
    expect(textsOf(view)).toContain(SHORT_DISCLAIMER);
    expect(lastLine(view)).toEqual([expect.stringContaining('14:25'), BRAND.gold]);
  }
  for (const view of [widgetAt(leaveBy + MINUTE_MS), activityAt(leaveBy + MINUTE_MS).banner]) {
    expect(lastLine(view)).toEqual([expect.stringContaining('14:25'), BRAND['alarm-light']]);
  }
});

test('the coordinates stay beside the map', async () => {
  await glances.show(car({ rules: null }), NOW);
  await glances.keepMapSnapshot(car(), 'cG5n');
  const widget = widgetAt(Infinity);
  expect(nodesOf(widget).flatMap(({ props }) => props.uiImage ?? [])).toEqual([
    expect.stringMatching(/^file:.*\.png$/),
  ]);
  expect(textsOf(widget)).toEqual([...PLACE, '料金プランが未設定です']);
});

test("a locked phone is told nothing of the car's place", async () => {
  await glances.show(car(), NOW);
  expect(JSON.stringify(system.activities)).not.toMatch(/C-12|35\.68/);
  const hidden = nodesOf(widgetAt(NOW)).filter(({ props }) =>
    props.modifiers?.some(({ $type, sensitive }) => $type === 'privacySensitive' && sensitive),
  );
  expect(hidden.flatMap(textsOf)).toEqual(PLACE);
});

test('with no pin the widget says so', async () => {
  await glances.show(car({ pin: null, spot: '', rules: null }), NOW);
  expect(textsOf(widgetAt(NOW))).toEqual(['駐車中', '位置情報なし', '料金プランが未設定です']);
});

test('with no session the widget offers to park', async () => {
  await glances.show(null, NOW);
  expect(textsOf(widgetAt(Infinity))).toEqual(['ここに駐車']);
  expect(linkOf(widgetAt(Infinity))).toBe('parkingmemo://park');
});

test("the gallery's placeholder, which has no props, is a symbol", () => {
  expect(drawWidget({}).type).toBe('ImageView');
});

test('whatever is drawn is true for as long as it stays up', async () => {
  await fc.assert(
    fc.asyncProperty(anyStay, async ({ parked, now }) => {
      await glances.show(parked, now);
      for (const { timestamp, props } of system.timeline) {
        expectTrue(textsOf(drawWidget(props)).join(' '), parked, timestamp);
      }
      for (const at of [now, system.activities[0].staleAt ?? now]) {
        expectTrue(textsOf(activityAt(at).banner).join(' '), parked, at);
      }
    }),
    { seed: 20270106, numRuns: 40 },
  );
});
