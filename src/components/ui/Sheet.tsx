import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useSideColumn } from '../../hooks/useSideColumn';
import { motionDurationMs, radius, spacing } from '../../theme';

interface SheetProps {
  children: ReactNode;
  /** For content that scrolls. Without it, the sheet has the height of its content. */
  snapPoints?: string[];
  /** Called by a swipe down and by Android's back button. The caller unmounts the sheet. */
  onClose: () => void;
}

const ANIMATION = { duration: motionDurationMs.medium };

export const SHEET_HANDLE_HEIGHT = 24;

/** In landscape the sheet covers the side column, and the map stays visible beside it. */
export function Sheet({ children, snapPoints, onClose }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sideColumn = useSideColumn();
  useAndroidBackButton(onClose);

  return (
    <BottomSheet
      // The library keeps the sheet's offset across a rotation, which can put it off screen.
      key={sideColumn ? 'landscape' : 'portrait'}
      snapPoints={snapPoints}
      enableDynamicSizing={snapPoints === undefined}
      enableContentPanningGesture={snapPoints === undefined}
      enablePanDownToClose
      onClose={onClose}
      topInset={Math.max(insets.top, spacing.sm)}
      style={sideColumn}
      animationConfigs={ANIMATION}
      // By default the sheet is one element for VoiceOver, which hides the controls inside it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleStyle={{ height: SHEET_HANDLE_HEIGHT }}
      handleIndicatorStyle={{ width: 36, backgroundColor: palette.outlineStrong }}
    >
      {children}
    </BottomSheet>
  );
}

/** Unlike the default background, it is not an element for screen readers. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  // In landscape the corners match those of the banner that the sheet covers.
  const borderRadius = useIsLandscape() ? radius.card : radius.sheet;
  return <Card variant="floating" style={[style, styles.background, { borderRadius }]} />;
}

const styles = StyleSheet.create({
  // The negative margins put the side outlines and the bottom corners off screen.
  background: { marginHorizontal: -1, marginBottom: -radius.sheet },
});
