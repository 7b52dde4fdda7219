import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '../../contexts/ColorSchemeContext';
import type { ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactElement {
  const palette = usePalette();
  // The glyph has no width until its font has loaded.
  return (
    <Ionicons
      name={name}
      size={size}
      color={palette[color]}
      style={{ minWidth: size }}
      aria-hidden
    />
  );
}
