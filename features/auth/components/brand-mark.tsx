import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export function BrandMark(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.tile}>
          <Icon name="chair" size={44} color={fixedColors.brand} />
        </View>
      </View>
      <Text variant="title" style={styles.name}>
        Carrel
      </Text>
      <Text isCentered style={styles.tagline}>
        Your books and your seat, in one place.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xxs },
  ring: {
    padding: 4,
    marginBottom: spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: fixedColors.onGradientFill,
    boxShadow: shadows.floating,
  },
  tile: { padding: 18, borderRadius: radii.card, backgroundColor: fixedColors.white },
  name: { color: fixedColors.onGradient },
  tagline: { color: fixedColors.onGradientSecondary },
});
