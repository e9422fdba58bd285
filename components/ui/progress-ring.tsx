import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors } from '@/constants/colors';

import { useAnimatedFraction } from './use-animated-fraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 8;

type ProgressRingProps = {
  fraction: number;
  size?: number;
  color?: string;
  /** Centered inside the ring; states the value for screen readers. */
  children?: ReactNode;
};

/** A ring for gradient backgrounds that fills clockwise from the top. */
export function ProgressRing({
  fraction,
  size = 96,
  color = fixedColors.mint,
  children,
}: ProgressRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={fixedColors.onGradientFill} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
