import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { fixedColors, radius, spacing } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text variant="caption" weight="semibold" color="primaryLabel">{`${percent}%`}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: palette.outline }]}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { height: 6, borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: fixedColors.primary },
});
