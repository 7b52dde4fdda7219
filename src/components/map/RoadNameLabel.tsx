import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenPoint, Viewport } from '../../domain/map/camera';
import { messages } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Card, Text } from '../ui';

interface RoadNameLabelProps {
  roadName: string;
  vehicleAnchor: ScreenPoint;
  viewport: Viewport;
}

/** Avoids overlapping the map's buttons on a screen 320 points wide. */
const MAX_LABEL_WIDTH = 184;
/** Includes a margin for the speed limit sign, which extends above the bottom controls. */
const LABEL_HEIGHT = 42;
/** From the middle of the position marker to the top of the label. */
const LABEL_OFFSET_Y = 28;

/** The road that the car is on, centered under the position marker when it fits above the controls. */
export function RoadNameLabel({
  roadName,
  vehicleAnchor,
  viewport,
}: RoadNameLabelProps): ReactElement | null {
  const { left, right, bottom } = viewport.insets;
  const width = Math.min(viewport.width - left - right - spacing.lg, MAX_LABEL_WIDTH);
  const position = {
    left: vehicleAnchor.x - width / 2,
    top: vehicleAnchor.y + LABEL_OFFSET_Y,
    width,
  };
  if (position.top + LABEL_HEIGHT > viewport.height - bottom) return null;

  return (
    <View style={[styles.frame, position]}>
      <Card
        variant="floating"
        accessible
        aria-label={messages.navigation.currentRoad(roadName)}
        style={styles.label}
      >
        <Text variant="overlay" numberOfLines={1}>
          {roadName}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
