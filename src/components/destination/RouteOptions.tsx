import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadEndNote } from './RoadEndNote';
import { RouteChoice } from './RouteChoice';
import { PendingEstimates, RouteEstimates } from './RouteEstimates';
import { SheetBody } from './SheetBody';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import { getRoadEndNote } from '../../services/navigation/routeSummary';
import type { ReadyPlan } from '../../stores/destinationState';
import { spacing } from '../../theme';
import { Button, ListRow, Switch } from '../ui';

interface RouteOptionsProps {
  /** Null while the routes are being calculated. */
  plan: ReadyPlan | null;
}

const text = messages.navigation;

/** The routes, the Track route switch and Start. */
export function RouteOptions({ plan }: RouteOptionsProps): ReactElement {
  const { destinationService } = useApp();
  const isTracking = useAppStore('destination', (state) => state.isTracking);
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  const isCompact = useIsCompactLayout();
  const hasChoice = plan !== null && plan.routes.length > 1;
  const roadEndNote = plan && getRoadEndNote(plan, routeUnits);

  return (
    <SheetBody
      action={
        <Button
          label={text.start}
          icon="navigate"
          size="large"
          isDisabled={plan === null}
          onPress={() => void destinationService.startPlannedTrip()}
        />
      }
    >
      {roadEndNote !== null && <RoadEndNote text={roadEndNote} />}
      {plan === null && <PendingEstimates />}
      {plan !== null &&
        (hasChoice ? <RouteChoice plan={plan} /> : <RouteEstimates route={plan.routes[0]} />)}
      <View style={styles.tracking}>
        <ListRow
          icon="flag-outline"
          title={text.trackRoute}
          subtitle={hasChoice || isCompact ? undefined : text.trackRouteBody}
        >
          <Switch
            label={text.trackRoute}
            isOn={isTracking}
            onChange={(isOn) => destinationService.setTracking(isOn)}
          />
        </ListRow>
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  // The body's gap already provides this much of the row's own padding.
  tracking: { marginVertical: -spacing.sm },
});
