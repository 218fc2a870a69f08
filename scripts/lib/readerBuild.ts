import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { build } from 'esbuild';

/** Writes everything that the browser's text reader loads into `reader/` under a site's root. */
export async function buildReader(siteRoot: string): Promise<void> {
  const inReader = (name: string) => path.join(siteRoot, 'reader', name);
  await mkdir(inReader('.'), { recursive: true });
  // Unpacked, since static servers disagree on whether a .gz file is content or an encoding.
  const model = gunzipSync(await readFile(require.resolve('@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz')));
  await Promise.all([
    writeFile(inReader('jpn.traineddata'), model),
    copyFile(require.resolve('tesseract.js/dist/worker.min.js'), inReader('tesseract.js')),
    copyFile(require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'), inReader('tesseract-core.js')),
    copyFile(require.resolve('tesseract.js-core/LICENSE'), inReader('LICENSE.txt')),
    build({
      entryPoints: [path.join(__dirname, '../../services/textReader/browser/worker.ts')],
      outfile: inReader('worker.js'),
      bundle: true,
      minify: true,
      target: 'es2022',
    }),
  ]);
}
