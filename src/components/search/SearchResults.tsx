import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceList } from './PlaceList';
import { PlaceListSkeleton } from './PlaceListSkeleton';
import { SearchScrollView } from './SearchScrollView';
import { SectionHeader } from './SectionHeader';
import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { listMatches } from '../../services/search/listedPlaces';
import { MIN_QUERY_LENGTH, type PlaceSearchState } from '../../services/search/placeSearch';
import { spacing } from '../../theme';
import { Button, Card, EmptyState, IconMessage, type IconMessageProps, Text } from '../ui';

interface SearchResultsProps {
  search: PlaceSearchState;
  onSelect: (place: Place) => void;
  onRetry: () => void;
}

const texts = messages.search;

const STATUS_MESSAGES: Partial<Record<PlaceSearchState['status'], IconMessageProps>> = {
  noResults: { icon: 'search-outline', ...texts.noResults },
  offline: { icon: 'cloud-offline-outline', tone: 'warning', ...texts.offline },
  failed: { icon: 'alert-circle-outline', tone: 'error', ...texts.failed },
  invalidCoordinates: { icon: 'locate-outline', tone: 'warning', ...texts.invalidCoordinates },
  linkWithoutCoordinates: {
    icon: 'link-outline',
    tone: 'warning',
    ...texts.linkWithoutCoordinates,
  },
};

export function SearchResults({ search, onSelect, onRetry }: SearchResultsProps): ReactElement {
  const { status } = search;
  const places = listMatches(
    search,
    useAppStore('savedPlaces', (state) => state.places),
  );
  const message = STATUS_MESSAGES[status];
  const retryButton = (status === 'offline' || status === 'failed') && (
    <Button label={messages.common.retry} icon="refresh" size="large" onPress={onRetry} />
  );

  if (places.length === 0 && status === 'loading') return <PlaceListSkeleton />;
  if (places.length === 0 && message) return <EmptyState {...message}>{retryButton}</EmptyState>;
  return (
    <SearchScrollView>
      {status === 'location' && <SectionHeader title={texts.pastedLocation} />}
      <PlaceList places={places} onSelect={onSelect} />
      {status === 'tooShort' && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {texts.tooShort(MIN_QUERY_LENGTH)}
        </Text>
      )}
      {message && retryButton && (
        <Card style={styles.failure}>
          <IconMessage {...message} />
          {retryButton}
        </Card>
      )}
    </SearchScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm },
  failure: { gap: spacing.md, marginTop: spacing.lg },
});
