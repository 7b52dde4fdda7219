import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import type { Route } from '../../types/navigation';
import { Stat } from '../ui';

interface ArrivalSummaryProps {
  route: Route;
}

export function ArrivalSummary({ route }: ArrivalSummaryProps): ReactElement {
  const tripDistance = useRouteDistance(route.completedDistanceM + route.totalDistanceM);

  return (
    <Stat
      label={messages.navigation.tripComplete}
      quantity={tripDistance}
      variant="headline"
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
