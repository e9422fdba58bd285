import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView } from '@/components/ui/fade-in-view';
import { shadows } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

const WASH_HEIGHT = 380;

export type ScreenProps = {
  children: ReactNode;
  /** Fixed above the content, inside the gutter. */
  header?: ReactNode;
  /** The content starts at the top and scrolls under the header. */
  isHeaderFloating?: boolean;
  /** Gives a floating header an opaque background, so that its buttons overlap no text. */
  isScrolled?: boolean;
  /** Fixed below the content, inside the gutter and above the home indicator. */
  footer?: ReactNode;
  washColor?: string;
};

/** The background and safe areas of a screen. `children` fill the rest, without a gutter. */
export function Screen({
  children,
  header,
  isHeaderFloating,
  isScrolled,
  footer,
  washColor,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const topColor = washColor ?? colors.wash;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <LinearGradient colors={[topColor, colors.background]} style={styles.wash} />
      {header ? (
        <View
          style={[styles.header, isHeaderFloating && [styles.floatingHeader, { top: insets.top }]]}
        >
          {isHeaderFloating && isScrolled && (
            <FadeInView
              style={[styles.headerBackground, { top: -insets.top, backgroundColor: topColor }]}
            />
          )}
          {header}
        </View>
      ) : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.footerFade}
          />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: WASH_HEIGHT },
  header: { gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  headerBackground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: shadows.cover,
  },
  footerFade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
