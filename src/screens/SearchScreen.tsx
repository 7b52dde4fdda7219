import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ReturnToRouteBar } from '../components/navigation/ReturnToRouteBar';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { Button, Screen } from '../components/ui';
import { useApp, useAppStore } from '../contexts/AppContext';
import { usePalette } from '../contexts/ColorSchemeContext';
import { useGoBack } from '../hooks/useGoBack';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

export function SearchScreen(): ReactElement {
  const { destinationService } = useApp();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  const goBack = useGoBack();
  const placeSearch = usePlaceSearch();
  const { query, status } = useStore(placeSearch.store);

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    void destinationService.selectPlace(place);
    goBack();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: palette.background }]}
    >
      <Screen footer={hasTrip && <ReturnToRouteBar />}>
        <View style={styles.header}>
          <SearchField
            query={query}
            isLoading={status === 'loading'}
            onChangeQuery={(text) => placeSearch.setQuery(text)}
            onSubmit={() => placeSearch.submitQuery()}
          />
          <Button label={messages.common.cancel} variant="plain" onPress={goBack} />
        </View>
        <SearchResults placeSearch={placeSearch} onSelect={selectPlace} />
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
});
