import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapFilter } from '../../hooks/useDoubleTapFilter';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed state, double-tap filter and default `button` role. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const isPressAccepted = useDoubleTapFilter();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (isPressAccepted(event)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
