import type { ReactElement } from 'react';

import { ManeuverCard } from './ManeuverCard';
import { StatusCard } from './StatusCard';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useHasGpsSignal } from '../../hooks/useLiveSpeed';
import { useRouteDistance } from '../../hooks/useRouteDistance';
import { messages } from '../../i18n';
import { getTripStatus } from '../../services/navigation/tripStatus';
import type { Trip } from '../../stores/navigationState';
import { useLocationNotice } from '../map/notices';
import { Notice } from '../ui';

interface GuidanceBannerProps {
  trip: Trip;
}

/** The next maneuver, or the reason why there is none to show. */
export function GuidanceBanner({ trip }: GuidanceBannerProps): ReactElement {
  const { navigationService } = useApp();
  const locationNotice = useLocationNotice();
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  const status = getTripStatus(trip, useHasGpsSignal(), routeUnits);
  const distance = useRouteDistance(trip.distanceToManeuverM);

  if (locationNotice !== null) return <Notice {...locationNotice} />;
  if (status?.kind === 'rerouteRejected') {
    const retryAction = {
      label: messages.common.retry,
      onPress: () => navigationService.retryReroute(),
    };
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title={status.title}
        body={status.body}
        action={retryAction}
      />
    );
  }
  if (status !== null) return <StatusCard status={status} />;
  return (
    <ManeuverCard
      step={trip.nextStep}
      thenStep={trip.thenStep}
      lanes={trip.lanes}
      drivingSide={trip.route.drivingSide}
      distance={distance}
    />
  );
}
