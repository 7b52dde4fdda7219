import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { IconButton } from '../ui';

interface CompassButtonProps {
  isNorthUp: boolean;
  onPress: () => void;
}

/** Its needle points to north on the map. */
export function CompassButton({ isNorthUp, onPress }: CompassButtonProps): ReactElement {
  const palette = usePalette();
  const headingDeg = useAppStore('location', (state) => state.headingDeg);
  const routeBearingDeg = useAppStore(
    'navigation',
    (state) => state.trip?.snappedPosition?.bearingDeg,
  );
  const mapBearingDeg = isNorthUp ? 0 : (routeBearingDeg ?? headingDeg ?? 0);

  return (
    <IconButton
      isFloating
      label={isNorthUp ? messages.map.showHeadingUp : messages.map.showNorthUp}
      onPress={onPress}
      style={isNorthUp && { borderColor: palette.primary }}
      icon={
        <View style={{ transform: [{ rotate: `${-mapBearingDeg}deg` }] }}>
          <Svg width={28} height={28} viewBox="-14 -14 28 28">
            <Path d="M0-13 5 0H-5Z" fill={palette.error} />
            <Path d="M0 13 5 0H-5Z" fill={palette.onSurfaceVariant} />
          </Svg>
        </View>
      }
    />
  );
}
