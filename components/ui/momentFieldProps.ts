export interface MomentFieldProps {
  value: number | null;
  now: number;
  /** Null while what is typed is no moment. */
  onChange: (value: number | null) => void;
  error?: string;
}
