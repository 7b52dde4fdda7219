import type { SettingsService } from './settingsService';
import { getDistanceM } from '../domain/geo';
import type { Stores } from '../stores';

const MIN_STORED_DISTANCE_M = 1000;

interface Dependencies {
  stores: Stores;
  settingsService: SettingsService;
}

/** Keeps `lastCenter` within 1 km of the phone, so the next launch opens the map nearby. */
export function startLastCenterSync({ stores, settingsService }: Dependencies): void {
  stores.location.subscribe(({ lastFix }) => {
    const { lastCenter } = stores.settings.getState();
    if (lastFix !== null && getDistanceM(lastCenter, lastFix) >= MIN_STORED_DISTANCE_M) {
      void settingsService.updateSetting('lastCenter', { lat: lastFix.lat, lon: lastFix.lon });
    }
  });
}
