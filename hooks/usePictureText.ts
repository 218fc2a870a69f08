import { useEffect, useState } from 'react';

import { inBackground } from '@/actions/runtime';
import { useRuntime } from '@/context/runtime';
import type { TextLine } from '@/domain/text/lines';

export interface PictureText {
  lines: TextLine[];
  /** Why there are no lines. */
  problem?: string;
  /** The reader refused the file, so it may be no picture. */
  refused?: boolean;
}

interface Reading {
  /** Null while reading. */
  result: PictureText | null;
  progress: number;
  cancel: () => void;
}

const UNREADABLE = '文字を読み取れませんでした。';

/** A reader's own refusals, such as a picture being too large, are worded for the driver; its other errors are not. */
const wordsOf = (error: unknown): string =>
  error instanceof Error && /[ぁ-ん]/.test(error.message) ? error.message : UNREADABLE;

/** Reads a capture, and deletes it when the screen is left. However reading ends, there is a result to review. */
export function usePictureText(uri: string | null): Reading {
  const { textReader, captures } = useRuntime().device;
  const [result, setResult] = useState<PictureText | null>(uri ? null : { lines: [] });
  const [progress, setProgress] = useState(0);
  const reading = result === null;

  useEffect(() => {
    if (!uri || !reading) return;
    const controller = new AbortController();
    const { signal } = controller;
    const settle = (next: PictureText): unknown => signal.aborted || setResult(next);
    textReader.read(uri, { signal, onProgress: setProgress }).then(
      (lines) => settle({ lines, problem: lines.length === 0 ? UNREADABLE : undefined }),
      (error: unknown) => settle({ lines: [], problem: wordsOf(error), refused: true }),
    );
    return () => controller.abort();
  }, [textReader, uri, reading]);

  useEffect(() => (uri ? () => inBackground(captures.discard(uri)) : undefined), [captures, uri]);

  return { result, progress, cancel: () => setResult({ lines: [], problem: '読み取りを中止しました。' }) };
}
