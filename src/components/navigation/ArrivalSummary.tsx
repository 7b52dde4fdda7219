import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import { formatQuantity } from '../../utils/format';
import { Label, Text } from '../ui';

interface ArrivalSummaryProps {
  trip: Trip;
}

export function ArrivalSummary({ trip }: ArrivalSummaryProps): ReactElement {
  const { route, isGuidanceFinished } = trip;
  const remainingDistance = formatQuantity(useRouteDistance(trip.remainingDistanceM));
  const tripDistance = formatQuantity(
    useRouteDistance(route.completedDistanceM + route.totalDistanceM),
  );
  const text = messages.navigation;

  return (
    <View accessible style={styles.summary}>
      <Label color="success" numberOfLines={1}>
        {isGuidanceFinished ? text.tripComplete : text.arriving(route.destLabel)}
      </Label>
      <Text variant="headline" numberOfLines={1}>
        {isGuidanceFinished
          ? text.tripDistance(tripDistance)
          : text.distanceToGo(remainingDistance)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
