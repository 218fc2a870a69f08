import { dequal } from 'dequal/lite';

import { type FeeRules, rulesOf } from './rules';

/** Whether two plans have the same rows, whatever their names. */
export const sameRules = (a: FeeRules, b: FeeRules): boolean => dequal(rulesOf(a), rulesOf(b));
