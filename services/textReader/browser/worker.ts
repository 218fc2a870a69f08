/** The entry of the reader's Web Worker: a picture's URI in, `ReaderReply` messages out. */
import { createWorker, OEM } from 'tesseract.js';

import type { ReaderReply } from './messages';

const folder = new URL('.', location.href).href;
const engine = createWorker('jpn', OEM.LSTM_ONLY, {
  workerPath: `${folder}tesseract.js`,
  corePath: `${folder}tesseract-core.js`,
  langPath: folder,
  gzip: false,
  cacheMethod: 'none',
  workerBlobURL: false,
});
const reply = (message: ReaderReply) => postMessage(message);

addEventListener('message', async ({ data: imageUri }: MessageEvent<string>) => {
  try {
    const { data } = await (await engine).recognize(imageUri);
    reply({
      lines: data.text
        .split('\n')
        .filter(Boolean)
        .map((text) => ({ text })),
    });
  } catch {
    reply({ failure: 'notAPicture' });
  }
});
