/** Compiles the app's Tailwind classes once for a run, with the steps and options that Metro uses for a phone. */
const fs = require('node:fs');
const path = require('node:path');
const v8 = require('node:v8');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

module.exports = async ({ rootDir }, { cacheDirectory, id }) => {
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform: 'ios',
    input: path.join(rootDir, 'global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  process.env.PHONE_STYLES = path.join(cacheDirectory, `phone-styles-${id}`);
  fs.mkdirSync(cacheDirectory, { recursive: true });
  fs.writeFileSync(process.env.PHONE_STYLES, v8.serialize(styles));
};
