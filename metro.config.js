const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Its worker gets our subclass of its file system, which the package's `exports` would keep from the original.
const libraryPool = path.join(__dirname, 'node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js');
const ownPool = path.join(__dirname, 'storage/browser/filePool.ts');
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('/wa-sqlite/AccessHandlePoolVFS')
    ? { type: 'sourceFile', filePath: context.originModulePath === ownPool ? libraryPool : ownPool }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
