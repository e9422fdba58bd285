import { use } from 'react';

import { ThemeContext, type Theme } from '@/providers/theme-provider';

export function useTheme(): Theme {
  return use(ThemeContext);
}
