import { type Place, placeSchema } from '@pacenote/contract';
import { z } from 'zod';

import { findSavedPlace } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import { readStoredValue } from '../storedValue';
import type { ToastService } from '../toastService';

const STORAGE_KEY = 'recentPlaces';
const MAX_RECENT_PLACES = 10;

interface Dependencies extends Pick<AppDependencies, 'keyValueStorage' | 'logger'> {
  stores: Stores;
  toastService: ToastService;
}

export class RecentPlacesService {
  constructor(private readonly dependencies: Dependencies) {}

  async loadPlaces(): Promise<void> {
    const storedValue = await readStoredValue(this.dependencies, STORAGE_KEY, z.array(placeSchema));
    if (storedValue.status === 'valid') {
      this.dependencies.stores.destination.setState({ recentPlaces: storedValue.value });
    }
  }

  /**
   * Prepends `place`, unless it is saved. If the write fails, it is listed until the app closes.
   */
  async addPlace(place: Place): Promise<void> {
    const { keyValueStorage, logger, stores } = this.dependencies;
    if (findSavedPlace(stores.savedPlaces.getState().places, place)) return;
    const otherPlaces = stores.destination
      .getState()
      .recentPlaces.filter((recentPlace) => !isSamePlace(recentPlace, place));
    const recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACES);
    stores.destination.setState({ recentPlaces });
    try {
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(recentPlaces));
    } catch (error) {
      logger.logError('Failed to store recent places', error);
    }
  }

  /** Clears the store only after the stored list is removed. A failure shows a toast. */
  async clearPlaces(): Promise<void> {
    const { keyValueStorage, logger, stores, toastService } = this.dependencies;
    try {
      await keyValueStorage.removeItem(STORAGE_KEY);
      stores.destination.setState({ recentPlaces: [] });
    } catch (error) {
      logger.logError('Failed to clear recent places', error);
      toastService.showToast({ message: messages.search.clearRecentFailed, tone: 'error' });
    }
  }
}

function isSamePlace(first: Place, second: Place): boolean {
  return first.name === second.name && first.lat === second.lat && first.lon === second.lon;
}
