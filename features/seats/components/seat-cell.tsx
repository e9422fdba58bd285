import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SEAT_FEATURES } from '@/features/seats/seat-features';
import { describeSeat } from '@/features/seats/seat-text';
import { useTheme } from '@/hooks/use-theme';
import type { SeatResponse } from '@/lib/api-types.generated';

import { MARK_STYLES, SeatMark, type SeatAppearance } from './seat-mark';

type SeatCellProps = {
  seat: SeatResponse;
  left: number;
  width: number;
  height: number;
  isOwn: boolean;
  isFavorite: boolean;
  isSelected: boolean;
  matchesFilters: boolean;
  onSelect: (seatId: string) => void;
};

function getAppearance({ seat, isOwn, isSelected, matchesFilters }: SeatCellProps): SeatAppearance {
  if (isOwn) return 'selected';
  if (seat.state !== 'free') return seat.state;
  if (isSelected) return 'selected';
  return matchesFilters ? 'free' : 'unmatched';
}

/** Memoized: the query cache keeps the identity of each unchanged seat from poll to poll. */
export const SeatCell = memo(function SeatCell(props: SeatCellProps): ReactElement {
  const { seat, left, width, height, isOwn, isFavorite, matchesFilters, onSelect } = props;
  const { colors } = useTheme();
  const appearance = getAppearance(props);
  const { foreground, icon } = MARK_STYLES[appearance];

  return (
    // A plain Pressable: an animated one would add a shared value to each of hundreds of seats.
    <Pressable
      role="button"
      aria-label={describeSeat(seat, { isOwn, isFavorite })}
      aria-hidden={!matchesFilters && !isOwn}
      onPress={() => onSelect(seat.id)}
      style={({ pressed }) => [styles.cell, { left }, pressed && styles.pressed]}
    >
      <SeatMark appearance={appearance} width={width} height={height}>
        {!icon && (
          <>
            <Text variant="small" color={foreground} maxFontSizeMultiplier={1.6} numberOfLines={1}>
              {seat.label}
            </Text>
            {seat.features.length > 0 && (
              <View style={styles.features}>
                {seat.features.map((feature) => (
                  <Icon
                    key={feature}
                    name={SEAT_FEATURES[feature].icon}
                    size={9}
                    color={colors[foreground]}
                  />
                ))}
              </View>
            )}
          </>
        )}
      </SeatMark>
      {isFavorite && (
        <View style={[styles.star, { backgroundColor: colors.surface }]}>
          <Icon name="star" size={10} color={colors.warning} />
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  pressed: { opacity: 0.7, transform: [{ scale: 0.94 }] },
  features: { flexDirection: 'row', gap: 1 },
  star: { position: 'absolute', top: -3, right: -4, padding: 1, borderRadius: 8 },
});
