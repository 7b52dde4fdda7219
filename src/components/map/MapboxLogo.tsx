import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { messages } from '../../i18n';

export function MapboxLogo(): ReactElement {
  return (
    <Image
      source={require('../../../assets/images/mapbox-logo.png')}
      alt={messages.map.attribution.logo}
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: 61, height: 16 },
});
