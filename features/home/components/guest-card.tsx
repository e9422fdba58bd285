import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DiagonalGradient } from '@/components/ui/diagonal-gradient';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, gradients } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useConfig } from '@/hooks/use-config';

const MEMBER_FEATURES: { icon: IconName; label: string }[] = [
  { icon: 'chair', label: 'Book a reading-room seat' },
  { icon: 'book', label: 'Extend loans and place holds' },
  { icon: 'barcode', label: 'Carry your library card' },
];

export function GuestCard({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const libraryName = useConfig().data?.libraryName ?? 'Your library';

  return (
    <DiagonalGradient colors={gradients.seat} style={styles.card}>
      <View style={styles.watermark}>
        <Icon name="chair" size={150} color={fixedColors.onGradientFill} />
      </View>
      <View style={styles.titles}>
        <Text variant="eyebrow" style={styles.secondaryText}>
          {libraryName}
        </Text>
        <Text role="heading" variant="heading" style={styles.title}>
          Your books and your seat, in one place
        </Text>
      </View>
      {MEMBER_FEATURES.map(({ icon, label }) => (
        <View key={label} style={styles.feature}>
          <Icon name={icon} size={18} color={fixedColors.mint} />
          <Text style={[styles.secondaryText, styles.featureLabel]}>{label}</Text>
        </View>
      ))}
      <Button
        label="Sign in"
        trailingIcon="arrow-forward"
        variant="inverse"
        style={styles.button}
        onPress={onSignIn}
      />
    </DiagonalGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -24, right: -52, transform: [{ rotate: '14deg' }] },
  titles: { gap: spacing.xs, marginBottom: spacing.xs, maxWidth: 250 },
  title: { color: fixedColors.onGradient },
  secondaryText: { color: fixedColors.onGradientSecondary },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  featureLabel: { flex: 1 },
  button: { marginTop: spacing.sm },
});
