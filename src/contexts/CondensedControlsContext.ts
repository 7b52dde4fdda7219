import { createContext, useContext } from 'react';

export const CondensedControlsContext = createContext(false);

/**
 * True while the recording panel is expanded on a short screen. The other cards over the map then
 * omit their secondary lines, so that all of them fit without overlapping.
 */
export function useAreControlsCondensed(): boolean {
  return useContext(CondensedControlsContext);
}
