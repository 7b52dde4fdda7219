import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeedLimitSign } from './SpeedLimitSign';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useSpeedReading } from '../../hooks/useSpeedReading';
import { messages } from '../../i18n';
import { radius } from '../../theme';
import type { SpeedReading } from '../../types/quantity';
import { formatQuantity } from '../../utils/format';
import { Card, Text } from '../ui';

/** How far the limit sign extends beyond the badge. */
const SIGN_OVERHANG = { top: 14, right: 34 };

export function LiveSpeedBadge(): ReactElement {
  return <SpeedBadge {...useSpeedReading()} />;
}

/** The speed, with the road's limit at its top right. */
export function SpeedBadge({ speed, limit, isOverLimit }: SpeedReading): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  const size = isCompact ? 64 : 80;

  return (
    <View style={styles.group}>
      <Card
        variant="floating"
        accessible
        aria-label={`${messages.map.speed}: ${formatQuantity(speed)}`}
        style={[
          styles.badge,
          { width: size, height: size, borderColor: isOverLimit ? palette.error : palette.primary },
        ]}
      >
        <View style={styles.value}>
          <Text
            variant={isCompact ? 'headline' : 'display'}
            color={isOverLimit ? 'error' : 'onSurface'}
            allowFontScaling={false}
          >
            {speed.value}
          </Text>
        </View>
        <Text variant="small" color="onSurfaceVariant" allowFontScaling={false}>
          {speed.unit}
        </Text>
      </Card>
      {limit && <SpeedLimitSign limit={limit} isExceeded={isOverLimit} style={styles.sign} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sign's width is always reserved, so the badge does not move when `limit` becomes null.
  group: { alignSelf: 'flex-start', paddingRight: SIGN_OVERHANG.right, pointerEvents: 'box-none' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  value: { marginVertical: -4 },
  sign: { position: 'absolute', top: -SIGN_OVERHANG.top, right: 0 },
});
