import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';

const MIN_REGULAR_HEIGHT = 720;

const CompactLayoutContext = createContext(false);

/** Fills its parent and measures it. */
export function CompactLayoutProvider({ children }: PropsWithChildren): ReactElement {
  const [{ height }, handleLayout] = useLayoutSize(useWindowDimensions());

  return (
    <View style={styles.root} onLayout={handleLayout}>
      <CompactLayoutContext value={height < MIN_REGULAR_HEIGHT}>{children}</CompactLayoutContext>
    </View>
  );
}

/** True on a short screen, where the controls over the map shrink to leave room for it. */
export function useIsCompactLayout(): boolean {
  return useContext(CompactLayoutContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
