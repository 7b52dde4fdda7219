import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveSpeed } from '../../hooks/useLiveSpeed';
import { messages } from '../../i18n';
import { fixedColors, radius } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { Card, Text } from '../ui';

export function SpeedBadge(): ReactElement {
  const speed = useLiveSpeed();

  return (
    <Card
      variant="floating"
      accessible
      aria-label={`${messages.map.speed}: ${formatQuantity(speed)}`}
      style={styles.badge}
    >
      <View style={styles.value}>
        <Text variant="display" allowFontScaling={false}>
          {speed.value}
        </Text>
      </View>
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
