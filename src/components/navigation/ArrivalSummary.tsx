import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import { Stat } from '../ui';

interface ArrivalSummaryProps {
  tripDistanceM: number;
}

export function ArrivalSummary({ tripDistanceM }: ArrivalSummaryProps): ReactElement {
  return (
    <Stat
      label={messages.navigation.tripComplete}
      quantity={useRouteDistance(tripDistanceM)}
      variant="headline"
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
