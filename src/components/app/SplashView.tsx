import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';

/** Matches the native splash screen, which cannot be shown again when startup is retried. */
export function SplashView(): ReactElement {
  const palette = usePalette();

  return (
    <View style={[styles.splash, { backgroundColor: palette.background }]}>
      <Image
        source={require('../../../assets/images/splash-icon.png')}
        alt={messages.common.appName}
        style={styles.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: 200, height: 200 },
});
