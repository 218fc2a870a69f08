/** Memo photos in the app's private storage, by relative path. */
export interface PhotoFiles {
  /** Copies a capture in. */
  keep(captureUri: string, filePath: string): Promise<void>;
  /** A URI that an image view can show; hand it to `release` when the view is gone. */
  open(filePath: string): Promise<string>;
  release(uri: string): void;
  remove(filePath: string): Promise<void>;
  list(): Promise<string[]>;
}
