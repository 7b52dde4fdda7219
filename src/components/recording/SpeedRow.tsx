import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { LiveSpeedBadge } from '../map/SpeedBadge';

interface SpeedRowProps {
  children?: ReactNode;
}

/** The speed badge and one control. In landscape `MapLayout` shows the badge beside the column. */
export function SpeedRow({ children }: SpeedRowProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={styles.row}>
      {!isLandscape && <LiveSpeedBadge />}
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  control: { flexShrink: 1 },
});
