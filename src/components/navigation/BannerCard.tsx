import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { type ColorName, spacing } from '../../theme';
import { Card } from '../ui';

interface BannerCardProps {
  fill: ColorName;
  icon: ReactNode;
  children: ReactNode;
}

/** The filled card at the top of the map while navigating. */
export function BannerCard({ fill, icon, children }: BannerCardProps): ReactElement {
  const palette = usePalette();

  return (
    <Card variant="floating" accessible style={[styles.card, { backgroundColor: palette[fill] }]}>
      {icon}
      <View style={styles.texts}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 88,
    paddingVertical: spacing.md,
    borderWidth: 0,
  },
  texts: { flex: 1 },
});
