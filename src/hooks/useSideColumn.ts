import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape, useWindowWidth } from '../contexts/CompactLayoutContext';
import { spacing } from '../theme';
import { clamp } from '../utils/math';

const MIN_COLUMN_WIDTH = 296;
const MAX_COLUMN_WIDTH = 360;

interface SideColumn {
  marginLeft: number;
  width: number;
}

/** The column that holds controls and sheets beside the map in landscape. Null in portrait. */
export function useSideColumn(): SideColumn | null {
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowWidth() - insets.left - insets.right;
  if (!useIsLandscape()) return null;

  return {
    marginLeft: Math.max(insets.left, spacing.sm),
    width: clamp(safeWidth / 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
  };
}
