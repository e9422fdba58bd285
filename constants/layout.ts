export const spacing = { xxs: 2, xs: 6, sm: 10, md: 14, lg: 20, xl: 24 } as const;

export const radii = {
  badge: 10,
  button: 14,
  input: 18,
  card: 24,
  hero: 28,
  sheet: 32,
  pill: 999,
} as const;

export const SCREEN_GUTTER = 20;
export const BORDER_WIDTH = 1.5;
export const MIN_TOUCH_TARGET = 44;
export const INPUT_HEIGHT = 54;
export const MAIN_BUTTON_HEIGHT = 56;

export const durationsMs = { press: 90, transition: 240, progress: 600, pulse: 900 } as const;
