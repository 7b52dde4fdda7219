import { beforeEach, expect, it, jest } from '@jest/globals';
import type { LonLat } from '@pacenote/contract';
import { act, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { ORIGIN } from '../../../test/builders/fixes';
import { describeOnPlatform } from '../../../test/platform';
import { renderPhoneMap } from '../../../test/screens/renderPhoneMap';
import { mapThemes } from '../../theme';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/fakeReactNativeMaps').reactNativeMapsModule,
);

function buildPart(...latitudes: number[]): LonLat[] {
  return latitudes.map((lat) => [9, lat]);
}

const TAIL = buildPart(2, 3, 4);
const ROUTE = {
  line: [buildPart(1, 2), TAIL],
  color: 'blue',
  casingColor: 'navy',
  width: 9,
  casingWidth: 13,
};
const ALTERNATIVE = { ...ROUTE, line: [buildPart(1, 4)], color: 'gray', casingColor: 'silver' };
const ARROW = {
  shaft: buildPart(1.5, 2, 2.5),
  head: buildPart(2.7, 2.5, 2.4),
  color: 'white',
  casingColor: 'black',
  width: 7,
  casingWidth: 11,
};
const MARKER = { id: 'arrow', coordinate: ORIGIN, rotationDeg: 45, content: <Text>Arrow</Text> };
const DAYLIGHT = {
  tileUrlTemplate: 'https://tiles.test/daylight/{z}/{x}/{y}',
  backgroundColor: mapThemes.daylight.backgroundColor,
};

function getElements(type: string) {
  return screen.root.findAllByType(type);
}

function getProps(type: string) {
  return getElements(type).map((element) => element.props);
}

/** The route's shapes in insertion order, without Android's background polygon. */
function getShapeProps() {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && 'strokeColor' in props)
    .map((element) => element.props);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('draws 512 px tiles from the URL template', async () => {
  const { props } = await renderPhoneMap();

  expect(getProps('UrlTile')).toMatchObject([
    { urlTemplate: props.tileUrlTemplate, tileSize: 512 },
  ]);
});

it('changes the theme without remounting the map or its tiles', async () => {
  const { updateProps } = await renderPhoneMap();
  const [tiles] = getElements('UrlTile');

  updateProps(DAYLIGHT);

  expect(tiles.props.urlTemplate).toBe(DAYLIGHT.tileUrlTemplate);
});

it('covers the map with the theme background only until it is ready', async () => {
  const { props, emitEvent } = await renderPhoneMap({}, false);
  expect(getElements('View').at(-1)).toHaveStyle({ backgroundColor: props.backgroundColor });
  expect(screen.root.children).toHaveLength(2);

  await emitEvent('mapReady');

  expect(screen.root.children).toHaveLength(1);
});

it('draws the casings of all parts before their lines', async () => {
  await renderPhoneMap({ route: ROUTE });

  const casing = { strokeColor: 'navy', strokeWidth: 13, lineCap: 'butt' };
  const line = { strokeColor: 'blue', strokeWidth: 9 };
  expect(getProps('Polyline')).toMatchObject([casing, casing, line, line]);
});

it('stacks tiles, casing and line by zIndex', async () => {
  await renderPhoneMap({ route: ROUTE });

  const [casing, , line] = getProps('Polyline');
  expect(casing.zIndex).toBeGreaterThan(getProps('UrlTile')[0].zIndex);
  expect(line.zIndex).toBeGreaterThan(casing.zIndex);
});

it('converts longitude-first positions', async () => {
  await renderPhoneMap({ route: ROUTE });

  expect(getProps('Polyline')[0].coordinates).toEqual([
    { latitude: 1, longitude: 9 },
    { latitude: 2, longitude: 9 },
  ]);
});

it('renders only the changed part again', async () => {
  const { updateProps } = await renderPhoneMap({ route: ROUTE });
  const previousProps = getProps('Polyline');

  updateProps({ route: { ...ROUTE, line: [buildPart(1.5, 2), TAIL] } });

  const changes = getProps('Polyline').map((props, index) => props !== previousProps[index]);
  expect(changes).toEqual([true, false, true, false]);
});

it('keeps the polylines of an empty part mounted', async () => {
  const { updateProps } = await renderPhoneMap({ route: ROUTE });
  const [casing] = getElements('Polyline');

  updateProps({ route: { ...ROUTE, line: [[], TAIL] } });

  expect(casing.props.coordinates).toEqual([]);
});

it('adds the lines again when only the casing color changes', async () => {
  const { updateProps } = await renderPhoneMap({ route: ROUTE });
  const previousLine = getElements('Polyline').at(-1);

  updateProps({ route: { ...ROUTE, casingColor: 'white' } });

  expect(getElements('Polyline').includes(previousLine)).toBe(false);
});

