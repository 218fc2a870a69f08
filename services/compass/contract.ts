export interface Compass {
  /** Reports degrees clockwise from true north, or null while there is no reading. Returns the way to stop. */
  watch(onHeading: (heading: number | null) => void): () => void;
}
