import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';

export function Divider(): ReactElement {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.outline }} />;
}
