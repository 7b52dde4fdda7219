// Replaces react-native-maps under Jest. Children are host elements named after their component.
import { Component, createElement } from 'react';
import type { Camera, MapViewProps, Point } from 'react-native-maps';

import { offsetCoordinate } from '../../src/domain/geo';

export const MAP_LAYOUT = { x: 0, y: 0, width: 400, height: 800 };
/** These differ from the adapter's defaults, so that a test fails unless the adapter measures them. */
const FOCAL_LENGTH = 1200;
const CAMERA_CENTER = { x: 200, y: 430 };

export class FakeNativeMap extends Component<MapViewProps> {
  readonly cameraCalls: { method: string; camera: Camera }[] = [];
  camera = this.props.initialCamera!;

  setCamera(camera: Camera) {
    this.camera = camera;
    this.cameraCalls.push({ method: 'setCamera', camera });
  }

  animateCamera(camera: Camera) {
    this.camera = camera;
    this.cameraCalls.push({ method: 'animateCamera', camera });
  }

  async getCamera() {
    return this.camera;
  }

  /** Projects as MapKit does, from the camera's altitude. */
  async coordinateForPoint({ x, y }: Point) {
    const { center, heading, altitude } = this.camera;
    const right = x - CAMERA_CENTER.x;
    const up = CAMERA_CENTER.y - y;
    const { lat, lon } = offsetCoordinate(
      { lat: center.latitude, lon: center.longitude },
      heading + (Math.atan2(right, up) * 180) / Math.PI,
      (Math.hypot(right, up) * altitude!) / FOCAL_LENGTH,
    );
    return { latitude: lat, longitude: lon };
  }

  override render() {
    return createElement('MapView', this.props);
  }
}

export const reactNativeMapsModule = {
  __esModule: true,
  default: FakeNativeMap,
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
};
