/** Exports both phones' bundles, and fails if one is over its budget or holds what only the browser needs. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FOLDER = 'dist-phones';
const MOST_BYTECODE_MB = 5;
const MOST_ASSETS_MB = 12;
const BROWSER_ONLY = /tesseract|react-native-web\/|react-dom\/|idb-keyval|wa-sqlite|textReader\/browser\//;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export -p ios -p android --source-maps --output-dir ${FOLDER} ${bytecode}`, { stdio: 'inherit' });

const readJson = <Shape>(file: string): Shape => JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')) as Shape;
const megabytes = (file: string): number => statSync(path.join(FOLDER, file)).size / 1e6;

for (const [system, { bundle, assets }] of Object.entries(readJson<Metadata>('metadata.json').fileMetadata)) {
  const code = megabytes(bundle);
  const assetTotal = assets.reduce((sum, asset) => sum + megabytes(asset.path), 0);
  const strays = readJson<{ sources: string[] }>(`${bundle}.map`).sources.filter((source) => BROWSER_ONLY.test(source));
  console.log(`${system}: ${code.toFixed(2)} MB of code, ${assetTotal.toFixed(2)} MB of assets`, ...strays);
  if (code >= MOST_BYTECODE_MB || assetTotal > MOST_ASSETS_MB || strays.length > 0) process.exitCode = 1;
}
