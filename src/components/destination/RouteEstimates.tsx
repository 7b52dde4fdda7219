import type { RouteOption } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteTags } from './RouteTags';
import { useArrivalTime } from '../../hooks/useArrivalTime';
import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import { getRouteTags } from '../../services/navigation/routeSummary';
import { spacing } from '../../theme';
import { formatTravelTime } from '../../utils/format';
import { Card, Spinner, Stat, Text } from '../ui';

const text = messages.navigation;

/** The time, distance and arrival time of a plan with one route. */
export function RouteEstimates({ route }: { route: RouteOption }): ReactElement {
  const distance = useRouteDistance(route.distanceM);
  const arrivalTime = useArrivalTime(route.timeS);
  const tags = getRouteTags(route);

  return (
    <Card variant="inset" style={styles.card}>
      <View style={styles.stats}>
        <Stat label={text.time} quantity={formatTravelTime(route.timeS)} style={styles.stat} />
        <Stat label={text.distance} quantity={distance} style={styles.stat} />
        <Stat label={text.arrive} quantity={arrivalTime} style={styles.stat} />
      </View>
      {(route.via !== undefined || tags.length > 0) && (
        <View style={styles.row}>
          {route.via !== undefined && (
            <Text color="onSurfaceVariant" numberOfLines={1} style={styles.stat}>
              {messages.destination.via(route.via)}
            </Text>
          )}
          <RouteTags tags={tags} />
        </View>
      )}
    </Card>
  );
}

export function PendingEstimates(): ReactElement {
  return (
    <Card variant="inset" style={styles.card}>
      <View style={styles.row}>
        <Spinner />
        <Text variant="subtitle" color="onSurfaceVariant" style={styles.stat}>
          {text.calculating}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: spacing.xs, minHeight: 76 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stats: { flexDirection: 'row', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1 },
});
