import type { Place } from '@pacenote/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from '../components/app/Screen';
import { ReturnToRouteBar } from '../components/navigation/ReturnToRouteBar';
import { LocalityChip } from '../components/search/LocalityChip';
import { PresetHeader } from '../components/search/PresetHeader';
import { PresetSuggestions } from '../components/search/PresetSuggestions';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { SearchStart } from '../components/search/SearchStart';
import { Button } from '../components/ui';
import { useApp, useAppStore } from '../contexts/AppContext';
import { usePalette } from '../contexts/ColorSchemeContext';
import { useGoBack } from '../hooks/useGoBack';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

export function SearchScreen(): ReactElement {
  const { destinationService, savedPlacesService } = useApp();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  const router = useRouter();
  const goBack = useGoBack();
  const { q: initialQuery = '' } = useLocalSearchParams<{ q?: string }>();
  const placeSearch = usePlaceSearch(String(initialQuery));
  const search = useStore(placeSearch.store);
  const { query, localityName, presetId, status } = search;

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    if (presetId === null) {
      void destinationService.selectPlace(place);
      // A link can open Search over any screen, and only the map shows the Destination sheet.
      router.dismissTo('/');
    } else {
      void savedPlacesService.setPreset(presetId, place);
      closePresetChoice();
    }
  }

  function closePresetChoice(): void {
    placeSearch.setPresetId(null);
  }

  function searchCategory(category: string): void {
    Keyboard.dismiss();
    void placeSearch.submitNewQuery(category);
  }

  function submitQuery(): void {
    void placeSearch.submitQuery();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: palette.background }]}
    >
      <Screen footer={hasTrip && <ReturnToRouteBar />}>
        {presetId && <PresetHeader presetId={presetId} onCancel={closePresetChoice} />}
        <View style={styles.header}>
          <SearchField
            // A new key focuses the field when the choice of Home or Work starts.
            key={presetId}
            query={query}
            placeholder={presetId ? messages.savedPlaces.placeholder : messages.search.placeholder}
            isLoading={status === 'loading'}
            onChangeQuery={(text) => placeSearch.setQuery(text)}
            onSubmit={submitQuery}
          />
          <Button
            label={messages.common.cancel}
            variant="plain"
            onPress={presetId ? closePresetChoice : goBack}
          />
        </View>
        {localityName !== null && (
          <View style={styles.chip}>
            <LocalityChip
              label={messages.search.nearLocality(localityName)}
              onRemove={() => void placeSearch.removeLocality()}
            />
          </View>
        )}
        {status !== 'empty' && (
          <SearchResults search={search} onSelect={selectPlace} onRetry={submitQuery} />
        )}
        {status === 'empty' && presetId && <PresetSuggestions onSelect={selectPlace} />}
        {status === 'empty' && !presetId && (
          <SearchStart
            onSelect={selectPlace}
            onShortcut={searchCategory}
            onSetPreset={(id) => placeSearch.setPresetId(id)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  chip: { marginTop: -spacing.xs, paddingHorizontal: SCREEN_MARGIN },
});
