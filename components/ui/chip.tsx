import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_TARGET, radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

const CHIP_HEIGHT = 40;
const CHIP_HIT_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` for one of a set, `checkbox` for an independent filter, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';

  return (
    <ScalePressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {icon && <Icon name={icon} size={15} color={colors[foreground]} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

/** One line of chips that scrolls sideways under the screen gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  rowContent: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER, paddingVertical: CHIP_HIT_SLOP },
});
