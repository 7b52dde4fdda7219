import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import type { ReactElement } from 'react';

import { usePalette } from '../../contexts/ColorSchemeContext';
import type { ColorName } from '../../theme';

/** Road symbols that Ionicons lacks. */
const MATERIAL_ICON_NAMES = ['ev-station', 'local-gas-station', 'local-parking'] as const;
type MaterialIconName = (typeof MATERIAL_ICON_NAMES)[number];

export type IconName = IoniconsIconName | MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon has the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactElement {
  const palette = usePalette();
  // The glyph has no width until its font has loaded.
  const glyphProps = { size, color: palette[color], style: { minWidth: size } };

  return isMaterialIconName(name) ? (
    <MaterialIcons name={name} {...glyphProps} aria-hidden />
  ) : (
    <Ionicons name={name} {...glyphProps} aria-hidden />
  );
}

function isMaterialIconName(name: IconName): name is MaterialIconName {
  return MATERIAL_ICON_NAMES.some((materialName) => materialName === name);
}
