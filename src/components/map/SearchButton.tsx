import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Icon, Text, Touchable } from '../ui';

/** A button styled as the search field. It opens Search. */
export function SearchButton(): ReactElement | null {
  const router = useRouter();
  const isLandscape = useIsLandscape();
  const isCondensed = useAreControlsCondensed();
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  // Above the Return to route bar, the recording panel fills the side column.
  if (isLandscape && isCondensed && hasTrip) return null;

  return (
    <Touchable aria-label={messages.search.placeholder} onPress={() => router.navigate('/search')}>
      <Card variant="floating" style={styles.bar}>
        <Icon name="search" color="primaryLabel" />
        <Text variant="subtitle" weight="regular" color="onSurfaceVariant">
          {messages.search.placeholder}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 52,
    paddingVertical: 0,
  },
});
