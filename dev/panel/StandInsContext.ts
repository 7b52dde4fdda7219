import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { StandIns } from './standIns';
import type { WorldState } from '../simulator/world';

export const StandInsContext = createContext<StandIns | null>(null);

export function useStandIns(): StandIns {
  const standIns = useContext(StandInsContext);
  if (standIns === null) throw new Error('useStandIns must be called inside a StandInsContext');
  return standIns;
}

export function useWorldState(): WorldState {
  return useStore(useStandIns().world);
}
