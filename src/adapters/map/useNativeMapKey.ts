import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Android detaches the map of a hidden screen. If the map has not reported ready since it was
 * attached, it loses its tile overlay permanently. The returned key changes when such a map is
 * shown again; the returned handler receives the map's ready event.
 */
export function useNativeMapKey(isHidden: boolean): [number, () => void] {
  const [state, setState] = useState({ key: 0, isHidden, isReady: false });

  if (isHidden && !state.isHidden) setState({ ...state, isHidden });
  if (!isHidden && state.isHidden) {
    const needsNewMap = Platform.OS === 'android' && !state.isReady;
    setState({ key: needsNewMap ? state.key + 1 : state.key, isHidden, isReady: false });
  }

  function handleMapReady(): void {
    setState((current) => (current.isHidden ? current : { ...current, isReady: true }));
  }

  return [state.key, handleMapReady];
}
