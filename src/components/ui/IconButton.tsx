import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { type ColorName, getFloatingShadow, radius, touchTarget } from '../../theme';

interface IconButtonProps {
  /** An icon name, or a drawing where the icon set has none. */
  icon: IconName | ReactElement;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Larger and with a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const FLOATING_BUTTON_SIZE = 48;

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
  style,
}: IconButtonProps): ReactElement {
  const palette = usePalette();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette.surfaceVariant, borderColor: palette.outline },
        isFloating && [
          styles.floating,
          { backgroundColor: palette.surface, boxShadow: getFloatingShadow(palette.shadow) },
        ],
        style,
      ]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  floating: { width: FLOATING_BUTTON_SIZE, height: FLOATING_BUTTON_SIZE },
});
