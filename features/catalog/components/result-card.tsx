import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { BookCover } from '@/components/ui/book-cover';
import { Card } from '@/components/ui/card';
import { FadeInView } from '@/components/ui/fade-in-view';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { summarizeAuthors } from '@/features/catalog/catalog-text';
import type { SavedTitle } from '@/store/catalog-store';
import { joinDetails } from '@/utils/text';

type ResultCardProps = {
  item: SavedTitle & { originalTitle?: string | null };
  badge?: BadgeProps;
  /** Called as the card opens Item Detail. */
  onOpen?: () => void;
};

export function ResultCard({ item, badge, onOpen }: ResultCardProps): ReactElement {
  const navigation = useNavigation();
  const byline = joinDetails(summarizeAuthors(item.authors), item.year);

  function openItem(): void {
    onOpen?.();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  return (
    <FadeInView>
      <Card
        aria-label={[item.title, item.originalTitle, byline, badge?.label, item.callNumber]
          .filter(Boolean)
          .join(', ')}
        onPress={openItem}
        style={styles.card}
      >
        <BookCover itemId={item.id} title={item.originalTitle ?? item.title} />
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={3}>
            {item.title}
          </Text>
          {item.originalTitle ? (
            <Text variant="label" numberOfLines={2}>
              {item.originalTitle}
            </Text>
          ) : null}
          {byline !== '' && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {byline}
            </Text>
          )}
          <View style={styles.shelf}>
            {badge && <Badge {...badge} />}
            <Text variant="small" color="secondaryText" style={styles.callNumber}>
              {item.callNumber}
            </Text>
          </View>
        </View>
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  shelf: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  callNumber: { flexShrink: 1 },
});
