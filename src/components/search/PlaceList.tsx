import type { Place } from '@pacenote/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PlaceRow } from './PlaceRow';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { Divider, ICON_TILE_SIZE } from '../ui';

interface PlaceListProps {
  places: Place[];
  onSelect: (place: Place) => void;
  header?: ReactNode;
}

export function PlaceList({ places, onSelect, header }: PlaceListProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    >
      {header}
      {places.map((place, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider leftInset={ICON_TILE_SIZE + spacing.md} />}
          <PlaceRow place={place} onPress={() => onSelect(place)} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
});
