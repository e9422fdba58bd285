import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BookCover, COVER_SIZES } from '@/components/ui/book-cover';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import type { ItemSummary } from '@/lib/api-types.generated';
import { splitTitle } from '@/utils/titles';

const { width: COVER_WIDTH, height: COVER_HEIGHT } = COVER_SIZES.medium;
const SKELETON_CHIP_WIDTHS = [120, 84, 104, 92, 136];

export function CoverShelf({ items }: { items: ItemSummary[] }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.content}
    >
      {items.map(({ id, title, originalTitle, authors }) => (
        <ScalePressable
          key={id}
          aria-label={[title, ...authors.slice(0, 1)].join(', ')}
          onPress={() => navigation.navigate('ItemDetail', { itemId: id })}
          style={styles.book}
        >
          <BookCover itemId={id} title={originalTitle ?? title} author={authors[0]} size="medium" />
          <Text variant="small" numberOfLines={2}>
            {splitTitle(title).mainTitle}
          </Text>
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

export function HighlightsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading suggestions">
      <Skeleton width={130} height={12} />
      <View style={styles.skeletonCovers}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} width={COVER_WIDTH} height={COVER_HEIGHT} radius={radii.badge} />
        ))}
      </View>
      <Skeleton width={150} height={12} />
      <View style={styles.skeletonChips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={40} radius={radii.button} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  book: { width: COVER_WIDTH, gap: spacing.sm },
  skeletonCovers: {
    flexDirection: 'row',
    gap: spacing.md,
    marginRight: -SCREEN_GUTTER,
    marginBottom: spacing.lg,
    overflow: 'hidden',
  },
  skeletonChips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
