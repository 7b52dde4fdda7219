import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 720;
const MIN_COMPACT_HEIGHT = 600;
/** A narrower window, as in split screen, does not fit two columns. */
const MIN_LANDSCAPE_WIDTH = 540;

/** The default applies to the car display, which is outside the provider. */
const WindowSizeContext = createContext({ width: MIN_REGULAR_WIDTH, height: MIN_REGULAR_HEIGHT });

/** Fills its parent and measures it. */
export function CompactLayoutProvider({ children }: PropsWithChildren): ReactElement {
  const [size, handleLayout] = useLayoutSize(useWindowDimensions());

  return (
    <View testID="window" style={styles.root} onLayout={handleLayout}>
      <WindowSizeContext value={size}>{children}</WindowSizeContext>
    </View>
  );
}

/** True on a short or narrow screen, where the controls over the map use smaller sizes. */
export function useIsCompactLayout(): boolean {
  const { width, height } = useContext(WindowSizeContext);
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}

/**
 * True in landscape and on the shortest phones, where two large cards would cover the whole map.
 */
export function useIsShortLayout(): boolean {
  return useContext(WindowSizeContext).height < MIN_COMPACT_HEIGHT;
}

export function useIsLandscape(): boolean {
  const { width, height } = useContext(WindowSizeContext);
  return width > height && width >= MIN_LANDSCAPE_WIDTH;
}

export function useWindowWidth(): number {
  return useContext(WindowSizeContext).width;
}

export function useWindowHeight(): number {
  return useContext(WindowSizeContext).height;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
