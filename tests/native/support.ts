import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');
export const ANDROID_MODULE = path.join(ROOT, 'modules/phone/android/src/main');

export const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

export const filesIn = (folder, extension) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(folder, name));

export const matchesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group);

/** Runs Expo's command line with no map key but those in `env`. */
const runExpo = (cwd, args, env = {}) =>
  execFileSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('GOOGLE_MAPS_'))),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });

const CLI = require.resolve('expo/bin/cli');

/** Generates both projects in a temporary copy of the app. */
export function prebuild(env) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'parking-memo-prebuild-'));
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(root, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'));
  runExpo(root, [CLI, 'prebuild', '--no-install'], env);
  return {
    root,
    /** What the app reads through expo-constants. */
    publicConfig: JSON.parse(runExpo(root, [CLI, 'config', '--type', 'public', '--json'], env).match(/^\{.*/m)[0]),
    remove: () => fs.rmSync(root, { recursive: true }),
  };
}

/** The Expo modules that a build for `platform` compiles. */
export const linkedModules = (root, platform) =>
  JSON.parse(runExpo(root, [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json']))
    .modules;
