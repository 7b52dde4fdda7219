import { addProtocol, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { TILE_SIZE } from '../../../src/domain/geo';
import { MAX_ZOOM } from '../../../src/utils/tileUrl';
import { useStandIns } from '../../panel/StandInsContext';
import type { World } from '../../simulator/world';

const LAYER_ID = 'tiles';
const PROTOCOL = 'simulated';

interface TileLayerProps {
  map: MapLibreMap;
  urlTemplate: string;
}

function registerTileProtocol(world: World): void {
  addProtocol(PROTOCOL, async ({ url }, { signal }) => {
    if (world.getState().networkCondition === 'offline') throw new Error('Network is offline');
    const response = await fetch(url.replace(`${PROTOCOL}://`, ''), { signal });
    if (!response.ok) throw new Error(`Tile request failed with status ${response.status}`);
    return { data: await response.arrayBuffer() };
  });
}

function addTiles(map: MapLibreMap, urlTemplate: string): void {
  const tiles = [`${PROTOCOL}://${urlTemplate}`];
  const paint = { 'raster-fade-duration': 0 };
  const [bottomLayerId] = map.getLayersOrder();
  map.addSource(LAYER_ID, { type: 'raster', tiles, tileSize: TILE_SIZE, maxzoom: MAX_ZOOM });
  map.addLayer({ id: LAYER_ID, type: 'raster', source: LAYER_ID, paint }, bottomLayerId);
}

function removeTiles(map: MapLibreMap): void {
  map.removeLayer(LAYER_ID).removeSource(LAYER_ID);
}

/** Raster tiles. While the simulated network is offline, loaded tiles stay and no others load. */
export function TileLayer({ map, urlTemplate }: TileLayerProps): null {
  const { world } = useStandIns();

  useEffect(() => {
    registerTileProtocol(world);
    addTiles(map, urlTemplate);
    const unsubscribe = world.subscribe((state, previousState) => {
      if (previousState.networkCondition === 'offline' && state.networkCondition !== 'offline') {
        // MapLibre throws when it draws a failed tile that is reloading, so the source is replaced.
        removeTiles(map);
        addTiles(map, urlTemplate);
      }
    });
    return () => {
      unsubscribe();
      removeTiles(map);
    };
  }, [map, world, urlTemplate]);

  return null;
}
