import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PlaceList } from './PlaceList';
import { PlaceListSkeleton } from './PlaceListSkeleton';
import { RecentPlaces } from './RecentPlaces';
import { messages } from '../../i18n';
import { MIN_QUERY_LENGTH, type PlaceSearch } from '../../services/search/placeSearch';
import { SCREEN_MARGIN } from '../../theme';
import { Button, EmptyState, Text } from '../ui';

interface SearchResultsProps {
  placeSearch: PlaceSearch;
  onSelect: (place: Place) => void;
}

export function SearchResults({ placeSearch, onSelect }: SearchResultsProps): ReactElement {
  const { status, places } = useStore(placeSearch.store);
  const text = messages.search;
  const retryButton = (
    <Button
      label={messages.common.retry}
      icon="refresh"
      size="large"
      onPress={() => placeSearch.submitQuery()}
    />
  );

  switch (status) {
    case 'empty':
    case 'tooShort':
      return (
        <>
          {status === 'tooShort' && (
            <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
              {text.tooShort(MIN_QUERY_LENGTH)}
            </Text>
          )}
          <RecentPlaces onSelect={onSelect} />
        </>
      );
    case 'loading':
    case 'results':
      return places.length > 0 ? (
        <PlaceList places={places} onSelect={onSelect} />
      ) : (
        <PlaceListSkeleton />
      );
    case 'noResults':
      return <EmptyState icon="search-outline" {...text.noResults} />;
    case 'offline':
      return (
        <EmptyState icon="cloud-offline-outline" tone="warning" {...text.offline}>
          {retryButton}
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState icon="alert-circle-outline" tone="error" {...text.failed}>
          {retryButton}
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN },
});
