import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiagonalGradient } from '@/components/ui/diagonal-gradient';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { fixedColors, type GradientColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export const COUNT_TILE_HEIGHT = 116;

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  gradient: GradientColors;
  onPress: () => void;
}

export function CountTile({ label, count, icon, gradient, onPress }: CountTileProps): ReactElement {
  return (
    <ScalePressable aria-label={`${label}: ${count}`} onPress={() => onPress()} style={styles.tile}>
      <DiagonalGradient colors={gradient} style={styles.content}>
        <View style={styles.watermark}>
          <Icon name={icon} size={76} color={fixedColors.onGradientFill} />
        </View>
        <View style={styles.icon}>
          <Icon name={icon} size={17} color={fixedColors.onGradient} />
        </View>
        <Text variant="title" hasTabularDigits style={styles.count}>
          {count}
        </Text>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </Text>
      </DiagonalGradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  content: { flexGrow: 1, minHeight: COUNT_TILE_HEIGHT, padding: 13 },
  watermark: { position: 'absolute', right: -16, bottom: -14, transform: [{ rotate: '14deg' }] },
  icon: {
    width: 34,
    height: 34,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: fixedColors.onGradientFill,
  },
  count: { color: fixedColors.onGradient, fontSize: 28, lineHeight: 32 },
  label: { color: fixedColors.onGradient },
});
