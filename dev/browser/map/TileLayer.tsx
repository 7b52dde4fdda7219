import { addProtocol, type Map as MapLibreMap, type RasterTileSource } from 'maplibre-gl';
import { useEffect } from 'react';

import { LAYER_SLOTS } from './createMap';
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

/** Raster tiles. While the simulated network is offline, loaded tiles stay and no others load. */
export function TileLayer({ map, urlTemplate }: TileLayerProps): null {
  const { world } = useStandIns();

  useEffect(() => {
    const tiles = [`${PROTOCOL}://${urlTemplate}`];
    registerTileProtocol(world);
    map.addSource(LAYER_ID, { type: 'raster', tiles, tileSize: TILE_SIZE, maxzoom: MAX_ZOOM });
    map.addLayer(
      { id: LAYER_ID, type: 'raster', source: LAYER_ID, paint: { 'raster-fade-duration': 0 } },
      LAYER_SLOTS.tiles,
    );
    const unsubscribe = world.subscribe((state, previousState) => {
      // Setting the URLs again requests the tiles that failed.
      if (previousState.networkCondition === 'offline' && state.networkCondition !== 'offline') {
        map.getSource<RasterTileSource>(LAYER_ID)?.setTiles(tiles);
      }
    });
    return () => {
      unsubscribe();
      map.removeLayer(LAYER_ID).removeSource(LAYER_ID);
    };
  }, [map, world, urlTemplate]);

  return null;
}
