import fs from 'node:fs';

import { Platform } from 'react-native';

import { glances } from '@/services/glances';
import { system as android } from '@/services/glances/system.android';
import { privacy } from '@/services/privacy';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { car, START } from '../glance/support/cars';
import { appGroup, pathOf, Paths } from '../glance/support/fileSystem';
import { system } from '../glance/support/widgetKit';

const mockNative = {
  publish: jest.fn(async () => {}),
  exclude: jest.fn(async () => {}),
};
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: () => mockNative }));
jest.mock('expo-file-system', () => jest.requireActual('../glance/support/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../glance/support/imageManipulator'));
jest.mock('expo-widgets/build/ExpoWidgets', () => jest.requireActual('../glance/support/widgetKit'));

const NOW = START + 45 * MINUTE_MS;
const widgetMap = () => system.timeline[0].props.mapUri;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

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

  test('can be taken again, and leaves no copy in the cache', async () => {
    await glances.keepMapSnapshot(car(), btoa('a newer map'));
    expect([fs.readFileSync(pathOf(widgetMap()), 'utf8'), Paths.cache.list()]).toEqual(['a newer map', []]);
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

describe("Android's glance", () => {
  const kotlin = (name) =>
    fs.readFileSync(`modules/phone/android/src/main/java/jp/parkingmemo/phone/${name}.kt`, 'utf8');
  const fieldsRead = [...kotlin('Glance').matchAll(/json\.(get|opt)(\w+)\("(\w+)"\)/g)];
  async function published() {
    await android.show(car(), null, NOW);
    return JSON.parse(mockNative.publish.mock.lastCall[0]);
  }

  test('has exactly the fields that Kotlin reads, and is cleared at the end', async () => {
    const glance = await published();
    expect(glance).toMatchObject({ startedAt: START, link: 'parkingmemo://session', place: '35.6812, 139.7671' });
    expect(glance.frames[0]).toMatchObject({ from: NOW, when: '1/6 14:30まで', amount: '¥400' });
    const types = { Long: 'number', String: 'string', Boolean: 'boolean', JSONArray: 'object' };
    const written = Object.entries({ ...glance, ...glance.frames[0] }).map(([key, value]) => [key, typeof value]);
    const read = fieldsRead.map(([, , type, key]) => [key, types[type]]);
    expect(Object.fromEntries(written)).toEqual(Object.fromEntries(read));
    await android.clear();
    expect(mockNative.publish).toHaveBeenLastCalledWith(null);
  });

  test("gives the notification nothing of the car's place", async () => {
    const glance = await published();
    const shown = [...kotlin('OngoingNotification').matchAll(/\bglance\.(\w+)/g)].map(([, key]) => glance[key]);
    expect(shown).toContain('駐車中');
    expect(JSON.stringify([shown, glance.frames])).not.toMatch(/C-12|35\.68/);
  });

  test('can read what version 1.0.0 stored, under the names that it used', () => {
    const stored = 'from when amount note disclaimer startedAt link heading place mapUri frames'.split(' ');
    const required = fieldsRead.filter(([, how]) => how === 'get').map(([, , , key]) => key);
    expect(stored).toEqual(expect.arrayContaining(required));
    for (const name of ['"parking_board"', '"board"', 'class BoardReceiver ']) {
      expect(kotlin('InstalledNames')).toContain(name);
    }
  });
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
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    await privacy.excludeFromBackup();
    os.restore();
    expect(mockNative.exclude).not.toHaveBeenCalled();
  });
});
