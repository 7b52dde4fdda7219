import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from './CarControls';
import { CAR_BOTTOM_MARGIN, CAR_HEIGHT, CAR_MARGIN, SIDE_PANEL_WIDTH } from './carLayout';
import { Card, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';

interface SidePanelProps {
  title: string;
  /** Shown at the end of the header. */
  headerButton?: ReactNode;
  children: ReactNode;
}

/** A titled list beside the map. */
export function SidePanel({ title, headerButton, children }: SidePanelProps): ReactElement {
  return (
    <Card variant="floating" style={styles.panel}>
      <View style={styles.header}>
        <BackButton />
        <Text variant="headline" role="heading" style={styles.title}>
          {title}
        </Text>
        {headerButton}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: CAR_MARGIN,
    maxHeight: CAR_HEIGHT - CAR_MARGIN - CAR_BOTTOM_MARGIN,
    left: CAR_MARGIN,
    width: SIDE_PANEL_WIDTH,
    gap: spacing.md,
    padding: spacing.md,
  },
  title: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
