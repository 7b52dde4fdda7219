import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';

interface DividerProps {
  leftInset?: number;
}

export function Divider({ leftInset = 0 }: DividerProps): ReactElement {
  const palette = usePalette();
  return <View style={{ height: 1, marginLeft: leftInset, backgroundColor: palette.outline }} />;
}
