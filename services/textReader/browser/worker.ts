/** The entry of the reader's Web Worker: a picture's URI in, `ReaderReply` messages out. */
import { decode } from './decode';
import { startEngine } from './reading/engine';
import { ReaderError, type ReaderReply } from './messages';
import { readPicture } from './readPicture';

const folder = new URL('.', location.href).href;
const engine = startEngine({
  workerPath: `${folder}tesseract.js`,
  corePath: `${folder}tesseract-core.js`,
  langPath: folder,
  workerBlobURL: false,
});
const reply = (message: ReaderReply) => postMessage(message);

addEventListener('message', async ({ data: imageUri }: MessageEvent<string>) => {
  try {
    const picture = await decode(imageUri);
    reply({ progress: 0.05 });
    reply({ lines: await readPicture(picture, engine, (progress) => reply({ progress })) });
  } catch (error) {
    reply({ failure: error instanceof ReaderError ? error.failure : 'unavailable' });
  }
});
