import { type ReactElement, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { toLatLng } from './conversions';
import type { MapMarker } from '../../types/map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the content to be laid out and drawn. */
const VIEW_TRACKING_DURATION_MS = 500;

interface ContentMarkerProps extends MapMarker {
  zIndex: number;
}

export function ContentMarker({
  coordinate,
  rotationDeg,
  content,
  zIndex,
}: ContentMarkerProps): ReactElement {
  // Android shows a bitmap of the content, which it redraws on every move while this is true.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      rotation={rotationDeg}
      tracksViewChanges={tracksViewChanges}
      zIndex={zIndex}
    >
      {/* Both platforms size the marker by its first native child. MapKit ignores `rotation`. */}
      <View
        collapsable={false}
        style={Platform.OS === 'ios' && { transform: [{ rotate: `${rotationDeg}deg` }] }}
      >
        {content}
      </View>
    </Marker>
  );
}
