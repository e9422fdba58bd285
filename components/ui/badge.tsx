import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
};

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    // The outer row keeps the badge at its content width in a column and centered in a row.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon ? (
          <Icon name={icon} size={13} color={colors[tone]} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        )}
        <Text variant="small" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
