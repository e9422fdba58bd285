import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fixedColors, type ThemeColors } from '@/constants/colors';
import {
  BORDER_WIDTH,
  MAIN_BUTTON_HEIGHT,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

/** `inverse` and `translucent` are for gradient backgrounds. */
export type ButtonVariant =
  'primary' | 'tinted' | 'outline' | 'plain' | 'danger' | 'inverse' | 'translucent';

type ButtonColors = { foreground: string; background?: string; border?: string };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A second line, such as the reason that the button is disabled. */
  caption?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  'aria-label'?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

function getEnabledColors(variant: ButtonVariant, colors: ThemeColors): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    tinted: { foreground: colors.primary, background: colors.primaryTint },
    outline: { foreground: colors.text, background: colors.surface, border: colors.border },
    plain: { foreground: colors.primary },
    danger: { foreground: colors.danger, background: colors.dangerTint },
    inverse: { foreground: fixedColors.brand, background: fixedColors.white },
    translucent: { foreground: fixedColors.onGradient, background: fixedColors.onGradientShade },
  };
  return colorsByVariant[variant];
}

function getDisabledColors(variant: ButtonVariant, colors: ThemeColors): ButtonColors {
  if (variant === 'inverse' || variant === 'translucent') {
    return {
      foreground: fixedColors.onGradientDisabled,
      background: fixedColors.onGradientDisabledFill,
      border: fixedColors.onGradientFill,
    };
  }
  if (variant === 'plain') return { foreground: colors.secondaryText };
  return {
    foreground: colors.secondaryText,
    background: colors.raisedSurface,
    border: colors.border,
  };
}

export function Button({
  label,
  onPress,
  caption,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isDisabled = false,
  isPending = false,
  style,
  ...accessibilityProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = isDisabled
    ? getDisabledColors(variant, colors)
    : getEnabledColors(variant, colors);
  const iconSize = size === 'large' ? 19 : 16;

  return (
    <ScalePressable
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        border !== undefined && { borderColor: border, borderWidth: BORDER_WIDTH },
        style,
      ]}
      {...accessibilityProps}
    >
      {/* The label keeps its space while pending, so that the button does not change size. */}
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && <Icon name={icon} size={iconSize} color={foreground} />}
        <View style={styles.labels}>
          <Text
            variant={size === 'large' ? 'cardTitle' : 'label'}
            isCentered
            style={{ color: foreground }}
          >
            {label}
          </Text>
          {caption !== undefined && (
            <Text variant="small" isCentered style={{ color: foreground }}>
              {caption}
            </Text>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
      </View>
      {isPending && (
        <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: 4 },
  large: {
    minHeight: MAIN_BUTTON_HEIGHT,
    borderRadius: radii.input,
    paddingHorizontal: spacing.lg,
  },
  small: { minHeight: MIN_TOUCH_TARGET, borderRadius: radii.button, paddingHorizontal: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  labels: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
