import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { radius, SCREEN_MARGIN, spacing } from '../../theme';
import { ICON_TILE_SIZE } from '../ui';

const TITLE_WIDTHS_PERCENT = [62, 48, 70, 54, 40];

/** The placeholder while the first results load. */
export function PlaceListSkeleton(): ReactElement {
  const fill = { backgroundColor: usePalette().outline };

  return (
    <View aria-hidden style={styles.list}>
      {TITLE_WIDTHS_PERCENT.map((widthPercent, index) => (
        <View key={widthPercent} style={[styles.row, { opacity: 0.8 - index * 0.15 }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: `${widthPercent}%` }]} />
            <View style={[styles.line, fill, { width: `${widthPercent * 0.6}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, borderRadius: radius.button },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill },
});
