import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { COVER_SIZES } from '@/components/ui/book-cover';
import { Chip } from '@/components/ui/chip';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/layout';
import { COPY_BADGES, describeCopy } from '@/features/catalog/catalog-text';
import { useOpenSearch } from '@/features/catalog/hooks/use-open-search';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useToday } from '@/hooks/use-today';
import type { ItemDetail } from '@/lib/api-types.generated';

import { ChipSection } from './chip-section';
import { ExpandableSection } from './expandable-section';
import { ItemFacts, PublicationDetails } from './item-facts';
import { ItemHero } from './item-hero';

const COLLAPSED_COPY_COUNT = 3;

function CopyList({ item }: { item: ItemDetail }): ReactElement {
  const today = useToday();
  const { availableCount, copyCount } = item.availability;

  if (item.isWithdrawn || item.copies.length === 0) {
    return (
      <Banner
        icon="information-circle"
        title={item.isWithdrawn ? 'The library no longer has this title' : 'No copies listed'}
        message="Ask at the desk about borrowing it from another library."
      />
    );
  }

  return (
    <ExpandableSection
      title={`Copies · ${availableCount} of ${copyCount} available`}
      items={item.copies}
      collapsedCount={COLLAPSED_COPY_COUNT}
    >
      {(copies) => (
        <RowGroup>
          {copies.map((copy) => (
            <ListRow
              key={copy.id}
              title={copy.location || 'Ask at the desk'}
              subtitle={describeCopy(copy, today)}
              trailing={<Badge {...COPY_BADGES[copy.status]} />}
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

type ItemContentProps = {
  item: ItemDetail;
  /** Shown between the title and the facts. */
  notice: ReactNode;
};

export function ItemContent({ item, notice }: ItemContentProps): ReactElement {
  const openSearch = useOpenSearch();

  return (
    <>
      <ItemHero item={item} />
      {notice}
      <ItemFacts item={item} />
      <CopyList item={item} />
      <ChipSection title="Subjects">
        {item.subjects.map((subject) => (
          <Chip key={subject} label={subject} onPress={() => openSearch(subject, 'subject')} />
        ))}
      </ChipSection>
      <PublicationDetails item={item} />
    </>
  );
}

export function ItemSkeleton(): ReactElement {
  const { width, height } = COVER_SIZES[useIsShortScreen() ? 'medium' : 'large'];

  return (
    <SkeletonGroup label="Loading this book" style={styles.skeleton}>
      <Skeleton width={width} height={height} radius={radii.badge} style={styles.centered} />
      <Skeleton width="70%" height={24} style={styles.centered} />
      <Skeleton width="35%" height={16} style={styles.centered} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton width={170} height={12} />
      <Skeleton height={128} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.xl },
  centered: { alignSelf: 'center' },
});
