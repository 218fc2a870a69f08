/** The form beside the car, as typed: one rate all day, and perhaps free time, a cap and a name. Routes carry it. */
export interface QuickForm {
  minutes: string;
  yen: string;
  capYen: string;
  capKind: 'rolling' | 'calendarDay';
  /** The form does not ask. It holds and shows an answer only when it corrects a plan that was settled since. */
  capRepeats: boolean | 'unknown';
  freeMinutes: string;
  freeKind: 'deduct' | 'grace';
  name: string;
}

export const BLANK_QUICK_FORM: QuickForm = {
  minutes: '',
  yen: '',
  capYen: '',
  capKind: 'rolling',
  capRepeats: 'unknown',
  freeMinutes: '',
  freeKind: 'deduct',
  name: '',
};
