import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Passes on every prop, because Android's `ScrollView` injects its own `children` and `style`. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeRefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
