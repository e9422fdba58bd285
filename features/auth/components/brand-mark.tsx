import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, shadows } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';

/** On a shorter screen, the full mark would push the form's button out of view. */
const MIN_FULL_MARK_SCREEN_HEIGHT = 700;

export function BrandMark(): ReactElement {
  if (useWindowDimensions().height < MIN_FULL_MARK_SCREEN_HEIGHT) {
    return (
      <View style={styles.compact}>
        <Icon name="chair" size={28} color={fixedColors.onGradient} />
        <Text variant="heading" style={styles.name}>
          Carrel
        </Text>
      </View>
    );
  }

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
  container: { alignItems: 'center', gap: spacing.xxs, paddingTop: 30 },
  compact: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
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
