import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapViewProps } from '../../src/types/map';

export function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

/** The props of the map on the visible screen. */
export function getMapProps() {
  return screen.getByTestId('map').props as MapViewProps;
}

/** The points of the route line on the visible map. */
export function getDrawnRoute() {
  return getMapProps().route?.line.flat() ?? [];
}
