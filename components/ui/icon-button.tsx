import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fixedColors, shadows } from '@/constants/colors';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `translucent` is for gradient backgrounds. */
  variant?: 'surface' | 'plain' | 'translucent';
  color?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const defaultColors = {
    surface: colors.text,
    plain: colors.secondaryText,
    translucent: fixedColors.onGradient,
  };

  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && [
          styles.surface,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        variant === 'translucent' && styles.translucent,
      ]}
    >
      <Icon name={icon} size={21} color={color ?? defaultColors[variant]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { borderWidth: BORDER_WIDTH, boxShadow: shadows.card },
  translucent: { backgroundColor: fixedColors.onGradientFill },
});
