/** The one palette. Tailwind reads it for class names; TypeScript reads it for icons, maps and widgets. */

/** Colours that are the same by day and by night. */
export const BRAND = {
  gold: '#FFD700',
  ink: '#0F172A',
  slate: '#1E293B',
  mist: '#CBD5E1',
  white: '#FFFFFF',
  here: '#3B82F6',
  soon: '#F97316',
  alarm: '#DC2626',
  /** Red text on ink. */
  'alarm-light': '#FCA5A5',
} as const;

export const LIGHT = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F1F5F9',
  line: '#E2E8F0',
  body: '#0F172A',
  muted: '#5B6B82',
  action: '#0F172A',
  'on-action': '#FFD700',
  header: '#FFD700',
  'on-header': '#0F172A',
  sheen: '#FFE140',
  tint: '#FEF9C3',
  'on-tint': '#0F172A',
  warn: '#9A3412',
  'warn-tint': '#FFEDD5',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  good: '#166534',
  'good-tint': '#DCFCE7',
  ground: '#E8EEF5',
  grid: '#CBD5E1',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  field: '#2B394F',
  line: '#3B4A61',
  body: '#F8FAFC',
  muted: '#B0BDCF',
  action: '#FFD700',
  'on-action': '#0F172A',
  // Gold glares as a ground at night, and thinned on slate it turns olive, so here it is kept for marks and text.
  header: '#273449',
  'on-header': '#FFD700',
  sheen: '#2F3E56',
  tint: '#334155',
  'on-tint': '#FFD700',
  warn: '#FDBA74',
  'warn-tint': '#47291A',
  danger: '#FCA5A5',
  'danger-tint': '#4C1F27',
  good: '#86EFAC',
  'good-tint': '#173F2E',
  ground: '#141E33',
  grid: '#334155',
};

export const FONTS = { text: 'NotoSansJP_500Medium', heavy: 'NotoSansJP_800ExtraBold' } as const;

export const SHADOWS = {
  soft: { boxShadow: '0px 2px 10px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0px 8px 24px rgba(15, 23, 42, 0.16)' },
} as const;
