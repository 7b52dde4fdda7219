import type { RouteResponse } from '@pacenote/contract';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import { useArrivalTime } from '../../hooks/useArrivalTime';
import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { formatTravelTime } from '../../utils/format';
import { Button, Card, ListRow, Spinner, Stat, Switch, Text } from '../ui';

interface RouteOptionsProps {
  /** Null while it is being calculated. */
  route: RouteResponse | null;
}

const text = messages.navigation;

/** The route's estimates, the Track route switch and Start. */
export function RouteOptions({ route }: RouteOptionsProps): ReactElement {
  const { destinationService } = useApp();
  const router = useRouter();
  const [isTracking, setIsTracking] = useState(false);

  function startTrip(): void {
    void destinationService.startPlannedTrip(isTracking);
    router.navigate('/navigation');
  }

  return (
    <View style={styles.options}>
      <Card variant="inset" style={styles.estimates}>
        {route === null ? (
          <>
            <Spinner />
            <Text variant="subtitle" color="onSurfaceVariant">
              {text.calculating}
            </Text>
          </>
        ) : (
          <RouteEstimates route={route} />
        )}
      </Card>
      <ListRow icon="flag-outline" title={text.trackRoute} subtitle={text.trackRouteBody}>
        <Switch label={text.trackRoute} isOn={isTracking} onChange={setIsTracking} />
      </ListRow>
      <Button
        label={text.start}
        icon="navigate"
        size="large"
        isDisabled={route === null}
        onPress={startTrip}
      />
    </View>
  );
}

function RouteEstimates({ route }: { route: RouteResponse }): ReactElement {
  const distance = useRouteDistance(route.distanceM);
  const arrivalTime = useArrivalTime(route.timeS);

  return (
    <View style={styles.stats}>
      <Stat label={text.time} quantity={formatTravelTime(route.timeS)} style={styles.stat} />
      <Stat label={text.distance} quantity={distance} style={styles.stat} />
      <Stat label={text.arrive} quantity={arrivalTime} style={styles.stat} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
  estimates: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 76 },
  stats: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1 },
});
