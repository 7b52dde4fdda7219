import type { RouteOption } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteRow } from './RouteRow';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useArrivalTime } from '../../hooks/useArrivalTime';
import { messages } from '../../i18n';
import { summarizeRoute } from '../../services/navigation/routeSummary';
import type { ReadyPlan } from '../../stores/destinationState';

export function RouteChoice({ plan }: { plan: ReadyPlan }): ReactElement {
  return (
    <View role="radiogroup" aria-label={messages.destination.routes} style={styles.rows}>
      {plan.routes.map((route, index) => (
        <PlannedRouteRow
          key={index}
          route={route}
          index={index}
          isSelected={index === plan.selectedIndex}
        />
      ))}
    </View>
  );
}

interface PlannedRouteRowProps {
  route: RouteOption;
  index: number;
  isSelected: boolean;
}

function PlannedRouteRow({ route, index, isSelected }: PlannedRouteRowProps): ReactElement {
  const { destinationService } = useApp();
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  const arrivalTime = useArrivalTime(route.timeS);

  return (
    <RouteRow
      {...summarizeRoute(route, index, routeUnits, arrivalTime)}
      isSelected={isSelected}
      onPress={() => destinationService.selectRoute(index)}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
