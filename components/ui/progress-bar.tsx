import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { useAnimatedFraction } from './use-animated-fraction';

type ProgressBarProps = { fraction: number; tone?: Tone };

/** Decorative: the text beside the bar states the value. */
export function ProgressBar({ fraction, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
