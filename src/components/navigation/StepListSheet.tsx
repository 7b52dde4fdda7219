import type { DrivingSide } from '@pacenote/contract';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ManeuverIcon } from './ManeuverIcon';
import { ExitBadge, RoadRefBadges } from './SignBadges';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useLiveSpeed } from '../../hooks/useLiveSpeed';
import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import { SCREEN_MARGIN, spacing } from '../../theme';
import type { Step } from '../../types/navigation';
import { Divider, QuantityText, Sheet, SheetHeader, Text } from '../ui';

interface StepListSheetProps {
  trip: Trip;
  onClose: () => void;
}

interface StepRowProps {
  step: Step;
  drivingSide: DrivingSide;
  /** From the previous maneuver, or from the car for the first row. */
  distanceM: number;
}

const PORTRAIT_SNAP_POINTS = ['66%'];
const LANDSCAPE_SNAP_POINTS = ['100%'];

/** The maneuvers that are still ahead. */
export function StepListSheet({ trip, onClose }: StepListSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const speed = useLiveSpeed();
  const { nextStep, route } = trip;
  const stepsAhead = [nextStep, ...route.steps.slice(nextStep.index + 1)];

  return (
    <Sheet
      snapPoints={isLandscape ? LANDSCAPE_SNAP_POINTS : PORTRAIT_SNAP_POINTS}
      onClose={onClose}
    >
      <SheetHeader title={messages.navigation.steps} subtitle={route.destLabel} onClose={onClose}>
        {!isLandscape && <QuantityText quantity={speed} />}
      </SheetHeader>
      <FlatList
        data={stepsAhead}
        keyExtractor={(step) => String(step.index)}
        renderItem={({ item, index }) => (
          <StepRow
            step={item}
            drivingSide={route.drivingSide}
            distanceM={index === 0 ? trip.distanceToManeuverM : stepsAhead[index - 1].distanceM}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
      />
    </Sheet>
  );
}

const StepRow = memo(function StepRow({
  step,
  drivingSide,
  distanceM,
}: StepRowProps): ReactElement {
  const distance = useRouteDistance(distanceM);
  const isCompact = useIsCompactLayout();
  const { exitNumber, roadRefs } = step;

  return (
    <View accessible role="listitem" style={styles.row}>
      <ManeuverIcon {...step} drivingSide={drivingSide} size={32} color="primaryLabel" />
      <View style={styles.texts}>
        <View style={styles.sign}>
          <QuantityText quantity={distance} variant="subtitle" weight="bold" />
          {exitNumber && (
            <ExitBadge
              exitNumber={exitNumber}
              variant="caption"
              fill="primaryFill"
              color="onFill"
            />
          )}
          {roadRefs && <RoadRefBadges roadRefs={roadRefs} variant="caption" color="primaryLabel" />}
        </View>
        <Text variant={isCompact ? 'body' : 'subtitle'} weight="regular">
          {step.instruction}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  sign: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
