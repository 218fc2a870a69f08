import type { Cap, FeeRules } from './rules';

/** Whether a cap's sign does not say that it repeats, or that it does not. */
export const isUnsettled = (cap: Cap): boolean => cap.repeats === 'unknown';

export const settleCaps = <Rules extends FeeRules>(rules: Rules, repeats: boolean): Rules => ({
  ...rules,
  caps: rules.caps.map((cap) => (isUnsettled(cap) ? { ...cap, repeats } : cap)),
});
