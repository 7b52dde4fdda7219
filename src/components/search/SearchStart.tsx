import { type Place, SHORTCUT_CATEGORIES } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceList } from './PlaceList';
import { PresetCard } from './PresetCard';
import { SavedPlacesSection } from './SavedPlacesSection';
import { SearchScrollView } from './SearchScrollView';
import { SectionHeader } from './SectionHeader';
import { ShortcutButton } from './ShortcutButton';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { listRecentPlaces } from '../../services/search/listedPlaces';
import { spacing } from '../../theme';
import { PRESET_IDS, type PresetId } from '../../types/savedPlace';
import { Card, IconMessage } from '../ui';

interface SearchStartProps {
  onSelect: (place: Place) => void;
  onShortcut: (query: string) => void;
  onSetPreset: (presetId: PresetId) => void;
}

const texts = messages.search;

/** The content of Search while the query is empty. */
export function SearchStart({ onSelect, onShortcut, onSetPreset }: SearchStartProps): ReactElement {
  const { recentPlacesService } = useApp();
  const savedPlaces = useAppStore('savedPlaces', (state) => state.places);
  const recentPlaces = listRecentPlaces(
    useAppStore('destination', (state) => state.recentPlaces),
    savedPlaces,
  );

  return (
    <SearchScrollView>
      <View style={styles.presets}>
        {PRESET_IDS.map((presetId) => (
          <PresetCard
            key={presetId}
            presetId={presetId}
            onSelect={onSelect}
            onSetAddress={() => onSetPreset(presetId)}
          />
        ))}
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUT_CATEGORIES.map((category) => (
          <ShortcutButton
            key={category}
            category={category}
            label={texts.shortcuts[category]}
            onPress={() => onShortcut(category)}
          />
        ))}
      </View>
      {savedPlaces.length > 0 && (
        <SavedPlacesSection places={savedPlaces} onSelect={onSelect} onSetPreset={onSetPreset} />
      )}
      {recentPlaces.length > 0 && (
        <>
          <SectionHeader
            title={texts.recent}
            action={{
              label: texts.clearRecent,
              onPress: () => void recentPlacesService.clearPlaces(),
            }}
          />
          <PlaceList places={recentPlaces} icon="time-outline" onSelect={onSelect} />
        </>
      )}
      {savedPlaces.length + recentPlaces.length === 0 && (
        <Card style={styles.hint}>
          <IconMessage icon="map" {...texts.noRecent} />
        </Card>
      )}
    </SearchScrollView>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  shortcuts: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginTop: spacing.lg,
    marginHorizontal: -spacing.md,
  },
  hint: { marginTop: spacing.xl },
});
