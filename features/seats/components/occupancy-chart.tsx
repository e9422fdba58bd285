import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnimatedFraction } from '@/components/ui/use-animated-fraction';
import { spacing } from '@/constants/layout';
import { useUsualOccupancy } from '@/features/seats/hooks/use-usual-occupancy';
import {
  describeUsualOccupancy,
  formatHour,
  getPeakOccupancy,
  WEEKDAY_NAMES,
} from '@/features/seats/occupancy-text';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { formatTime } from '@/utils/dates';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 5;
const HOURS_PER_LABEL = 4;

function Bar({ fraction, color }: { fraction: number; color: string }): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(MIN_BAR_HEIGHT, animatedFraction.get() * CHART_HEIGHT),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />;
}

/** The library's usual occupancy by hour on today's weekday. Hidden until there is enough data. */
export function OccupancyChart(): ReactElement | null {
  const { colors } = useTheme();
  const { data } = useUsualOccupancy();
  const currentHour = parseInt(formatTime(useNow(), useLibraryTimeZone()), 10);
  if (!data) return null;

  const peak = getPeakOccupancy(data.hours);
  const figures = data.hours
    .filter((_, index) => index % HOURS_PER_LABEL === 0)
    .map(({ hour, occupancy }) => ({ hour, percent: Math.round(occupancy * 100) }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle">
          {describeUsualOccupancy(data.hours, currentHour)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {WEEKDAY_NAMES[data.weekday]}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={figures
          .map(({ hour, percent }) => `${percent}% full at ${formatHour(hour)}:00`)
          .join(', ')}
      >
        <View style={styles.bars}>
          {data.hours.map(({ hour, occupancy }) => (
            <Bar
              key={hour}
              fraction={peak > 0 ? occupancy / peak : 0}
              color={hour === currentHour ? colors.primary : colors.chartBar}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {figures.map(({ hour }) => (
            <Text
              key={hour}
              variant="caption"
              color="secondaryText"
              style={{ width: `${(HOURS_PER_LABEL / data.hours.length) * 100}%` }}
            >
              {formatHour(hour)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 5 },
  axis: { flexDirection: 'row', overflow: 'hidden', paddingTop: spacing.xs },
});
