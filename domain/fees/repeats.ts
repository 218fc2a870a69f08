import type { Cap, FeeRules } from './rules';

export const isUnsettled = (cap: Cap): boolean => cap.repeats === 'unknown';

/** The caps whose sign does not say whether they repeat. */
export const unsettledCaps = ({ caps }: FeeRules): Cap[] => caps.filter(isUnsettled);

export const settleCaps = <Rules extends FeeRules>(rules: Rules, repeats: boolean): Rules => ({
  ...rules,
  caps: rules.caps.map((cap) => (isUnsettled(cap) ? { ...cap, repeats } : cap)),
});
