import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

const RINGS = [
  { sizeRatio: 1, opacity: 0.05 },
  { sizeRatio: 0.79, opacity: 0.08 },
  { sizeRatio: 0.58, opacity: 0.14 },
];
const CENTER_SIZE_RATIO = 0.38;
const PULSE_DURATION_MS = 1_800;
const MIN_SIZE = 72;
const MAX_SIZE = 280;

interface SignalRingsProps {
  icon: IconName;
  tone: Tone;
  /** The height that the rest of the screen needs. The rings shrink, or are left out, to free it. */
  reservedHeight: number;
}

/** Decorative: an icon at the center of pulsing rings. */
export function SignalRings({ icon, tone, reservedHeight }: SignalRingsProps): ReactElement | null {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, height - reservedHeight);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.93, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(scale);
  }, [scale]);

  if (size < MIN_SIZE) return null;

  const getCircleStyle = (sizeRatio: number): ViewStyle[] => [
    styles.circle,
    { width: size * sizeRatio, height: size * sizeRatio, backgroundColor: colors[tone] },
  ];

  return (
    <View aria-hidden style={[styles.container, { minHeight: size }]}>
      {RINGS.map(({ sizeRatio, opacity }) => (
        <Animated.View
          key={sizeRatio}
          style={[getCircleStyle(sizeRatio), { opacity }, pulseStyle]}
        />
      ))}
      <View style={getCircleStyle(CENTER_SIZE_RATIO)}>
        <Icon name={icon} size={Math.round(size * 0.19)} color={colors.surface} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
