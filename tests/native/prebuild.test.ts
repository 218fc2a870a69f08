import path from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { PARK_LINK, SESSION_LINK } from '@/constants/links';

import { ANDROID_MODULE, linkedModules, matchesIn, prebuild, read, ROOT } from './support';

const APP_GROUP = ['group.jp.parkingmemo.app'];
const GROUPS_KEY = 'com.apple.security.application-groups';
const SCHEMES = [SESSION_LINK, PARK_LINK].map((link) => link.split(':')[0]);

const attribute = (elements, name) => (elements ?? []).map(({ $ }) => $[`android:${name}`]);
const readXml = (...parts) => XML.parseXMLAsync(read(...parts));

describe.each([
  ['no map key', {}, {}],
  ['one map key', { GOOGLE_MAPS_API_KEY: 'shared-key' }, { ios: 'shared-key', android: 'shared-key' }],
  ['a map key for Android alone', { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' }, { android: 'android-key' }],
])('with %s', (_name, env, keys) => {
  let app;
  beforeAll(() => {
    app = prebuild(env);
  });
  afterAll(() => app.remove());

  test('the app knows where it may mount a map', () => {
    expect(app.publicConfig.extra.hasMapKey).toEqual({ ios: 'ios' in keys, android: 'android' in keys });
  });

  describe('the Xcode project', () => {
    const plist = (file) => jest.requireActual('@expo/plist').default.parse(read(app.root, 'ios', file));

    test('is Japanese, with the intents in the app and the widget in an extension', () => {
      const project = IOSConfig.XcodeUtils.getPbxproj(app.root);
      const phases = project.hash.project.objects.PBXSourcesBuildPhase;
      const targets = IOSConfig.Target.getNativeTargets(project).map(([, { productType, buildPhases }]) => [
        IOSConfig.XcodeUtils.unquote(productType),
        buildPhases
          .flatMap(({ value }) => phases[value]?.files ?? [])
          .map(({ comment }) => comment.replace(' in Sources', ''))
          .sort(),
      ]);
      expect(targets).toEqual([
        ['com.apple.product-type.application', ['AppDelegate.swift', 'ParkHereIntent.swift', 'PressRecorder.swift']],
        ['com.apple.product-type.app-extension', ['ParkedCarWidget.swift', 'index.swift']],
      ]);
      expect(project.getFirstProject().firstProject.developmentRegion).toBe('ja');
    });

    test('starts React Native from a scene, as builds from Xcode 27 on must', () => {
      const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
        plist('app/Info.plist').UIApplicationSceneManifest;
      const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      expect(UIApplicationSupportsMultipleScenes).toBe(false);
      expect(read(ROOT, 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
        `@objc(${UISceneDelegateClassName})`,
      );
      const appDelegate = read(app.root, 'ios/app/AppDelegate.swift');
      expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
      expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
    });

    test('has the widget that the app writes to, and the Live Activity', () => {
      const [name] = matchesIn(read(ROOT, 'widgets/homeWidget.tsx'), /createWidget<\w+>\('(\w+)'/g);
      expect(matchesIn(read(app.root, 'ios/ExpoWidgetsTarget/index.swift'), /(\w+)\(\)/g)).toEqual([
        name,
        'WidgetLiveActivity',
      ]);
      expect(plist('app/Info.plist').NSSupportsLiveActivities).toBe(true);
    });

    test('is entitled to one shared app group and nothing else, not even push', () => {
      expect(plist('app/app.entitlements')).toEqual({ [GROUPS_KEY]: APP_GROUP });
      expect(plist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({ [GROUPS_KEY]: APP_GROUP });
    });

    test('asks in Japanese, and never for the microphone, photos, tracking or the background', () => {
      // The development launcher's own build step takes its prompt out of a release.
      const { NSLocalNetworkUsageDescription: launcherPrompt, ...info } = plist('app/Info.plist');
      const japanese = expect.stringMatching(/^\P{ASCII}+。$/u);
      expect(launcherPrompt).toContain('Expo Dev Launcher');
      expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
        NSCameraUsageDescription: japanese,
        NSLocationWhenInUseUsageDescription: japanese,
        NSMotionUsageDescription: japanese,
      });
      expect([info.UIBackgroundModes, info.UIFileSharingEnabled]).toEqual([undefined, undefined]);
    });

    test("opens the widgets' links", () => {
      const schemes = plist('app/Info.plist').CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
      expect(schemes).toEqual(expect.arrayContaining(SCHEMES));
    });

    test('links Google Maps only with a key', () => {
      expect(read(app.root, 'ios/Podfile').includes('react-native-maps/Google')).toBe('ios' in keys);
      expect(matchesIn(read(app.root, 'ios/app/AppDelegate.swift'), /provideAPIKey\("(.*)"\)/g)[0]).toBe(keys.ios);
    });
  });

  describe('the Android project', () => {
    let main, manifest, application, activity;
    beforeAll(async () => {
      main = path.join(app.root, 'android/app/src/main');
      const document = await readXml(main, 'AndroidManifest.xml');
      manifest = document.manifest;
      application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
      activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
    });
    const metaData = (element, name) => element['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;
    const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

    test('ends up with these permissions from itself and its linked modules', async () => {
      const modules = linkedModules(app.root, 'android').flatMap(({ projects }) => projects ?? []);
      const manifests = await Promise.all(
        modules.map(({ sourceDir }) =>
          XML.readXMLAsync({ path: path.join(sourceDir, 'src/main/AndroidManifest.xml'), fallback: '<manifest/>' }),
        ),
      );
      const asked = [manifest, ...manifests.map((file) => file.manifest)].flatMap((m) => m['uses-permission'] ?? []);
      const removed = attribute(manifest['uses-permission'].filter(isRemoved), 'name');
      const kept = attribute(asked, 'name').filter((name) => !removed.includes(name));
      expect([...new Set(kept.map((name) => name.split('.').pop()))].sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'BILLING',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ]);
    });

    test('refuses the permissions that libraries fetched at build time bring', () => {
      expect(attribute(manifest['uses-permission'].filter(isRemoved), 'name')).toEqual(
        expect.arrayContaining([
          'com.google.android.c2dm.permission.RECEIVE',
          'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
          'com.google.android.gms.permission.AD_ID',
        ]),
      );
    });

    test('keeps everything out of backups and transfers', async () => {
      expect(application.$['android:allowBackup']).toBe('false');
      const file = `${application.$['android:dataExtractionRules'].slice(1)}.xml`;
      const { 'data-extraction-rules': rules } = await readXml(ANDROID_MODULE, 'res', file);
      const all = [
        {
          exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
            $: { domain, path: '.' },
          })),
        },
      ];
      expect(rules).toEqual({ 'cloud-backup': all, 'device-transfer': all });
    });

    test("drops ML Kit's reports and never registers for push", () => {
      expect(attribute(application.service.filter(isRemoved), 'name')).toEqual([
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      ]);
      expect(metaData(application, 'firebase_messaging_auto_init_enabled')['android:value']).toBe('false');
    });

    test('has a launcher shortcut to an activity that no other app can start', async () => {
      const file = `${metaData(activity, 'android.app.shortcuts')['android:resource'].slice(1)}.xml`;
      const [{ $: shortcut, intent }] = (await readXml(main, 'res', file)).shortcuts.shortcut;
      const [{ activity: ours }] = (await readXml(ANDROID_MODULE, 'AndroidManifest.xml')).manifest.application;
      expect(attribute(intent, 'targetPackage')).toEqual([app.publicConfig.android.package]);
      expect(attribute(intent, 'targetClass')).toEqual(attribute(ours, 'name'));
      expect(attribute(ours, 'exported')).toEqual(['false']);
      expect(read(ANDROID_MODULE, 'res/values/strings.xml')).toContain(
        `name="${shortcut['android:shortcutShortLabel'].replace('@string/', '')}"`,
      );
    });

    test("opens the widgets' links", () => {
      const schemes = activity['intent-filter'].flatMap(({ data }) => attribute(data, 'scheme'));
      expect(schemes).toEqual(expect.arrayContaining(SCHEMES));
    });

    test('holds the map key only when there is one', () => {
      expect(metaData(application, 'com.google.android.geo.API_KEY')?.['android:value']).toBe(keys.android);
    });
  });
});
