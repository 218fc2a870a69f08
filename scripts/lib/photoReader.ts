import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import type { Page } from 'playwright-core';

import type { TextLine } from '@/domain/text/lines';
import type { TextReader } from '@/services/textReader/contract';

import { launchChromium, serveFolder } from './browser';
import { buildReader } from './readerBuild';

/** A global of the page that `openPhotoReader` serves. */
declare const reader: { textReader: TextReader };

export interface PhotoReader {
  /** Holds the browser build's reader as `reader.textReader`. */
  page: Page;
  read(photo: Buffer): Promise<TextLine[]>;
  close(): Promise<void>;
}

async function buildSite(folder: string) {
  await Promise.all([
    buildReader(folder),
    writeFile(path.join(folder, 'index.html'), '<!doctype html><meta charset="utf-8"><script src="page.js"></script>'),
    build({
      entryPoints: [path.join(__dirname, '../../services/textReader/index.web.ts')],
      outfile: path.join(folder, 'page.js'),
      bundle: true,
      globalName: 'reader',
      define: { 'process.env.EXPO_BASE_URL': '""' },
    }),
  ]);
}

/** Builds the browser's text reader from source and runs it in Chromium, on a page with nothing else. */
export async function openPhotoReader(): Promise<PhotoReader> {
  const browser = await launchChromium();
  const folder = await mkdtemp(path.join(tmpdir(), 'parking-memo-reader-'));
  await buildSite(folder);
  const site = await serveFolder(folder);
  const page = await browser.newPage();
  await page.goto(site.url);

  return {
    page,
    async read(photo) {
      const uri = `data:application/octet-stream;base64,${photo.toString('base64')}`;
      const result = await page.evaluate(
        (imageUri) => reader.textReader.read(imageUri).catch((error: Error) => error.message),
        uri,
      );
      if (typeof result === 'string') throw new Error(result);
      return result;
    },
    async close() {
      await browser.close();
      site.close();
      await rm(folder, { recursive: true });
    },
  };
}
