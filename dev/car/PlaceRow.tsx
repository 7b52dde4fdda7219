import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDispatchAction } from './CarControls';
import { getPlaceIcon } from '../../src/components/search/placeIcons';
import { IconTile, QuantityText, Text, Touchable } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { radius, spacing } from '../../src/theme';
import type { CarPlaceRow } from '../../src/types/car';

export const PLACE_ROW_HEIGHT = 60;

interface PlaceRowProps {
  row: CarPlaceRow;
  isSelected?: boolean;
}

export function PlaceRow({ row, isSelected = false }: PlaceRowProps): ReactElement {
  const dispatchAction = useDispatchAction();
  const palette = usePalette();

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => dispatchAction(row.action)}
      style={[styles.row, isSelected && { backgroundColor: palette.primaryContainer }]}
    >
      <IconTile icon={getPlaceIcon(row)} />
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={1}>
          {row.title}
        </Text>
        {row.subtitle !== '' && (
          <Text color="onSurfaceVariant" numberOfLines={1}>
            {row.subtitle}
          </Text>
        )}
      </View>
      {row.distance && <QuantityText quantity={row.distance} variant="subtitle" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: PLACE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1 },
});
