import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { matchesFilters, type SeatFilter } from '@/features/seats/seat-features';
import { buildSeatLayout, calculateSeatSize, type LayoutRow } from '@/features/seats/seat-layout';
import { useTheme } from '@/hooks/use-theme';
import type { SeatResponse } from '@/lib/api-types.generated';

import { SeatCell } from './seat-cell';

const MIN_GRID_HEIGHT = 260;
const TABLE_HEIGHT = 10;
const ROW_GAP = 4;
const AISLE_HEIGHT = 22;

type SeatGridProps = {
  seats: SeatResponse[];
  filters: SeatFilter[];
  favoriteSeatIds: string[];
  ownSeatId: string | undefined;
  selectedSeatId: string | null;
  /** Must keep its identity between renders, or every seat renders again. */
  onSelect: (seatId: string) => void;
};

/** The floor plan. It mounts only the rows near the viewport, and scrolls sideways when wider. */
export function SeatGrid(props: SeatGridProps): ReactElement {
  const { seats, filters, favoriteSeatIds, ownSeatId, selectedSeatId, onSelect } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale, width: screenWidth } = useWindowDimensions();
  const { width, height } = calculateSeatSize(seats, fontScale);
  const layout = useMemo(() => buildSeatLayout(seats, width), [seats, width]);
  const isWiderThanScreen = layout.width + spacing.md > screenWidth - 2 * SCREEN_GUTTER;

  function renderRow({ item: row }: { item: LayoutRow }): ReactElement {
    const rowStyle = {
      width: layout.width,
      paddingBottom: row.hasAisleBelow ? AISLE_HEIGHT : ROW_GAP,
    };
    return (
      <View style={[styles.row, rowStyle]}>
        <View style={{ height }}>
          {row.cells.map(({ seat, left }) => (
            <SeatCell
              key={left}
              seat={seat}
              left={left}
              width={width}
              height={height}
              isOwn={seat.id === ownSeatId}
              isFavorite={favoriteSeatIds.includes(seat.id)}
              isSelected={seat.id === selectedSeatId}
              matchesFilters={matchesFilters(seat, favoriteSeatIds, filters)}
              onSelect={onSelect}
            />
          ))}
        </View>
        {row.tables.length > 0 && (
          <View style={styles.tables}>
            {row.tables.map((table) => (
              <View
                key={table.left}
                style={[styles.table, table, { backgroundColor: colors.border }]}
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {/* The frame's edge can fall on an aisle, and the room would then seem to end there. */}
      {isWiderThanScreen && (
        <View aria-hidden style={[styles.hint, { backgroundColor: colors.raisedSurface }]}>
          <Icon name="swap-horizontal" size={14} color={colors.secondaryText} />
          <Text variant="small" color="secondaryText" style={styles.hintText}>
            Scroll sideways for more seats
          </Text>
        </View>
      )}
      <View style={styles.fill}>
        {/* Absolute, so that the list takes the frame's height instead of setting it. */}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.fill}
        >
          <View style={[styles.fill, { width: layout.width + 2 * spacing.md }]}>
            <FlashList
              data={layout.rows}
              keyExtractor={(row) => row.key}
              renderItem={renderRow}
              nestedScrollEnabled
              contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: insets.bottom }}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: MIN_GRID_HEIGHT,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  fill: { flexGrow: 1 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  hintText: { flexShrink: 1 },
  row: { alignSelf: 'center', gap: ROW_GAP },
  tables: { height: TABLE_HEIGHT },
  table: { position: 'absolute', height: TABLE_HEIGHT, borderRadius: radii.pill },
});
