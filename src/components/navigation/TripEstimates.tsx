import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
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
  const isCompact = useIsCompactLayout();
  const time = formatQuantity(formatTravelTime(trip.remainingTimeS));
  const distance = formatQuantity(useRouteDistance(trip.remainingDistanceM));
  const arrivalTime = formatQuantity(useArrivalTime(trip.remainingTimeS));

  return (
    <View
      accessible
      aria-label={messages.navigation.estimates(time, distance, arrivalTime)}
      style={styles.estimates}
    >
      <Text
        variant={isCompact ? 'title' : 'headline'}
        color="success"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {time}
      </Text>
      <Text
        variant={isCompact ? 'small' : 'body'}
        weight="semibold"
        color="onSurfaceVariant"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {`${distance} · ${arrivalTime}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  estimates: { flex: 1 },
});
