import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Maneuver, ManeuverIcon } from './ManeuverIcon';
import { messages } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Card, Text } from '../ui';

interface ThenChipProps extends Maneuver {
  /** Read by screen readers. */
  instruction?: string;
}

/** Previews the maneuver that closely follows the next one. */
export function ThenChip({ instruction, ...maneuver }: ThenChipProps): ReactElement {
  const { then } = messages.navigation;

  return (
    <Card
      variant="floating"
      accessible
      aria-label={instruction && `${then}: ${instruction}`}
      style={styles.chip}
    >
      <Text variant="subtitle">{then}</Text>
      <ManeuverIcon {...maneuver} size={26} color="onSurface" />
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.button,
  },
});
