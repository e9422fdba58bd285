import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';

import { SeatMark, type SeatAppearance } from './seat-mark';

const MARK_SIZE = 20;
const ENTRIES: { appearance: SeatAppearance; label: string }[] = [
  { appearance: 'free', label: 'Free' },
  { appearance: 'assigned', label: 'Taken' },
  { appearance: 'away', label: 'Away' },
  { appearance: 'closed', label: 'Closed' },
];

/** Hidden from screen readers, for which each seat names its own state. */
export function SeatLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ appearance, label }) => (
        <View key={appearance} style={styles.entry}>
          <SeatMark appearance={appearance} width={MARK_SIZE} height={MARK_SIZE} />
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
