import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from '../ui';

/** The credit for the tiles of all six previews, satellite imagery included. */
export function PreviewCredit(): ReactElement {
  const { logo, mapbox, openStreetMap, imagery } = messages.map.attribution;

  return (
    <View style={styles.credit}>
      <Image
        source={require('../../../assets/images/mapbox-logo.png')}
        alt={logo}
        style={styles.logo}
      />
      <Text
        variant="small"
        weight="regular"
        color="onSurfaceVariant"
        align="right"
        allowFontScaling={false}
        style={styles.text}
      >
        {[mapbox, openStreetMap, imagery].join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { width: 61, height: 16 },
  text: { flex: 1 },
});
