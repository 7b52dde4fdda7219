import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStandIns } from './StandInsContext';
import { CarDisplay } from '../car/CarDisplay';

export function ConnectedCarDisplay({ width }: { width: number }): ReactElement | null {
  const { carSurface } = useStandIns();
  const isConnected = useStore(carSurface.store, (car) => car.isConnected);
  return isConnected ? <CarDisplay carSurface={carSurface} width={width} /> : null;
}
