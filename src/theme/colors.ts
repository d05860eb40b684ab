export type Tone = 'neutral' | 'brand' | 'green' | 'yellow' | 'red' | 'blue' | 'alert' | 'onHero';

export interface ToneColors {
  /** Background of a pill or an icon tile. */
  fill: string;
  /** Text and icons on `fill` or `tint`. */
  text: string;
  /** Background of a card. */
  tint: string;
  /** Border of a card. */
  border: string;
  /** Bars, markers and chart series. */
  solid: string;
}

const lightColors = {
  hero: '#9a3412',
  heroBurning: '#1c1917',
  heroContour: 'rgba(255, 255, 255, 0.11)',
  heroInset: 'rgba(0, 0, 0, 0.2)',
  onHero: '#ffffff',
  onHeroSecondary: '#ffedd5',
  onHeroMuted: '#d6d3d1',
  ember: '#fb923c',
  primary: '#c2410c',
  onPrimary: '#ffffff',
  background: '#f9f8f7',
  surface: '#ffffff',
  border: '#e7e5e4',
  controlBorder: '#d0cbc7',
  track: '#e7e5e4',
  text: '#1c1917',
  textSecondary: '#57534e',
  placeholder: '#78716c',
  danger: '#b91c1c',
  warning: '#92400e',
  success: '#15803d',
  toast: '#292524',
  backdrop: '#000000',
  shadow: 'rgba(67, 20, 7, 0.28)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  hero: '#431407',
  heroContour: 'rgba(255, 255, 255, 0.08)',
  heroInset: 'rgba(0, 0, 0, 0.32)',
  primary: '#fb923c',
  onPrimary: '#1c1917',
  background: '#0c0a09',
  surface: '#1c1917',
  border: '#3a3532',
  controlBorder: '#57534e',
  track: '#3a3532',
  text: '#fafaf9',
  textSecondary: '#b8b2ad',
  placeholder: '#9a938d',
  danger: '#fca5a5',
  warning: '#fcd34d',
  success: '#4ade80',
  toast: '#44403c',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

const FIXED_TONES = {
  alert: { fill: '#b91c1c', text: '#ffffff', tint: '#b91c1c', border: '#b91c1c', solid: '#b91c1c' },
  onHero: {
    fill: 'rgba(255, 255, 255, 0.15)',
    text: '#ffffff',
    tint: 'rgba(255, 255, 255, 0.15)',
    border: 'rgba(255, 255, 255, 0.15)',
    solid: '#ffffff',
  },
};

// prettier-ignore
const lightTones: Record<Tone, ToneColors> = {
  ...FIXED_TONES,
  neutral: { fill: '#f0eeec', text: '#44403c', tint: '#ffffff', border: '#e7e5e4', solid: '#78716c' },
  brand:   { fill: '#ffedd5', text: '#9a3412', tint: '#fff7ed', border: '#fed7aa', solid: '#c2410c' },
  green:   { fill: '#dcfce7', text: '#14532d', tint: '#f0fdf4', border: '#bbf7d0', solid: '#16a34a' },
  yellow:  { fill: '#fef3c7', text: '#78350f', tint: '#fffbeb', border: '#fde68a', solid: '#f59e0b' },
  red:     { fill: '#fee2e2', text: '#991b1b', tint: '#fef2f2', border: '#fecaca', solid: '#dc2626' },
  blue:    { fill: '#e0f2fe', text: '#075985', tint: '#f0f9ff', border: '#bae6fd', solid: '#0284c7' },
};

// prettier-ignore
const darkTones: Record<Tone, ToneColors> = {
  ...FIXED_TONES,
  neutral: { fill: '#2e2a27', text: '#e7e5e4', tint: '#1c1917', border: '#3a3532', solid: '#a8a29e' },
  brand:   { fill: '#431407', text: '#fdba74', tint: '#27140b', border: '#7c2d12', solid: '#fb923c' },
  green:   { fill: '#052e16', text: '#86efac', tint: '#0a1a10', border: '#14532d', solid: '#22c55e' },
  yellow:  { fill: '#422006', text: '#fcd34d', tint: '#221607', border: '#713f12', solid: '#fbbf24' },
  red:     { fill: '#450a0a', text: '#fca5a5', tint: '#240d0d', border: '#7f1d1d', solid: '#f87171' },
  blue:    { fill: '#082f49', text: '#7dd3fc', tint: '#0a1923', border: '#0c4a6e', solid: '#38bdf8' },
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };
