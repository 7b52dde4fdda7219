import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArrivalTime } from '../../hooks/useArrivalTime';
import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import { formatQuantity, formatTravelTime } from '../../utils/format';
import { Text } from '../ui';

interface TripEstimatesProps {
  trip: Trip;
}

export function TripEstimates({ trip }: TripEstimatesProps): ReactElement {
  const time = formatQuantity(formatTravelTime(trip.remainingTimeS));
  const distance = formatQuantity(useRouteDistance(trip.remainingDistanceM));
  const arrivalTime = formatQuantity(useArrivalTime(trip.remainingTimeS));

  return (
    <View
      accessible
      aria-label={messages.navigation.estimates(time, distance, arrivalTime)}
      style={styles.estimates}
    >
      <Text variant="headline" color="success" numberOfLines={1} adjustsFontSizeToFit>
        {time}
      </Text>
      <View style={styles.details}>
        <Text weight="semibold" color="onSurfaceVariant">{`${distance} ·`}</Text>
        <Text weight="semibold" color="onSurfaceVariant">
          {arrivalTime}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  estimates: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
