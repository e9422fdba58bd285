export type ColorScheme = 'light' | 'dark';
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';
export type GradientColors = readonly [string, string];

const lightColors = {
  background: '#f4f6fb',
  wash: '#dff0ee',
  surface: '#ffffff',
  raisedSurface: '#eef2f7',
  border: '#e2e8f0',
  strongBorder: '#7c8ba1',
  dashedBorder: '#c5cfdc',
  chartBar: '#b2e3da',
  text: '#0f172a',
  secondaryText: '#475569',
  primary: '#0f766e',
  onPrimary: '#ffffff',
  primaryTint: '#d9f3ee',
  success: '#15803d',
  successTint: '#dcfce7',
  warning: '#b45309',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  info: '#0369a1',
  infoTint: '#e0f2fe',
  neutral: '#475569',
  neutralTint: '#eef2f7',
  skeleton: 'rgba(71, 85, 105, 0.14)',
  backdrop: 'rgba(15, 23, 42, 0.45)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#0b1220',
  wash: '#0e2633',
  surface: '#131c30',
  raisedSurface: '#1b263c',
  border: '#243049',
  strongBorder: '#64748b',
  dashedBorder: '#33415c',
  chartBar: '#17536b',
  text: '#e5e7eb',
  secondaryText: '#a8b5c8',
  primary: '#22d3ee',
  onPrimary: '#06222b',
  primaryTint: '#10384a',
  success: '#4ade80',
  successTint: '#12331f',
  warning: '#fbbf24',
  warningTint: '#3a2c0d',
  danger: '#f87171',
  dangerTint: '#3b1a22',
  info: '#38bdf8',
  infoTint: '#0f2d44',
  neutral: '#a8b5c8',
  neutralTint: '#1b263c',
  skeleton: 'rgba(168, 181, 200, 0.14)',
  backdrop: 'rgba(2, 6, 16, 0.7)',
};

export const themeColors: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Colors that are the same in both schemes, for content on gradients, covers and the camera. */
export const fixedColors = {
  white: '#ffffff',
  black: '#000000',
  brand: '#0f766e',
  mint: '#6ee7b7',
  amber: '#fcd34d',
  onGradient: '#ffffff',
  onGradientSecondary: '#e6fbf6',
  onGradientFill: 'rgba(255, 255, 255, 0.14)',
  onGradientShade: 'rgba(2, 6, 16, 0.24)',
  onGradientDisabled: 'rgba(255, 255, 255, 0.82)',
  onGradientDisabledFill: 'rgba(2, 6, 16, 0.12)',
  onGradientRule: 'rgba(255, 255, 255, 0.45)',
  coverSpine: 'rgba(0, 0, 0, 0.22)',
  cameraScrim: 'rgba(2, 6, 16, 0.62)',
} as const;

export const gradients = {
  seat: ['#0f766e', '#134e4a'],
  seatAlert: ['#b45309', '#7c2d12'],
  loans: ['#2563eb', '#1e40af'],
  holds: ['#7c3aed', '#5b21b6'],
  overdue: ['#dc2626', '#991b1b'],
  slate: ['#475569', '#1e293b'],
} as const satisfies Record<string, GradientColors>;

export const coverGradients = [
  ['#1d4ed8', '#1e3a8a'],
  ['#b45309', '#7c2d12'],
  ['#7c3aed', '#4c1d95'],
  ['#0f766e', '#134e4a'],
  ['#be123c', '#881337'],
  ['#52627a', '#27354a'],
  ['#4d7c0f', '#365314'],
  ['#a21caf', '#701a75'],
  ['#0369a1', '#0c4a6e'],
  ['#c2410c', '#9a3412'],
  ['#15803d', '#14532d'],
] as const satisfies readonly GradientColors[];

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.04)',
  cover: '0 3px 8px rgba(15, 23, 42, 0.18)',
  floating: '0 12px 28px rgba(15, 23, 42, 0.2)',
} as const;
