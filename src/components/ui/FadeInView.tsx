import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motionDurationMs, spacing } from '../../theme';

/** Fades in and rises when it mounts. Reanimated skips the motion under Reduce Motion. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: motionDurationMs.medium }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
