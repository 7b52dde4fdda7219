import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhoneScreen } from './phoneScreen';
import { SystemBars } from './SystemBars';
import { palettes } from '../../src/theme';

export const BEZEL_WIDTH = 8;

// react-native-safe-area-context reads its insets from the padding of a hidden element.
// react-native-web appends each Modal to the body, so it is positioned over the screen from there.
function buildFrameCss({ topInset, sideInset, bottomInset, cornerRadius }: PhoneScreen): string {
  return `
  body > div[style*='safe-area-inset-top'] {
    padding: ${topInset}px ${sideInset}px ${bottomInset}px !important;
  }
  [data-testid='phone-frame'] {
    anchor-name: --screen;
  }
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    position-anchor: --screen;
    inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
    contain: paint;
    border-radius: ${cornerRadius}px;
  }
`;
}

interface PhoneFrameProps {
  screen: PhoneScreen;
  /** When false, `children` fill the window. A change does not remount them. */
  isFramed: boolean;
  children: ReactNode;
}

/** Draws the bezel and system bars around the app, and sets its safe-area insets. */
export function PhoneFrame({ screen, isFramed, children }: PhoneFrameProps): ReactElement {
  const bezelShape = {
    width: screen.width + 2 * BEZEL_WIDTH,
    maxHeight: screen.height + 2 * BEZEL_WIDTH,
    borderRadius: screen.cornerRadius + BEZEL_WIDTH,
  };

  return (
    <View style={isFramed ? [styles.bezel, bezelShape] : styles.fill}>
      {isFramed && <style>{buildFrameCss(screen)}</style>}
      <View
        testID="phone-frame"
        style={[styles.fill, isFramed && { borderRadius: screen.cornerRadius }]}
      >
        {children}
        {isFramed && <SystemBars {...screen} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  bezel: {
    height: '100%',
    padding: BEZEL_WIDTH,
    backgroundColor: 'black',
    boxShadow: `0 0 0 2px ${palettes.dark.outlineStrong}, 0 16px 48px ${palettes.dark.shadow}`,
  },
});
