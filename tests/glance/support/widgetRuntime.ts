import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const LIBRARY = path.dirname(require.resolve('expo-widgets/package.json'));

/** Builds the script that the widget's process runs, as expo-widgets does in an Xcode build. */
function buildBundle() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'widget-runtime-'));
  const output = path.join(folder, 'runtime.js');
  const options = ['--platform', 'ios', '--dev', 'false', '--skip-server', '--max-workers', '2'];
  const files = ['--entry-file', path.join(LIBRARY, 'bundle/index.ts'), '--bundle-output', output];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...options, ...files], {
    cwd: path.join(__dirname, '../../..'),
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OVERRIDE_METRO_CONFIG: path.join(LIBRARY, 'metro.config.js'),
    },
  });
  const bundle = fs.readFileSync(output, 'utf8');
  fs.rmSync(folder, { recursive: true });
  return bundle;
}

/** Renders a layout's source in a context that holds the runtime and nothing of the app. */
export function loadRuntime() {
  const context = vm.createContext({});
  vm.runInContext(buildBundle(), context);
  return (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

export const nodesOf = (node) => (node?.type ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : []);

export const textsOf = (node) => nodesOf(node).flatMap(({ props }) => props.text ?? []);

/** The kinds of view that the library's Swift can draw. It draws any other as nothing. */
export const DRAWABLE = [
  ...fs.readFileSync(path.join(LIBRARY, 'ios/Widgets/DynamicView.swift'), 'utf8').matchAll(/case "([\w.]+)":/g),
].map(([, type]) => type);
