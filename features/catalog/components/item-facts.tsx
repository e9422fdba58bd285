import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';

type ItemFactsProps = { facts: Record<string, string | number | null> };

/** A card of labelled values. Omits each fact without a value, and itself if none has one. */
export function ItemFacts({ facts }: ItemFactsProps): ReactElement | null {
  const knownFacts = Object.entries(facts).filter(([, value]) => value);
  if (knownFacts.length === 0) return null;

  return (
    <Card style={styles.card}>
      {knownFacts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="eyebrow" color="secondaryText" isCentered>
            {label}
          </Text>
          <Text variant="bodyStrong" isCentered selectable>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 12 },
  fact: { maxWidth: '100%', gap: spacing.xxs },
});
