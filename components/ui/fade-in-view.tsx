import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/layout';

/** Fades in once on mount. A recycled list cell does not mount again, so scrolling shows no fade. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.transition })), [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
