import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { toCameraOptions } from './createMap';
import type { CameraTransition } from '../../../src/types/map';
import { useStandIns } from '../../panel/StandInsContext';

interface CameraProps {
  map: MapLibreMap;
  transition: CameraTransition;
}

export function Camera({ map, transition }: CameraProps): null {
  const { world } = useStandIns();

  useEffect(() => {
    function runTransition(): void {
      map.easeTo({
        ...toCameraOptions(transition.camera),
        // The interval between fixes is also divided by `timeScale`.
        duration: transition.durationMs / world.getState().timeScale,
        easing: (progress) => progress,
      });
    }

    function cancelTransition(): void {
      map.off('mouseup', runTransition).off('dragstart', cancelTransition);
    }

    // easeTo resets MapLibre's gesture handlers, which would drop a pan that is about to begin.
    if (map.getCanvas().matches(':active') && matchMedia('(pointer: fine)').matches) {
      void map.once('mouseup', runTransition);
      void map.once('dragstart', cancelTransition);
    } else {
      runTransition();
    }
    return cancelTransition;
  }, [map, transition, world]);

  return null;
}
