import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { getFloatingShadow, motionDurationMs, radius } from '../../theme';

interface SheetProps {
  children: ReactNode;
  /** For content that scrolls. Without it, the sheet takes the height of its content. */
  snapPoints?: string[];
  /** Called by a swipe down and by Android's back button. The caller unmounts the sheet. */
  onClose: () => void;
}

const ANIMATION = { duration: motionDurationMs.medium };

export const SHEET_HANDLE_HEIGHT = 24;

export function Sheet({ children, snapPoints, onClose }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={snapPoints === undefined}
      enableContentPanningGesture={snapPoints === undefined}
      enablePanDownToClose
      onClose={onClose}
      topInset={insets.top}
      animationConfigs={ANIMATION}
      // By default the sheet is one element for VoiceOver, which hides the controls inside it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundStyle={{
        backgroundColor: palette.surface,
        borderColor: palette.outline,
        borderWidth: 1,
        borderRadius: radius.sheet,
        marginHorizontal: -1,
        boxShadow: getFloatingShadow(palette.shadow),
      }}
      handleStyle={{ height: SHEET_HANDLE_HEIGHT }}
      handleIndicatorStyle={{ width: 36, backgroundColor: palette.outlineStrong }}
    >
      {children}
    </BottomSheet>
  );
}
