import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { StandIns } from './standIns';
import type { Database } from '../../src/services/database/database';
import type { WorldState } from '../simulator/world';

/** The panel writes its sample drives to `database`, which `useApp` does not offer. */
type PanelContext = StandIns & { database: Database };

export const StandInsContext = createContext<PanelContext | null>(null);

export function useStandIns(): PanelContext {
  const standIns = useContext(StandInsContext);
  if (standIns === null) throw new Error('useStandIns must be called inside a StandInsContext');
  return standIns;
}

export function useWorldState(): WorldState {
  return useStore(useStandIns().world);
}
