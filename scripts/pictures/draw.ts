import type { Browser } from 'playwright-core';

import type { TextLine } from '@/domain/text/lines';

import { seededDice } from './dice';
import { drawScene, type Style } from './scene';

/** A JPEG of a sign with these lines. The same seed and installed fonts give the same picture. */
export async function drawPicture(browser: Browser, lines: TextLine[], style: Style, seed: string): Promise<Buffer> {
  const { html, width, height, jpegQuality } = drawScene(lines, style, seededDice(`${style}/${seed}`));
  const page = await browser.newPage({ viewport: { width, height } });
  try {
    await page.setContent(html);
    return await page.screenshot({ type: 'jpeg', quality: jpegQuality });
  } finally {
    await page.close();
  }
}
