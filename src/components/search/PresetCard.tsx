import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlaceIcon } from './placeIcons';
import { useAppStore } from '../../contexts/AppContext';
import { toDestination } from '../../domain/search/savedPlaces';
import { usePlaceDistance } from '../../hooks/usePlaceDistance';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { PresetId } from '../../types/savedPlace';
import { Card, IconTile, Text, Touchable } from '../ui';

interface PresetCardProps {
  presetId: PresetId;
  onSelect: (place: Place) => void;
  /** Called instead of `onSelect` while the preset has no address. */
  onSetAddress: () => void;
}

/** Home or Work. */
export function PresetCard({ presetId, onSelect, onSetAddress }: PresetCardProps): ReactElement {
  const place = useAppStore('savedPlaces', ({ places }) =>
    places.find(({ id }) => id === presetId),
  );
  const distance = usePlaceDistance(place);
  const title = place?.label ?? messages.savedPlaces.presets[presetId];
  const subtitle = distance ?? place?.name ?? messages.savedPlaces.setAddress;

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => (place ? onSelect(toDestination(place)) : onSetAddress())}
      style={styles.fill}
    >
      <Card style={styles.card}>
        <IconTile icon={getPlaceIcon({ category: presetId })} />
        <View style={styles.fill}>
          <Text variant="subtitle" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
