import { BRAND } from '@/constants/palette';
import type { FeeWording } from '@/domain/glance/frames';

/** A layout runs apart from the app and can import nothing of it, so its text arrives already styled. */
export interface Line {
  text: string;
  color: string;
  font: { size: number; weight: 'medium' | 'heavy' };
}

export const smallLine = (text: string): Line => ({ text, color: BRAND.mist, font: { size: 12, weight: 'medium' } });

export const largeLine = (text: string): Line => ({ text, color: BRAND.gold, font: { size: 26, weight: 'heavy' } });

export const feeLines = ({ when, amount, note, disclaimer, leaveBy, overdue }: FeeWording): Line[] =>
  [
    smallLine(when),
    largeLine(amount),
    { ...smallLine(note), color: BRAND.white },
    smallLine(disclaimer),
    { ...smallLine(leaveBy), color: overdue ? BRAND['alarm-light'] : BRAND.gold },
  ].filter(({ text }) => text !== '');
