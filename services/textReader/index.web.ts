import type { TextLine } from '@/domain/text/lines';

import { ReaderError, type ReaderReply } from './browser/messages';
import type { ReadOptions, TextReader } from './contract';

/** Written by `npm run reader-files`. */
const WORKER_URL = `${process.env.EXPO_BASE_URL ?? ''}/reader/worker.js`;

const MOST_PIXELS = 64e6;

/** A loaded worker with nothing to do. Each reading has a worker to itself, so that cancelling can simply end it. */
let idle: Worker | undefined;

function startWorker(): Worker {
  const worker = new Worker(WORKER_URL);
  worker.addEventListener('error', () => {
    if (idle === worker) idle = undefined;
    worker.terminate();
  });
  return worker;
}

function rest(worker: Worker) {
  idle?.terminate();
  idle = worker;
}

/** An image element learns its size from the file's header, without decoding the pixels. */
function checkSize(imageUri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => (image.width * image.height > MOST_PIXELS ? reject(new ReaderError('tooLarge')) : resolve());
    image.onerror = () => reject(new ReaderError('notAPicture'));
    image.src = imageUri;
  });
}

function ask(worker: Worker, imageUri: string, { signal, onProgress }: ReadOptions): Promise<TextLine[]> {
  const settled = new AbortController();
  const untilSettled = { signal: settled.signal };
  return new Promise<TextLine[]>((resolve, reject) => {
    const onReply = ({ data }: MessageEvent<ReaderReply>) => {
      if ('progress' in data) onProgress?.(data.progress);
      else if ('lines' in data) resolve(data.lines);
      else reject(new ReaderError(data.failure));
    };
    signal?.addEventListener('abort', () => reject(new ReaderError('cancelled')), untilSettled);
    worker.addEventListener('error', () => reject(new ReaderError('unavailable')), untilSettled);
    worker.addEventListener('message', onReply, untilSettled);
    worker.postMessage(imageUri);
  }).finally(() => settled.abort());
}

export const textReader: TextReader = {
  warmUp() {
    idle ??= startWorker();
  },

  async read(imageUri, options = {}) {
    await checkSize(imageUri);
    if (options.signal?.aborted) throw new ReaderError('cancelled');
    const worker = idle ?? startWorker();
    idle = undefined;
    try {
      const lines = await ask(worker, imageUri, options);
      rest(worker);
      return lines;
    } catch (error) {
      worker.terminate();
      throw error;
    }
  },
};
