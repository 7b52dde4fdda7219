import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';

import { fromLatLng } from './conversions';
import { buildCoordinate, ORIGIN } from '../../../test/builders/fixes';
import { describeOnPlatform } from '../../../test/platform';
import { buildTransition, renderPhoneMap } from '../../../test/screens/renderPhoneMap';
import { getDistanceM } from '../../domain/geo';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/tileUrl';
import { appLifecycle } from '../appLifecycle';
import { consoleLogger } from '../consoleLogger';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/fakeReactNativeMaps').reactNativeMapsModule,
);

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('transitions', () => {
  it('makes no camera call before the map is ready', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap({}, false);

    updateProps(buildTransition({ zoom: 12 }));
    jest.advanceTimersByTime(1000);

    expect(nativeMap.cameraCalls).toEqual([]);
  });

  it('jumps to the latest camera once the map is ready', async () => {
    const { nativeMap, emitEvent, updateProps } = await renderPhoneMap({}, false);
    updateProps(buildTransition({ zoom: 12 }));

    await emitEvent('mapReady');

    expect(nativeMap.camera.zoom).toBe(12);
  });

  it('jumps when durationMs is 0', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap();

    updateProps(buildTransition({ zoom: 12, bearingDeg: 90 }, 0));

    expect(nativeMap.camera).toMatchObject({ zoom: 12, heading: 90, pitch: 0 });
  });

  it('moves at a constant speed across consecutive fixes', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap();
    const start = fromLatLng(nativeMap.camera.center);
    const distancesM = [];

    for (const northM of [8, 16]) {
      updateProps(buildTransition({ center: buildCoordinate(northM) }));
      for (let sampleIndex = 0; sampleIndex < 4; sampleIndex++) {
        jest.advanceTimersByTime(250);
        distancesM.push(Math.round(getDistanceM(start, fromLatLng(nativeMap.camera.center))));
      }
    }

    expect(distancesM).toEqual([2, 4, 6, 8, 10, 12, 14, 16]);
  });

  it('continues an interrupted transition from the displayed camera', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap();
    updateProps(buildTransition({ zoom: 14 }));
    jest.advanceTimersByTime(500);

    updateProps(buildTransition({ zoom: 18 }));

    expect(nativeMap.camera.zoom).toBeCloseTo(15, 1);
  });

  it('interpolates the bearing from 0° to 340° through 350°', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap();

    updateProps(buildTransition({ bearingDeg: 340 }));
    jest.advanceTimersByTime(500);

    expect(nativeMap.camera.heading).toBeCloseTo(350, 0);
  });

  it('interpolates the longitude from 179° to -177° through -179°', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap(
      buildTransition({ center: { lat: 0, lon: 179 } }),
    );

    updateProps(buildTransition({ center: { lat: 0, lon: -177 } }));
    jest.advanceTimersByTime(500);

    expect(nativeMap.camera.center.longitude).toBeCloseTo(-179, 1);
  });

  it('requests no frame after a transition ends', async () => {
    const { updateProps } = await renderPhoneMap();

    updateProps(buildTransition({ zoom: 14 }));
    jest.advanceTimersByTime(1100);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('jumps while the app is in the background', async () => {
    const { nativeMap, updateProps } = await renderPhoneMap();
    jest.spyOn(appLifecycle, 'isInForeground').mockReturnValue(false);

    updateProps(buildTransition({ zoom: 14 }));

    expect(nativeMap.camera.zoom).toBe(14);
  });
});

describeOnPlatform('ios', () => {
  it.each([0, 135])(
    'draws the center at the middle of the view at bearing %d',
    async (bearingDeg) => {
      const { nativeMap } = await renderPhoneMap(buildTransition({ bearingDeg }));

      const middle = await nativeMap.coordinateForPoint({ x: 200, y: 400 });

      expect(getDistanceM(fromLatLng(middle), ORIGIN)).toBeLessThan(0.5);
    },
  );

  it('sets the altitude that gives the scale of the zoom', async () => {
    const { nativeMap } = await renderPhoneMap(buildTransition({ center: { lat: 60, lon: 0 } }));

    const left = await nativeMap.coordinateForPoint({ x: 0, y: 400 });
    const right = await nativeMap.coordinateForPoint({ x: 256, y: 400 });

    // A tile at zoom 16 is 611 m wide at the equator, and half of that at latitude 60.
    expect(getDistanceM(fromLatLng(left), fromLatLng(right))).toBeCloseTo(305.4, 0);
  });

  it('keeps a finite camera when the projection cannot be measured', async () => {
    const logError = jest.spyOn(consoleLogger, 'logError').mockImplementation(() => {});
    const { nativeMap, emitEvent } = await renderPhoneMap({}, false);
    nativeMap.coordinateForPoint = async () => ({ latitude: 0, longitude: 0 });

    await emitEvent('mapReady');

    expect(nativeMap.camera).toEqual(nativeMap.props.initialCamera);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it.each([
    [MAX_ZOOM, 'minCenterCoordinateDistance'],
    [MIN_ZOOM, 'maxCenterCoordinateDistance'],
  ])('limits the zoom to %d through %s', async (zoom, limitName) => {
    const { nativeMap, updateProps } = await renderPhoneMap();

    updateProps(buildTransition({ center: { lat: 47, lon: 9 }, zoom }, 0));

    expect(nativeMap.props.cameraZoomRange[limitName]).toBeCloseTo(nativeMap.camera.altitude);
  });
});

describeOnPlatform('android', () => {
  it('sets minZoomLevel and maxZoomLevel', async () => {
    const { nativeMap } = await renderPhoneMap();

    expect(nativeMap.props).toMatchObject({ minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM });
  });

  it('restores the camera of a recreated map', async () => {
    const { nativeMap, emitEvent } = await renderPhoneMap();
    nativeMap.camera = { ...nativeMap.camera, zoom: 5 };

    await emitEvent('mapReady');

    expect(nativeMap.camera.zoom).toBe(16);
  });
});
