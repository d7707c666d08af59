/** Hero cards and toasts are dark in both themes. */
const SHARED_COLORS = {
  heroStart: '#134E4A',
  heroEnd: '#0F766E',
  subduedHeroStart: '#1E293B',
  subduedHeroEnd: '#3B4A61',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CCFBF1',
  onHeroAccent: '#FDBA74',
  onHeroLink: '#5EEAD4',
  heroDivider: '#FFFFFF2E',
  heroOverlay: '#FFFFFF12',
  accentGraphic: '#F97316',
  badgeStart: '#FB923C',
  badgeEnd: '#C2410C',
  controlThumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FAF9F6',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#8592A6',
  sliderTrack: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFF7F4',
  accent: '#C2410C',
  accentTint: '#FFEDD5',
  temperatureLine: '#EA580C',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  toast: '#0F172A',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** Each tone has a text colour of its own name, and a background named `<tone>Tint`. */
export type Tone = 'primary' | 'accent' | 'warning' | 'neutral' | 'danger';

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0B0F19',
  card: '#1E293B',
  border: '#334155',
  inputBorder: '#7C8AA0',
  sliderTrack: '#475569',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  primaryTint: '#123A38',
  accent: '#FDBA74',
  accentTint: '#4A2410',
  temperatureLine: '#F97316',
  warning: '#FCD34D',
  warningTint: '#422F0B',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  danger: '#FCA5A5',
  dangerTint: '#4C1D1D',
  toast: '#3B4A61',
};
