import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { useTileAvailability } from '../../hooks/useTileAvailability';
import { messages } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Card, Icon, Spinner, Text } from '../ui';

/** Shows that the position or the tiles have not arrived yet. */
export function MapStatusPill(): ReactElement | null {
  const isLocating = useAppStore(
    'location',
    (state) => state.blocker === null && state.lastFix === null,
  );
  const areTilesAvailable = useTileAvailability();
  if (!isLocating && areTilesAvailable) return null;

  return (
    <Card variant="floating" aria-live="polite" style={styles.pill}>
      {isLocating ? <Spinner /> : <Icon name="cloud-offline-outline" size={18} color="warning" />}
      <Text variant="caption" weight="semibold">
        {isLocating ? messages.map.locating : messages.map.tilesUnavailable}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
