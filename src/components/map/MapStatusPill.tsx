import type { ReactElement } from 'react';

import { MapPill } from './MapPill';
import { useAppStore } from '../../contexts/AppContext';
import { useTileAvailability } from '../../hooks/useTileAvailability';
import { messages } from '../../i18n';
import { Icon, Spinner } from '../ui';

/** Shown while `lastFix` is null or the tile server is unavailable. */
export function MapStatusPill(): ReactElement | null {
  const isLocating = useAppStore(
    'location',
    (state) => state.blocker === null && state.lastFix === null,
  );
  const areTilesAvailable = useTileAvailability();

  if (isLocating) return <MapPill icon={<Spinner />} text={messages.map.locating} />;
  if (areTilesAvailable) return null;
  return (
    <MapPill
      icon={<Icon name="cloud-offline-outline" size={18} color="warning" />}
      text={messages.map.tilesUnavailable}
    />
  );
}
