import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowWidth } from '../contexts/CompactLayoutContext';
import { MAX_CONTENT_WIDTH } from '../theme';

/** The space on each side of a screen's content: the safe area, or more to center the content. */
export function useSideMargin(): number {
  const insets = useSafeAreaInsets();
  return Math.max(insets.left, insets.right, (useWindowWidth() - MAX_CONTENT_WIDTH) / 2);
}
