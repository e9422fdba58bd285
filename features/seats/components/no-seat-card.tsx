import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, gradients, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { usePresence } from '@/hooks/use-presence';

import { EndedAssignmentBanner } from './ended-assignment-banner';
import { FavoriteSeatList } from './favorite-seat-list';

export function NoSeatCard(): ReactElement {
  const navigation = useNavigation();
  const { isInLibrary } = usePresence();

  return (
    <>
      <EndedAssignmentBanner />
      <LinearGradient
        colors={gradients.seat}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text role="heading" variant="heading" style={styles.title}>
              No seat assigned
            </Text>
            <Text variant="caption" style={styles.message}>
              {isInLibrary
                ? "You're in the library. Pick any free seat."
                : "See what's free before you come in."}
            </Text>
          </View>
          <View style={styles.mark}>
            <Icon name="chair" size={32} color={fixedColors.mint} />
          </View>
        </View>
        <Button
          label="Find a seat"
          variant="inverse"
          size="small"
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('Tabs', { screen: 'Seats' })}
        />
      </LinearGradient>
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
  mark: { padding: 12, borderRadius: radii.input, backgroundColor: fixedColors.onGradientFill },
});
