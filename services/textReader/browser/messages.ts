import type { TextLine } from '@/domain/text/lines';

/** What the worker answers to a picture's URI: any number of progress reports, then the lines or a failure. */
export type ReaderReply = { progress: number } | { lines: TextLine[] } | { failure: ReaderFailure };

const READER_FAILURES = {
  notAPicture: '画像を開けませんでした。別の写真でお試しください。',
  tooLarge: '画像が大きすぎます。小さいサイズの写真でお試しください。',
  tooMuchText: '文字が多すぎて読み取れません。読み取りたい部分に近づいて撮り直してください。',
  unavailable: '文字を読み取れませんでした。もう一度お試しください。',
  cancelled: '読み取りを中止しました。',
} as const;

type ReaderFailure = keyof typeof READER_FAILURES;

export class ReaderError extends Error {
  constructor(readonly failure: ReaderFailure) {
    super(READER_FAILURES[failure]);
  }
}
