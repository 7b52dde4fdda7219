import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

export function RoadEndNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="walk" size={20} color="warning" />
      <Text weight="semibold" color="warning" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
