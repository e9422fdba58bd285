import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { BookCover, COVER_SIZES } from '@/components/ui/book-cover';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FadeInView } from '@/components/ui/fade-in-view';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

const ACTION_WIDTH = 84;
/** Below this window width, divided by the font scale, the action moves under the text. */
const MIN_INLINE_ACTION_WIDTH = 360;
const SKELETON_TITLE_WIDTHS = ['85%', '65%', '75%', '55%'] as const;

type BookCardProps = {
  /** Null for a record that is not in the catalog; the card then opens nothing. */
  itemId: string | null;
  title: string;
  badge: BadgeProps;
  details: string[];
  borderTone?: Tone;
  action?: Omit<ButtonProps, 'size' | 'style'>;
};

/** A loan or hold: opens Item Detail and carries at most one action. */
export function BookCard({
  itemId,
  title,
  badge,
  details,
  borderTone,
  action,
}: BookCardProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isActionInline = action !== undefined && width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  const actionWidth = ACTION_WIDTH * fontScale;

  const summary = (
    <>
      <BookCover itemId={itemId ?? title} title={title} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={Math.round(2 * Math.max(1, fontScale))}>
          {title}
        </Text>
        <View style={[styles.status, isActionInline && { marginRight: actionWidth + 4 }]}>
          <Badge {...badge} />
          <View>
            {details.map((detail) => (
              <Text key={detail} variant="caption" color="secondaryText">
                {detail}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </>
  );

  return (
    <FadeInView>
      <Card borderTone={borderTone} style={styles.card}>
        {itemId === null ? (
          <View style={styles.summary}>{summary}</View>
        ) : (
          <ScalePressable
            aria-label={[title, badge.label, ...details].join(', ')}
            onPress={() => navigation.navigate('ItemDetail', { itemId })}
            style={styles.summary}
          >
            {summary}
          </ScalePressable>
        )}
        {/* A sibling of the summary: screen readers cannot reach a button inside a button. */}
        {action && (
          <Button
            {...action}
            size="small"
            style={isActionInline && [styles.inlineAction, { width: actionWidth }]}
          />
        )}
      </Card>
    </FadeInView>
  );
}

export function BookListSkeleton({ label }: { label: string }): ReactElement {
  const { width, height } = COVER_SIZES.small;

  return (
    <SkeletonGroup label={label}>
      <Skeleton width={110} height={12} style={styles.skeletonHeader} />
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.summary}>
          <Skeleton width={width} height={height} />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width={116} height={24} radius={radii.badge} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  status: { gap: spacing.xs },
  inlineAction: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  skeletonHeader: { marginTop: 5 },
  skeletonTexts: { gap: spacing.sm },
});
