/** Pictures fresh from the camera, which last only until they are read or kept. */
export interface Captures {
  discard(uri: string): Promise<void>;
  /** Deletes those that a crash left behind. */
  discardAll(): Promise<void>;
}
