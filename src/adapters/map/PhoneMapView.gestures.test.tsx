import { beforeEach, expect, it, jest } from '@jest/globals';

import { buildTransition, renderPhoneMap } from '../../../test/screens/renderPhoneMap';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/fakeReactNativeMaps').reactNativeMapsModule,
);

const REGION = { latitude: 47.2, longitude: 9.6, latitudeDelta: 0.01, longitudeDelta: 0.01 };

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['a pan', 'panDrag', []],
  ['a double tap', 'doublePress', []],
  ['a pinch', 'touchMove', [{ nativeEvent: { touches: [{}, {}] } }]],
  ['a region change with isGesture', 'regionChangeStart', [REGION, { isGesture: true }]],
])('reports %s', async (_description, eventName, eventArguments) => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent(eventName, ...eventArguments);

  expect(props.onGesture).toHaveBeenCalledTimes(1);
});

it('does not report a one-finger touch', async () => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent('touchStart', { nativeEvent: { touches: [{}] } });

  expect(props.onGesture).not.toHaveBeenCalled();
});

it('does not report its own camera move', async () => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent('regionChangeStart', REGION, { isGesture: false });
  await emitEvent('regionChangeComplete', REGION, { isGesture: false });

  expect(props.onGesture).not.toHaveBeenCalled();
  expect(props.onGestureEnd).not.toHaveBeenCalled();
});

it('reports the center on regionChangeComplete after a pan', async () => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent('panDrag');
  await emitEvent('regionChangeComplete', REGION, { isGesture: false });

  expect(props.onGestureEnd).toHaveBeenCalledWith({ lat: 47.2, lon: 9.6 });
});

it('reports a long press with its longitude wrapped', async () => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent('longPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 181 } } });

  expect(props.onLongPress).toHaveBeenCalledWith({ lat: 1, lon: -179 });
});

it('stops a transition when the user pans', async () => {
  const { nativeMap, emitEvent, updateProps } = await renderPhoneMap();
  updateProps(buildTransition({ zoom: 14 }));

  await emitEvent('panDrag');
  jest.advanceTimersByTime(1000);

  expect(nativeMap.camera.zoom).toBe(16);
});

it('keeps the user’s pan when the native map is ready again', async () => {
  const { nativeMap, emitEvent } = await renderPhoneMap();
  await emitEvent('panDrag');
  const expectedCallCount = nativeMap.cameraCalls.length;

  await emitEvent('mapReady');

  expect(nativeMap.cameraCalls).toHaveLength(expectedCallCount);
});

it('calls animateCamera for the first transition after a pan', async () => {
  const { nativeMap, emitEvent, updateProps } = await renderPhoneMap();
  await emitEvent('panDrag');

  updateProps(buildTransition({ zoom: 14 }));

  expect(nativeMap.cameraCalls.at(-1)).toMatchObject({
    method: 'animateCamera',
    camera: { zoom: 14 },
  });
});

it('reports the coordinate of a press', async () => {
  const { props, emitEvent } = await renderPhoneMap();

  await emitEvent('press', { nativeEvent: { coordinate: { latitude: 47.2, longitude: 9.5 } } });

  expect(props.onPress).toHaveBeenCalledWith({ lat: 47.2, lon: 9.5 });
});

it('reports the zoom of the native camera after a pinch', async () => {
  const { props, nativeMap, emitEvent } = await renderPhoneMap();
  const { camera } = nativeMap;

  await emitEvent('touchMove', { nativeEvent: { touches: [{}, {}] } });
  nativeMap.camera = { ...camera, zoom: 18, altitude: camera.altitude! / 4 };
  await emitEvent('regionChangeComplete', REGION, {});

  expect(props.onZoomChange).toHaveBeenCalledWith(expect.closeTo(18, 2));
});
