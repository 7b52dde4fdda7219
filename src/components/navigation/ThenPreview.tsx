import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Maneuver, ManeuverIcon } from './ManeuverIcon';
import { messages } from '../../i18n';
import { Text } from '../ui';

interface ThenPreviewProps extends Maneuver {
  /** Read by screen readers. */
  instruction: string;
}

/** The maneuver that closely follows the next one. */
export function ThenPreview({ instruction, ...maneuver }: ThenPreviewProps): ReactElement {
  const { then } = messages.navigation;

  return (
    <View accessible aria-label={`${then}: ${instruction}`} style={styles.preview}>
      <Text variant="subtitle" color="onFill" maxFontSizeMultiplier={1.15}>
        {then}
      </Text>
      <ManeuverIcon {...maneuver} size={28} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
