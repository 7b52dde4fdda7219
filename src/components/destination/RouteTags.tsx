import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { radius } from '../../theme';
import { Text } from '../ui';

/** Toll and Ferry, as pills. */
export function RouteTags({ tags }: { tags: string[] }): ReactElement | null {
  const palette = usePalette();
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <View
          key={tag}
          style={[styles.tag, { backgroundColor: palette.surface, borderColor: palette.warning }]}
        >
          <Text variant="small" color="warning" align="center">
            {tag}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 2 },
  tag: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: radius.pill, borderWidth: 1 },
});
