import fs from 'node:fs';

import { Platform } from 'react-native';

import { exactAlarms } from '@/services/exactAlarms';
import { glances } from '@/services/glances';
import { surfaces as android } from '@/services/glances/surfaces.android';
import { privacy } from '@/services/privacy';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { car, START } from '../glance/support/cars';
import { appGroup, pathOf, Paths } from '../glance/support/fileSystem';
import { system } from '../glance/support/widgetKit';

const mockNative = {
  save: jest.fn(async (base64, _side, uri) => fs.writeFileSync(pathOf(uri), base64, 'base64')),
  publish: jest.fn(async () => {}),
  exclude: jest.fn(async () => {}),
  isAllowed: jest.fn(),
  openSettings: jest.fn(async () => {}),
};
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: () => mockNative }));
jest.mock('expo-file-system', () => jest.requireActual('../glance/support/fileSystem'));
jest.mock('expo-widgets/build/ExpoWidgets', () => jest.requireActual('../glance/support/widgetKit'));

const NOW = START + 45 * MINUTE_MS;
const widgetMap = () => system.timeline[0].props.mapUri;

function runOn(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});
afterEach(() => runOn('ios', '18.0'));

describe('the Live Activity', () => {
  test('starts once, is updated after that, and ends with the session', async () => {
    await glances.show(car(), NOW);
    await glances.show(car(), NOW + 30 * MINUTE_MS);
    expect(system.activities).toMatchObject([{ url: 'parkingmemo://session', staleAt: START + 90 * MINUTE_MS + 1 }]);
    await glances.show(null, NOW);
    expect(system.activities).toEqual([]);
  });

  test('starts again after iOS has ended it', async () => {
    await glances.show(car(), NOW);
    system.activities = [];
    await glances.show(car(), NOW + 9 * HOUR_MS);
    expect(system.activities).toHaveLength(1);
  });

  test('never goes stale without an amount', async () => {
    await glances.show(car(), NOW);
    await glances.show(car({ rules: null }), NOW);
    expect(system.activities[0].staleAt).toBeUndefined();
  });

  test('when refused, leaves the widget working', async () => {
    system.refusesActivities = true;
    await glances.show(car(), NOW);
    expect(system.timeline[0]).toMatchObject({ timestamp: NOW, props: { startedAt: START } });
  });
});

describe("the widget's map", () => {
  beforeEach(async () => {
    await glances.show(car(), NOW);
    await glances.keepMapSnapshot(car(), btoa('the map'));
  });

  test('stays while the session and the pin do', async () => {
    await glances.show(car({ spot: '屋上', rules: null }), NOW);
    expect(fs.readFileSync(pathOf(widgetMap()), 'utf8')).toBe('the map');
  });

  describe.each([
    ['the pin moves', car({ pin: { lat: 35.681241, lng: 139.76712 } })],
    ['the pin is lost', car({ pin: null })],
    ['another session starts at the same place', car({ sessionId: 'second' })],
    ['the session ends', null],
  ])('when %s', (_name, next) => {
    test('is deleted, and a late picture is not kept', async () => {
      const file = pathOf(widgetMap());
      await glances.show(next, NOW);
      expect([widgetMap(), fs.existsSync(file)]).toEqual([undefined, false]);
      await glances.keepMapSnapshot(car(), btoa('late'));
      expect([widgetMap(), fs.existsSync(file)]).toEqual([undefined, false]);
    });
  });
});

test("Android's board has exactly the fields that Board.kt reads", async () => {
  await android.show(car(), null, NOW);
  await android.clear();
  const [[json], [cleared]] = mockNative.publish.mock.calls;
  const board = JSON.parse(json);
  expect(board).toMatchObject({ startedAt: START, link: 'parkingmemo://session', place: '35.6812, 139.7671' });
  expect(board.frames[0]).toMatchObject({ from: NOW, when: '1/6 14:30まで', amount: '¥400' });
  expect(cleared).toBeNull();

  const kotlin = fs.readFileSync('modules/phone/android/src/main/java/jp/parkingmemo/phone/Board.kt', 'utf8');
  const types = { Long: 'number', String: 'string', JSONArray: 'object' };
  const read = [...kotlin.matchAll(/json\.get(\w+)\("(\w+)"\)/g)].map(([, type, key]) => [key, types[type]]);
  const written = Object.entries({ ...board, ...board.frames[0] }).map(([key, value]) => [key, typeof value]);
  expect(Object.fromEntries(written)).toEqual(Object.fromEntries(read));
});

describe('backup', () => {
  test("on iOS leaves out the documents and the widget's files and preferences", async () => {
    await privacy.excludeFromBackup();
    expect(mockNative.exclude.mock.calls.map(([uri]) => uri.replace(/\/$/, ''))).toEqual([
      Paths.document.uri,
      `${appGroup.uri}/ExpoWidgets`,
      `${appGroup.uri}/Library`,
    ]);
  });

  test('on Android is left to the manifest', async () => {
    runOn('android', 34);
    await privacy.excludeFromBackup();
    expect(mockNative.exclude).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', '18.0', false, 'notNeeded'],
  ['android', 30, false, 'notNeeded'],
  ['android', 31, true, 'allowed'],
  ['android', 34, false, 'denied'],
])('exact alarms on %s %s, allowed %s, are %s', async (os, version, allowed, status) => {
  runOn(os, version);
  mockNative.isAllowed.mockResolvedValue(allowed);
  expect(await exactAlarms.status()).toBe(status);
  await exactAlarms.openSettings();
  expect(mockNative.openSettings).toHaveBeenCalledTimes(status === 'notNeeded' ? 0 : 1);
});
