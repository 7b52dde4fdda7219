import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SystemBars } from './SystemBars';
import { useAppStore } from '../../src/contexts/AppContext';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { palettes } from '../../src/theme';

const BEZEL_WIDTH = 8;
/** page.css clips dialogs to the same radius. */
const SCREEN_RADIUS = 44;
export const PHONE_FRAME_WIDTH = 390 + 2 * BEZEL_WIDTH;
export const PHONE_FRAME_HEIGHT = 844 + 2 * BEZEL_WIDTH;

interface PhoneFrameProps {
  /** When false, `children` fill the window. A change does not remount them. */
  isFramed: boolean;
  children: ReactNode;
}

/** What a phone draws around the app: bezel, system bars and splash screen. */
export function PhoneFrame({ isFramed, children }: PhoneFrameProps): ReactElement {
  const palette = usePalette();
  const isStarting = useAppStore('startup', (startup) => startup.status === 'starting');
  const background = { backgroundColor: palette.background };

  return (
    <View style={isFramed ? styles.bezel : styles.fill}>
      <View
        id={isFramed ? 'framed-screen' : undefined}
        testID="phone-frame"
        style={[styles.fill, isFramed && styles.framedScreen, background]}
      >
        {children}
        {isStarting && (
          <View testID="splash" style={[StyleSheet.absoluteFill, styles.splash, background]}>
            <Image source={require('../../assets/images/splash-icon.png')} style={styles.logo} />
          </View>
        )}
        {isFramed && <SystemBars />}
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
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: 'black',
    boxShadow: `0 0 0 2px ${palettes.dark.outlineStrong}, 0 16px 48px ${palettes.dark.shadow}`,
  },
  framedScreen: { borderRadius: SCREEN_RADIUS },
  splash: { alignItems: 'center', justifyContent: 'center' },
  logo: { width: 200, height: 200 },
});
