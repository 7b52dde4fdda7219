import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton, CAR_ICON_NAMES, useDispatchAction } from './CarControls';
import { PLACE_ROW_HEIGHT, PlaceRow } from './PlaceRow';
import { SidePanel } from './SidePanel';
import { RoadEndNote } from '../../src/components/destination/RoadEndNote';
import { RouteRow } from '../../src/components/destination/RouteRow';
import { Divider, IconButton, IconMessage, Switch, Text } from '../../src/components/ui';
import { messages } from '../../src/i18n';
import { spacing, touchTarget } from '../../src/theme';
import type { CarDestinationsTemplate } from '../../src/types/car';

export function DestinationsView({
  title,
  rows,
  selectedIndex,
  routeRows,
  roadEndNote,
  notice,
  saveToggle,
  editButton,
  trackingToggle,
  button,
}: CarDestinationsTemplate): ReactElement {
  const dispatchAction = useDispatchAction();
  const listRef = useRef<FlatList>(null);
  const hasRoute = routeRows.length > 0;
  const headerButtons = (
    <View style={styles.headerButtons}>
      {editButton && (
        <IconButton
          icon={CAR_ICON_NAMES[editButton.icon]}
          label={editButton.label}
          onPress={() => dispatchAction(editButton.action)}
          style={styles.headerButton}
        />
      )}
      {saveToggle && (
        <IconButton
          icon={saveToggle.isOn ? 'star' : 'star-outline'}
          color={saveToggle.isOn ? 'primaryLabel' : 'onSurface'}
          label={saveToggle.label}
          onPress={() => dispatchAction(saveToggle.action)}
          style={styles.headerButton}
        />
      )}
    </View>
  );

  return (
    <SidePanel title={title} headerButton={headerButtons}>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({ item, index }) => (
          <PlaceRow row={item} isSelected={index === selectedIndex} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: PLACE_ROW_HEIGHT,
          offset: index * PLACE_ROW_HEIGHT,
        })}
        // The list's height depends on the number of routes.
        onLayout={() =>
          listRef.current?.scrollToIndex({
            index: selectedIndex,
            viewPosition: 0.5,
            animated: false,
          })
        }
        style={styles.list}
      />
      {rows.length > 1 && <Divider />}
      {notice && <IconMessage {...notice} icon={CAR_ICON_NAMES[notice.icon]} />}
      {roadEndNote !== null && <RoadEndNote text={roadEndNote} />}
      {hasRoute && (
        <View role="radiogroup" aria-label={messages.destination.routes} style={styles.routes}>
          {routeRows.map(({ action, ...row }, index) => (
            <RouteRow key={index} {...row} onPress={() => dispatchAction(action)} />
          ))}
        </View>
      )}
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
  list: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  routes: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.lg },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  button: { flex: 1 },
  headerButtons: { flexDirection: 'row', gap: spacing.xs },
  headerButton: { width: touchTarget.driving, height: touchTarget.driving },
});
