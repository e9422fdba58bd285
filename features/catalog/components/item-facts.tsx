import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import type { ItemDetail } from '@/lib/api-types.generated';

/** The three facts share one row up to this call number length, and from this window width. */
const MAX_INLINE_CALL_NUMBER_LENGTH = 14;
const MIN_INLINE_WINDOW_WIDTH = 375;

type FactProps = { label: string; value: string | number | null; style?: StyleProp<ViewStyle> };

function Fact({ label, value, style }: FactProps): ReactElement | null {
  if (!value) return null;

  return (
    <View accessible style={[styles.fact, style]}>
      <Text variant="eyebrow" color="secondaryText" isCentered>
        {label}
      </Text>
      <Text variant="label" isCentered selectable>
        {value}
      </Text>
    </View>
  );
}

export function ItemFacts({ item }: { item: ItemDetail }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const { year, callNumber, isbn } = item;
  if (!year && !callNumber && !isbn) return null;

  const isCallNumberInline =
    callNumber.length <= MAX_INLINE_CALL_NUMBER_LENGTH &&
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH;

  return (
    <Card style={styles.card}>
      {!isCallNumberInline && (
        <Fact label="Call number" value={callNumber} style={styles.fullRow} />
      )}
      <Fact label="Year" value={year} />
      {isCallNumberInline && <Fact label="Call number" value={callNumber} style={styles.column} />}
      <Fact label="ISBN" value={isbn} />
    </Card>
  );
}

export function PublicationDetails({ item }: { item: ItemDetail }): ReactElement | null {
  const { publisher, edition } = item;
  if (!publisher && !edition) return null;

  return (
    <>
      <SectionHeader title="Publication" />
      <RowGroup>
        {publisher ? <ListRow title="Publisher" subtitle={publisher} /> : null}
        {edition ? <ListRow title="Edition" subtitle={edition} /> : null}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  fact: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  fullRow: { width: '100%' },
  // Wide letters wrap within the column instead of pushing the ISBN to a second row.
  column: { flexGrow: 4, flexBasis: 110 },
});
