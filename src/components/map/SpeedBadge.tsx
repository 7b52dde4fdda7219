import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { fixedColors, radius } from '../../theme';
import { formatQuantity, formatSpeed } from '../../utils/format';
import { Card, Text } from '../ui';

export function SpeedBadge(): ReactElement {
  const speed = formatSpeed(useAppStore('location', (state) => state.speedKmh));

  return (
    <Card
      variant="floating"
      accessible
      aria-label={`${messages.map.speed}: ${formatQuantity(speed)}`}
      style={styles.badge}
    >
      <Text variant="display" allowFontScaling={false} style={styles.value}>
        {speed.value}
      </Text>
      <Text variant="small" color="onSurfaceVariant" allowFontScaling={false}>
        {speed.unit}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.primary,
  },
  value: { marginVertical: -4 },
});
