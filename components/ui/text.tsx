import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { textStyles, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

/** Large styles scale less, as the system's own do, so that a word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  hasTabularDigits?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  hasTabularDigits,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        hasTabularDigits && styles.tabularDigits,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
