import { createScheduler, createWorker, OEM, PSM, type WorkerOptions } from 'tesseract.js';

import type { Plane } from '../raster';

export interface Letter {
  text: string;
  /** From 0 to 1. */
  certainty: number;
  spaceBefore: boolean;
}

/** The model's certainty of a letter that it has read cleanly. */
export const SURE = 0.96;

/** Reads one level line of ink. */
export type Engine = (line: Plane) => Promise<Letter[]>;

/** As a PGM file, which Tesseract opens with nothing to decompress. */
function toGreymap({ width, height, values }: Plane): Blob {
  return new Blob([`P5 ${width} ${height} 255\n`, new Uint8Array(values.map((ink) => 255 - 255 * ink))]);
}

const THREADS = 2;

async function startThread(files: Partial<WorkerOptions>): Promise<Tesseract.Worker> {
  const thread = await new Promise<Tesseract.Worker>((resolve, reject) => {
    // `createWorker` never settles when the model fails to load; only `errorHandler` hears of it.
    const options = { ...files, gzip: false, cacheMethod: 'none', errorHandler: reject };
    // The model asks for its vertical twin, which is not shipped.
    createWorker('jpn', OEM.LSTM_ONLY, options, 'tessedit_load_sublangs ~jpn_vert').then(resolve, reject);
  });
  await thread.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    preserve_interword_spaces: '1',
    tessedit_do_invert: '0',
  });
  return thread;
}

/** Starts loading Tesseract. Lines given to it meanwhile wait, and are rejected if it fails to load. */
export function startEngine(files: Partial<WorkerOptions>): Engine {
  const scheduler = createScheduler();
  const ready = Promise.all(Array.from({ length: THREADS }, async () => scheduler.addWorker(await startThread(files))));
  ready.catch(() => {});

  return async (line) => {
    await ready;
    const { data } = await scheduler.addJob('recognize', toGreymap(line), {}, { text: true, blocks: true });
    const symbols = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap(({ words }) => words)
      .flatMap((word) => word.symbols);
    // Words break at every change of script, so only the plain text says where the spaces are.
    let from = 0;
    return symbols.map(({ text, confidence }) => {
      const at = data.text.indexOf(text, from);
      const spaceBefore = from > 0 && at > from;
      from = at + text.length;
      return { text, certainty: confidence / 100, spaceBefore };
    });
  };
}
