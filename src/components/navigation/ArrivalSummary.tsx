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
      <Label color="success">{isGuidanceFinished ? text.tripComplete : text.arriving}</Label>
      <Text variant="title" numberOfLines={2}>
        {route.destLabel}
      </Text>
      <Text color="onSurfaceVariant">
        {isGuidanceFinished
          ? text.tripDistance(tripDistance)
          : text.distanceToGo(remainingDistance)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingTop: 4 },
});
