const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, IOSConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const INTENTS_FOLDER = path.join(__dirname, '../modules/app-intents');
const SHORTCUTS_KEY = 'android.app.shortcuts';

/** iOS finds App Shortcuts only in the app's own target, so these files cannot be in a pod. */
const withAppIntents = (config) =>
  fs
    .readdirSync(INTENTS_FOLDER)
    .filter((name) => name.endsWith('.swift'))
    .reduce(
      (next, name) =>
        IOSConfig.XcodeProjectFile.withBuildSourceFile(next, {
          filePath: name,
          contents: fs.readFileSync(path.join(INTENTS_FOLDER, name), 'utf8'),
          overwrite: true,
        }),
      config,
    );

/** Written here, not kept in the module, because it has to name the app's package. */
const shortcutsXml = (appPackage) => `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="park"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/parking_park_here">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${appPackage}"
      android:targetClass="jp.parkingmemo.phone.ParkActivity" />
  </shortcut>
</shortcuts>
`;

const withShortcutsFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, 'parking_shortcuts.xml'), shortcutsXml(mod.android.package));
      return mod;
    },
  ]);

const withLauncherShortcut = (config) =>
  withAndroidManifest(withShortcutsFile(config), (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== SHORTCUTS_KEY),
      { $: { 'android:name': SHORTCUTS_KEY, 'android:resource': '@xml/parking_shortcuts' } },
    ];
    return mod;
  });

/** 「ここに駐車」 on the iPhone's action button and in Android's launcher menu. */
module.exports = (config) => withLauncherShortcut(withAppIntents(config));
