import { useEffect } from 'react';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationsMs } from '@/constants/layout';

/** Animates from 0 to `fraction`, clamped to [0, 1], and then to each new value. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), { duration: durationsMs.progress }));
  }, [animatedFraction, fraction]);

  return animatedFraction;
}
