import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const ROOT = path.join(__dirname, '../../..');
const LIBRARY = path.dirname(require.resolve('expo-widgets/package.json'));

/** Runs the step with which Xcode builds the script for the widget's process. */
function buildBundle() {
  execFileSync(process.execPath, [path.join(LIBRARY, 'scripts/build-bundle.mjs'), ROOT, '--max-workers', '2'], {
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return fs.readFileSync(path.join(LIBRARY, 'bundle/build/ExpoWidgets.bundle'), 'utf8');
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
