import type { TextLine } from '@/domain/text/lines';

export interface ReadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reads a picture on the device. */
export interface TextReader {
  /** Rejects when the picture cannot be read or the signal aborts. */
  read(imageUri: string, options?: ReadOptions): Promise<TextLine[]>;
  /** Starts loading whatever `read` needs, while the driver is still aiming the camera. */
  warmUp(): void;
}
