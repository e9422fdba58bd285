import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DiagonalGradient } from '@/components/ui/diagonal-gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, gradients, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { BookingBlocker } from '@/features/seats/booking-blocker';
import { useBookingBlocker } from '@/features/seats/hooks/use-booking-blocker';

import { EndedAssignmentBanner } from './ended-assignment-banner';
import { FavoriteSeatList } from './favorite-seat-list';

function getInvitation(blocker: BookingBlocker | null): string {
  if (blocker === null) return "You're in the library. Pick any free seat.";
  if (blocker === 'noBeacon') return "See what's free before you come in.";
  return 'See how full the reading rooms are.';
}

export function NoSeatCard(): ReactElement {
  const navigation = useNavigation();
  const blocker = useBookingBlocker();

  return (
    <>
      <EndedAssignmentBanner />
      <DiagonalGradient colors={gradients.seat} style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text role="heading" variant="heading" style={styles.title}>
              No seat assigned
            </Text>
            <Text variant="caption" style={styles.message}>
              {getInvitation(blocker)}
            </Text>
          </View>
          <View style={styles.mark}>
            <Icon name="chair" size={26} color={fixedColors.mint} />
          </View>
        </View>
        <Button
          label="Find a seat"
          variant="inverse"
          size="small"
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('Tabs', { screen: 'Seats' })}
        />
      </DiagonalGradient>
      <FavoriteSeatList />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.hero, padding: 18, boxShadow: shadows.floating },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  title: { color: fixedColors.onGradient },
  message: { color: fixedColors.onGradientSecondary },
  mark: {
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: fixedColors.onGradientFill,
  },
});