it('inserts the alternatives before the route, and the arrow after it', async () => {
  await renderPhoneMap({ route: ROUTE, alternativeRoutes: [ALTERNATIVE], turnArrow: ARROW });

  expect(getShapeProps().map((props) => props.strokeColor)).toEqual([
    ...['silver', 'gray'],
    ...['navy', 'navy', 'blue', 'blue'],
    ...['black', 'black', 'white'],
  ]);
});

it('gives each shape a zIndex in the order of insertion', async () => {
  const route = { ...ROUTE, line: [TAIL] };
  await renderPhoneMap({ route, alternativeRoutes: [ALTERNATIVE], turnArrow: ARROW });

  const zIndexes = getShapeProps().map((props) => props.zIndex);
  expect(zIndexes).toEqual([...new Set(zIndexes)].sort((first, second) => first - second));
});

it('adds the route again when an alternative is added', async () => {
  const { updateProps } = await renderPhoneMap({ route: ROUTE });
  const previousLine = getElements('Polyline').at(-1);

  updateProps({ alternativeRoutes: [ALTERNATIVE] });

  expect(getElements('Polyline').includes(previousLine)).toBe(false);
});

it('draws the arrow’s head as a filled and outlined polygon', async () => {
  await renderPhoneMap({ route: ROUTE, turnArrow: ARROW });

  expect(getProps('Polygon').at(-1)).toMatchObject({
    coordinates: [{ latitude: 2.7 }, { latitude: 2.5 }, { latitude: 2.4 }],
    fillColor: 'white',
    strokeColor: 'black',
    strokeWidth: 2,
  });
});

it('adds the arrow again when the line is trimmed, on iOS only', async () => {
  const { updateProps } = await renderPhoneMap({ route: ROUTE, turnArrow: ARROW });
  const previousHead = getElements('Polygon').at(-1);

  updateProps({ route: { ...ROUTE, line: [buildPart(1.5, 2), TAIL] } });

  expect(getElements('Polygon').includes(previousHead)).toBe(Platform.OS === 'android');
});

it('centers a marker’s content on its coordinate', async () => {
  await renderPhoneMap({ markers: [MARKER] });

  expect(getElements('Marker')[0]).toHaveTextContent('Arrow');
  expect(getProps('Marker')).toMatchObject([
    { coordinate: { latitude: ORIGIN.lat, longitude: ORIGIN.lon }, anchor: { x: 0.5, y: 0.5 } },
  ]);
});

it('keeps the last marker above one inserted before it', async () => {
  const { updateProps } = await renderPhoneMap({ markers: [MARKER] });
  const [{ zIndex: initialZIndex }] = getProps('Marker');

  updateProps({ markers: [{ ...MARKER, id: 'destination' }, MARKER] });

  expect(getProps('Marker')[0].zIndex).toBeLessThan(initialZIndex);
});

describeOnPlatform('ios', () => {
  it('replaces the base map with the tiles', async () => {
    await renderPhoneMap();

    expect(getProps('UrlTile')).toMatchObject([{ shouldReplaceMapContent: true }]);
  });

  it.each(['dark', 'light'] as const)('matches the empty grid to %s tiles', async (colorScheme) => {
    const { nativeMap } = await renderPhoneMap({ colorScheme });

    expect(nativeMap.props.userInterfaceStyle).toBe(colorScheme);
  });

  it('draws no background polygon', async () => {
    await renderPhoneMap();

    expect(getElements('Polygon')).toHaveLength(0);
  });

  it('rotates the content of a marker', async () => {
    await renderPhoneMap({ markers: [MARKER] });

    expect(getElements('View').at(-1)).toHaveStyle({ transform: [{ rotate: '45deg' }] });
  });
});

describeOnPlatform('android', () => {
  it('hides the base map', async () => {
    const { nativeMap } = await renderPhoneMap();

    expect(nativeMap.props.mapType).toBe('none');
  });

  it('fills the map with the theme background', async () => {
    await renderPhoneMap(DAYLIGHT);

    expect(getProps('Polygon')).toMatchObject([{ fillColor: DAYLIGHT.backgroundColor }]);
  });

  it('mounts new polylines on a recreated map', async () => {
    const { emitEvent } = await renderPhoneMap({ route: ROUTE });
    const [previousCasing] = getElements('Polyline');

    await emitEvent('mapReady');

    expect(getElements('Polyline').includes(previousCasing)).toBe(false);
  });

  it('rotates a marker and not its content', async () => {
    await renderPhoneMap({ markers: [MARKER] });

    expect(getProps('Marker')).toMatchObject([{ rotation: 45 }]);
    expect(getProps('View').at(-1).style).toBeFalsy();
  });

  it('stops redrawing a marker’s bitmap once its content is drawn', async () => {
    await renderPhoneMap({ markers: [MARKER] });
    expect(getProps('Marker')).toMatchObject([{ tracksViewChanges: true }]);

    act(() => jest.advanceTimersByTime(1000));

    expect(getProps('Marker')).toMatchObject([{ tracksViewChanges: false }]);
  });
});
