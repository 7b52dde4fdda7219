import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceList } from './PlaceList';
import { SearchScrollView } from './SearchScrollView';
import { SectionHeader } from './SectionHeader';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { createPinPlace, disambiguatePlaces } from '../../services/search/placeText';
import { spacing } from '../../theme';
import { Divider, ListRow, Text, Touchable } from '../ui';

/** The places that can become Home or Work without a search. */
export function PresetSuggestions({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactElement {
  const { stores } = useApp();
  const hasSignal = useAppStore('location', (state) => state.hasSignal);
  const recentPlaces = useAppStore('destination', (state) => state.recentPlaces);
  const title = messages.savedPlaces.useCurrentLocation;

  function selectCurrentLocation(): void {
    const { lastFix } = stores.location.getState();
    if (lastFix !== null) onSelect(createPinPlace(lastFix));
  }

  return (
    <SearchScrollView>
      {hasSignal && (
        <>
          <Touchable aria-label={title} onPress={selectCurrentLocation}>
            <ListRow icon="locate" title={title} />
          </Touchable>
          <Divider />
        </>
      )}
      {recentPlaces.length > 0 && <SectionHeader title={messages.search.recent} />}
      <PlaceList
        places={disambiguatePlaces(recentPlaces)}
        icon="time-outline"
        onSelect={onSelect}
      />
      <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {messages.savedPlaces.presetHint}
      </Text>
    </SearchScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md },
});
