import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneMapView } from '../../src/adapters/map/PhoneMapView';
import { mapThemes } from '../../src/theme';
import type { MapCamera, MapViewProps } from '../../src/types/map';
import { ORIGIN } from '../builders/fixes';
import { FakeNativeMap, MAP_LAYOUT } from '../fakes/fakeReactNativeMaps';

const INITIAL_CAMERA = { center: ORIGIN, zoom: 16, bearingDeg: 0 };

export function buildTransition(changes: Partial<MapCamera>, durationMs = 1000) {
  return { cameraTransition: { camera: { ...INITIAL_CAMERA, ...changes }, durationMs } };
}

/** Renders the laid-out map. The test file must replace react-native-maps with its fake. */
export async function renderPhoneMap(overrides: Partial<MapViewProps> = {}, isReady = true) {
  const props: MapViewProps = {
    tileUrlTemplate: 'https://tiles.test/midnight/{z}/{x}/{y}',
    backgroundColor: mapThemes.midnight.backgroundColor,
    colorScheme: mapThemes.midnight.colorScheme,
    cameraTransition: { camera: INITIAL_CAMERA, durationMs: 0 },
    route: null,
    alternativeRoutes: [],
    turnArrow: null,
    markers: [],
    isHidden: false,
    onPress: jest.fn(),
    onZoomChange: jest.fn(),
    onLongPress: jest.fn(),
    onGesture: jest.fn(),
    onGestureEnd: jest.fn(),
    ...overrides,
  };
  render(<PhoneMapView {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: MAP_LAYOUT } });
  const nativeMap: FakeNativeMap = screen.UNSAFE_getByType(FakeNativeMap).instance;

  /** Touch events bubble from the map to its container. */
  async function emitEvent(name: string, ...eventArguments: unknown[]) {
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(FakeNativeMap), name, ...eventArguments),
    );
  }

  function updateProps(changes: Partial<MapViewProps>) {
    screen.rerender(<PhoneMapView {...Object.assign(props, changes)} />);
  }

  if (isReady) await emitEvent('mapReady');
  return { props, nativeMap, emitEvent, updateProps };
}
