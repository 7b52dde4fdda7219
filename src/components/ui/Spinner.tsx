import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import type { ColorName } from '../../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'primaryLabel' }: SpinnerProps): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator size={size} color={palette[color]} aria-label={messages.common.loading} />
  );
}
