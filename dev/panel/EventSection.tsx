import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Section } from './controls';
import { useStandIns } from './StandInsContext';
import { Icon, type IconName, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';
import type { DeviceEvent } from '../simulator/deviceEvents';

const EVENT_ICONS: Record<DeviceEvent['type'], IconName> = {
  speech: 'volume-high',
  haptics: 'pulse',
  keepAwake: 'sunny-outline',
  settings: 'settings-outline',
};

export function EventSection(): ReactElement {
  const events = useStore(useStandIns().eventStore, (state) => state.events);

  return (
    <Section title="Voice and device" style={styles.section}>
      <ScrollView nestedScrollEnabled style={styles.list} contentContainerStyle={styles.rows}>
        {events.map(({ id, type, text }) => {
          const isSpeech = type === 'speech';
          return (
            <View key={id} style={styles.row}>
              <Icon
                name={EVENT_ICONS[type]}
                size={18}
                color={isSpeech ? 'primaryLabel' : 'onSurfaceVariant'}
              />
              <Text
                testID={`${type}-event`}
                variant="caption"
                color={isSpeech ? 'onSurface' : 'onSurfaceVariant'}
                style={styles.text}
              >
                {text}
              </Text>
            </View>
          );
        })}
        {events.length === 0 && (
          <Text variant="caption" color="onSurfaceVariant">
            Spoken instructions and vibrations appear here.
          </Text>
        )}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  list: { height: 176 },
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
