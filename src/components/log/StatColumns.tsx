import { Children, type PropsWithChildren, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useWindowWidth } from '../../contexts/CompactLayoutContext';
import { spacing } from '../../theme';

/** Spreads its children over one line, or over two even columns when they do not fit on one. */
export function StatColumns({ children }: PropsWithChildren): ReactElement {
  const windowWidth = useWindowWidth();
  const [wrappedWindowWidth, setWrappedWindowWidth] = useState<number | null>(null);
  const hasWrapped = wrappedWindowWidth === windowWidth;

  function handleCellLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y > 0) setWrappedWindowWidth(windowWidth);
  }

  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View onLayout={handleCellLayout} style={hasWrapped && styles.halfWidth}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
