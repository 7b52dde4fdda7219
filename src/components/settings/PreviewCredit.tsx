import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { MapboxLogo } from '../map/MapboxLogo';
import { Text } from '../ui';

/** The credit for the tiles of all six previews, satellite imagery included. */
export function PreviewCredit(): ReactElement {
  const { mapbox, openStreetMap, imagery } = messages.map.attribution;

  return (
    <View style={styles.credit}>
      <MapboxLogo />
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
  text: { flex: 1 },
});
