import type { Place } from '@pacenote/contract';
import { Mutex } from 'async-mutex';

import { SavedPlaceRepository } from './savedPlaceRepository';
import { findSavedPlace } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import { isPresetId, type PresetId, type SavedPlace } from '../../types/savedPlace';
import type { Database } from '../database/database';
import type { ToastService } from '../toastService';

const texts = messages.savedPlaces;

interface Dependencies extends Pick<AppDependencies, 'createId' | 'logger'> {
  database: Database;
  stores: Stores;
  toastService: ToastService;
}

/**
 * Home, Work and the other saved places. Each change resolves to whether it was stored; a failed
 * one shows a toast and leaves the list unchanged.
 */
export class SavedPlacesService {
  private readonly repository: SavedPlaceRepository;
  private readonly toggleMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new SavedPlaceRepository(dependencies.database);
  }

  async loadPlaces(): Promise<void> {
    this.dependencies.stores.savedPlaces.setState({ places: await this.repository.listPlaces() });
  }

  /**
   * Saves `place`, or removes it if it is saved. Calls are serialized, so two toggles cancel out.
   */
  togglePlace(place: Place): Promise<boolean> {
    const { createId, stores } = this.dependencies;
    return this.toggleMutex.runExclusive(() => {
      const savedPlace = findSavedPlace(stores.savedPlaces.getState().places, place);
      if (savedPlace) return this.removePlace(savedPlace);
      const newPlace = { ...place, id: createId(), label: place.name };
      return this.applyChange(() => this.repository.putPlace(newPlace));
    });
  }

  /** Sets or moves Home or Work. A custom label is kept. */
  setPreset(id: PresetId, place: Place): Promise<boolean> {
    const { places } = this.dependencies.stores.savedPlaces.getState();
    const label = places.find((savedPlace) => savedPlace.id === id)?.label ?? texts.presets[id];
    return this.applyChange(() => this.repository.putPlace({ ...place, id, label }));
  }

  /** A blank `text` restores the default label. */
  renamePlace(place: SavedPlace, text: string): Promise<boolean> {
    const label = text.replace(/\s+/g, ' ').trim() || getDefaultLabel(place);
    return this.applyChange(() => this.repository.updateLabel(place.id, label));
  }

  /** Offers Undo in a toast. */
  async removePlace(place: SavedPlace): Promise<boolean> {
    const isRemoved = await this.applyChange(() => this.repository.deletePlace(place.id));
    if (isRemoved) {
      const restorePlace = (): void => void this.applyChange(() => this.repository.putPlace(place));
      this.dependencies.toastService.showToast({
        message: texts.removed(place.label),
        action: { label: texts.undo, onPress: restorePlace },
      });
    }
    return isRemoved;
  }

  clearPlaces(): Promise<boolean> {
    return this.applyChange(() => this.repository.deleteAllPlaces());
  }

  private async applyChange(writeChange: () => Promise<void>): Promise<boolean> {
    const { logger, toastService } = this.dependencies;
    try {
      await writeChange();
      await this.loadPlaces();
      return true;
    } catch (error) {
      logger.logError('Failed to update savedPlaces', error);
      toastService.showToast({ message: texts.saveFailed, tone: 'error' });
      return false;
    }
  }
}

export function getDefaultLabel({ id, name }: SavedPlace): string {
  return isPresetId(id) ? texts.presets[id] : name;
}
