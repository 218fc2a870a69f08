export interface MomentFieldProps {
  value: number | null;
  now: number;
  /** Null while what is typed is no moment. */
  onChange: (value: number | null) => void;
  error?: string;
  /** Above 0, and new each time, when the error has stopped a save and is to be scrolled into view. */
  focusRequest?: number;
}
