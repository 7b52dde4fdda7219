import type { Announcer } from './announcer';
import type { NavigationService } from './navigationService';
import type { Stores } from '../../stores';
import type { LocationService } from '../location/locationService';

interface Dependencies {
  announcer: Announcer;
  locationService: LocationService;
  navigationService: NavigationService;
  stores: Stores;
}

/** Sends fixes to guidance, and stops speech when the driver mutes it. */
export function connectNavigation({
  announcer,
  locationService,
  navigationService,
  stores,
}: Dependencies): void {
  locationService.addFixListener((fixes) => navigationService.handleFixes(fixes));
  stores.settings.subscribe((settings, previousSettings) => {
    if (previousSettings.voiceOn && !settings.voiceOn) announcer.stopSpeech();
  });
}
