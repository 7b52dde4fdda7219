import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { messages } from '../../i18n';
import { fixedColors, radius } from '../../theme';
import type { Quantity } from '../../types/quantity';
import { formatQuantity } from '../../utils/format';
import { Text } from '../ui';

interface SpeedLimitSignProps {
  limit: Quantity;
  isExceeded: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A road sign, which turns solid red above the limit. */
export function SpeedLimitSign({ limit, isExceeded, style }: SpeedLimitSignProps): ReactElement {
  const { speedLimit, speedLimitExceeded } = messages.map;

  return (
    <View
      accessible
      aria-label={`${isExceeded ? speedLimitExceeded : speedLimit}: ${formatQuantity(limit)}`}
      style={[styles.sign, isExceeded && styles.exceededSign, style]}
    >
      <Text
        variant="subtitle"
        weight="bold"
        color={isExceeded ? 'onFill' : 'onWarningFill'}
        allowFontScaling={false}
      >
        {limit.value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: fixedColors.errorFill,
    backgroundColor: fixedColors.onFill,
  },
  exceededSign: {
    borderWidth: 2,
    borderColor: fixedColors.onFill,
    backgroundColor: fixedColors.errorFill,
  },
});
