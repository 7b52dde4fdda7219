import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceList } from './PlaceList';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { Button, EmptyState, Label } from '../ui';

interface RecentPlacesProps {
  onSelect: (place: Place) => void;
}

export function RecentPlaces({ onSelect }: RecentPlacesProps): ReactElement {
  const { recentPlacesService } = useApp();
  const recentPlaces = useAppStore('destination', (state) => state.recentPlaces);
  const text = messages.search;
  if (recentPlaces.length === 0) return <EmptyState icon="map-outline" {...text.noRecent} />;

  const header = (
    <View style={styles.header}>
      <Label role="heading">{text.recent}</Label>
      <Button
        label={text.clearRecent}
        variant="plain"
        onPress={() => recentPlacesService.clearPlaces()}
        style={styles.clearButton}
      />
    </View>
  );
  return <PlaceList places={recentPlaces} onSelect={onSelect} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  clearButton: { justifyContent: 'flex-end' },
});
