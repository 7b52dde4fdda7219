import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radius, spacing } from '../../theme';
import { Card, Text } from '../ui';

interface MapPillProps {
  icon: ReactNode;
  text: string;
  color?: ColorName;
}

/** A one-line condition over the map that needs no action. */
export function MapPill({ icon, text, color }: MapPillProps): ReactElement {
  return (
    <Card variant="floating" aria-live="polite" style={styles.pill}>
      {icon}
      <Text variant="overlay" color={color} style={styles.text}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  text: { flexShrink: 1 },
});
