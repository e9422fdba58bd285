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

const MIN_CALL_NUMBER_WIDTH = 110;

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
  const { fontScale } = useWindowDimensions();
  const { year, callNumber, isbn } = item;
  if (!year && !callNumber && !isbn) return null;

  return (
    <Card style={styles.card}>
      <Fact label="Year" value={year} />
      <Fact
        label="Call number"
        value={callNumber}
        style={[styles.callNumber, { flexBasis: MIN_CALL_NUMBER_WIDTH * fontScale }]}
      />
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
  // A long call number wraps within its column instead of pushing the ISBN to a second row.
  callNumber: { flexGrow: 4 },
});
