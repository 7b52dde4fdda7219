import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parsePhoneScreen } from './phoneScreen';
import { SystemBars } from './SystemBars';
import { palettes } from '../../src/theme';

const SCREEN = parsePhoneScreen(new URLSearchParams(location.search).get('size') ?? undefined);
const BEZEL_WIDTH = 8;
export const PHONE_FRAME_WIDTH = SCREEN.width + 2 * BEZEL_WIDTH;
export const PHONE_FRAME_HEIGHT = SCREEN.height + 2 * BEZEL_WIDTH;

// react-native-safe-area-context reads its insets from the padding of a hidden element.
// react-native-web appends each Modal to the body, so it is positioned over the screen from there.
const FRAME_CSS = `
  body > div[style*='safe-area-inset-top'] {
    padding: ${SCREEN.topInset}px 0 ${SCREEN.bottomInset}px !important;
  }
  [data-testid='phone-frame'] {
    anchor-name: --screen;
  }
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    position-anchor: --screen;
    inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
    contain: paint;
    border-radius: ${SCREEN.cornerRadius}px;
  }
`;

interface PhoneFrameProps {
  /** When false, `children` fill the window. A change does not remount them. */
  isFramed: boolean;
  children: ReactNode;
}

/** What a phone puts around the app: bezel, safe areas and system bars. */
export function PhoneFrame({ isFramed, children }: PhoneFrameProps): ReactElement {
  return (
    <View style={isFramed ? styles.bezel : styles.fill}>
      {isFramed && <style>{FRAME_CSS}</style>}
      <View testID="phone-frame" style={[styles.fill, isFramed && styles.framedScreen]}>
        {children}
        {isFramed && <SystemBars {...SCREEN} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  bezel: {
    width: PHONE_FRAME_WIDTH,
    height: '100%',
    maxHeight: PHONE_FRAME_HEIGHT,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN.cornerRadius + BEZEL_WIDTH,
    backgroundColor: 'black',
    boxShadow: `0 0 0 2px ${palettes.dark.outlineStrong}, 0 16px 48px ${palettes.dark.shadow}`,
  },
  framedScreen: { borderRadius: SCREEN.cornerRadius },
});
