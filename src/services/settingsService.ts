import type { Coordinate } from '@pacenote/contract';
import type { z } from 'zod';

import { readStoredValue } from './storedValue';
import type { ToastService } from './toastService';
import { getDistanceM } from '../domain/geo';
import { messages } from '../i18n';
import type { Stores } from '../stores';
import { type Settings, settingsSchema } from '../stores/settingsState';
import type { AppDependencies } from '../types/dependencies';

const SETTING_SCHEMAS: { [Key in keyof Settings]: z.ZodType<Settings[Key]> } = settingsSchema.shape;
const SETTING_KEYS = Object.keys(SETTING_SCHEMAS) as (keyof Settings)[];
const MIN_CENTER_CHANGE_M = 1000;

interface Dependencies extends Pick<AppDependencies, 'keyValueStorage' | 'logger'> {
  stores: Stores;
  toastService: ToastService;
}

export function getDefaultSettings({ config }: Pick<AppDependencies, 'config'>): Settings {
  return settingsSchema.parse({ lastCenter: config.defaultCenter });
}

/** Stores each setting under its own key, so an invalid value resets only that setting. */
export class SettingsService {
  constructor(private readonly dependencies: Dependencies) {}

  async loadSettings(): Promise<void> {
    await Promise.all(SETTING_KEYS.map((key) => this.loadSetting(key)));
  }

  /** Updates the store before the write. A failed write shows a toast. */
  async updateSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Promise<void> {
    const { keyValueStorage, logger, stores, toastService } = this.dependencies;
    stores.settings.setState({ [key]: value });
    try {
      await keyValueStorage.setItem(getStorageKey(key), JSON.stringify(value));
    } catch (error) {
      logger.logError(`Failed to store setting ${key}`, error);
      // lastCenter is written without a user action, so its failure shows no toast.
      if (key === 'lastCenter') return;
      toastService.showToast({ message: messages.app.settingSaveFailed, tone: 'error' });
    }
  }

  /** Stores each of `settings` that differs from its current value, and returns their count. */
  async updateSettings(settings: Partial<Settings>): Promise<number> {
    const currentSettings = this.dependencies.stores.settings.getState();
    const nextSettings = { ...currentSettings, ...settings };
    const changedKeys = SETTING_KEYS.filter((key) => nextSettings[key] !== currentSettings[key]);
    await Promise.all(changedKeys.map((key) => this.updateSetting(key, nextSettings[key])));
    return changedKeys.length;
  }

  /** Keeps `lastCenter` within 1 km of the phone, so the next launch opens the map nearby. */
  async updateLastCenter({ lat, lon }: Coordinate): Promise<void> {
    const { lastCenter } = this.dependencies.stores.settings.getState();
    if (getDistanceM(lastCenter, { lat, lon }) >= MIN_CENTER_CHANGE_M) {
      await this.updateSetting('lastCenter', { lat, lon });
    }
  }

  private async loadSetting<Key extends keyof Settings>(key: Key): Promise<void> {
    const { stores } = this.dependencies;
    const storedValue = await readStoredValue(
      this.dependencies,
      getStorageKey(key),
      SETTING_SCHEMAS[key],
    );
    if (storedValue.status === 'valid') stores.settings.setState({ [key]: storedValue.value });
  }
}

function getStorageKey(key: keyof Settings): string {
  return `settings.${key}`;
}
