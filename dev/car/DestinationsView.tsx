import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton, CAR_ICON_NAMES, useDispatchAction } from './CarControls';
import { PLACE_ROW_HEIGHT, PlaceRow } from './PlaceRow';
import { SidePanel } from './SidePanel';
import { StatRow } from './StatRow';
import { Divider, IconMessage, Switch, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';
import type { CarDestinationsTemplate } from '../../src/types/car';

export function DestinationsView({
  title,
  rows,
  selectedIndex,
  stats,
  notice,
  trackingToggle,
  button,
}: CarDestinationsTemplate): ReactElement {
  const dispatchAction = useDispatchAction();
  const [initialScrollIndex] = useState(Math.max(0, selectedIndex - 1));
  const hasRoute = stats.length > 0;

  return (
    <SidePanel title={title}>
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <PlaceRow row={item} isSelected={index === selectedIndex} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: PLACE_ROW_HEIGHT,
          offset: index * PLACE_ROW_HEIGHT,
        })}
        initialScrollIndex={initialScrollIndex}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <Divider />
      {notice && <IconMessage {...notice} icon={CAR_ICON_NAMES[notice.icon]} />}
      {hasRoute && <StatRow stats={stats} style={styles.stats} />}
      <View style={styles.actions}>
        {hasRoute && (
          <View style={styles.toggle}>
            <Switch {...trackingToggle} onChange={() => dispatchAction(trackingToggle.action)} />
            <Text weight="semibold">{trackingToggle.label}</Text>
          </View>
        )}
        <ActionButton button={button} style={styles.button} />
      </View>
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.md },
  listContent: { paddingBottom: spacing.md },
  stats: { paddingHorizontal: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.lg },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  button: { flex: 1 },
});
