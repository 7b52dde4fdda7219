import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from './Touchable';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { fixedColors, motionDurationMs, radius, touchTarget } from '../../theme';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: motionDurationMs.short };

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const palette = usePalette();
  const trackColor = isOn ? palette.primary : palette.outlineStrong;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: touchTarget.minimum, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.onFill,
  },
});
