import { coordinateSchema } from '@pacenote/contract';
import { z } from 'zod';

import { readStoredValue } from './storedValue';
import type { ToastService } from './toastService';
import { messages } from '../i18n';
import type { Stores } from '../stores';
import { mapThemes } from '../theme';
import type { AppDependencies } from '../types/dependencies';
import type { Settings } from '../types/settings';

const SETTING_SCHEMAS: { [Key in keyof Settings]: z.ZodType<Settings[Key]> } = {
  themeId: z.enum(Object.values(mapThemes).map((theme) => theme.id)),
  voiceOn: z.boolean(),
  routeUnits: z.enum(['km', 'mi']),
  appearance: z.enum(['system', 'light', 'dark']),
  lastCenter: coordinateSchema,
  hasRequestedBackgroundLocation: z.boolean(),
};

const SETTING_KEYS = Object.keys(SETTING_SCHEMAS) as (keyof Settings)[];

interface Dependencies extends Pick<AppDependencies, 'keyValueStorage' | 'logger'> {
  stores: Stores;
  toastService: ToastService;
}

export function getDefaultSettings({
  config,
  operatingSystem,
}: Pick<AppDependencies, 'config' | 'operatingSystem'>): Settings {
  return {
    themeId: operatingSystem.getColorScheme() === 'dark' ? 'midnight' : 'daylight',
    voiceOn: true,
    routeUnits: 'km',
    appearance: 'system',
    lastCenter: config.defaultCenter,
    hasRequestedBackgroundLocation: false,
  };
}

/** Stores each setting under its own key, so an invalid value falls back without the others. */
export class SettingsService {
  constructor(private readonly dependencies: Dependencies) {}

  async loadSettings(): Promise<void> {
    await Promise.all(SETTING_KEYS.map((key) => this.loadSetting(key)));
  }

  /** Applies at once. A failed write shows a toast. */
  async updateSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Promise<void> {
    const { keyValueStorage, logger, stores, toastService } = this.dependencies;
    stores.settings.setState({ [key]: value });
    try {
      await keyValueStorage.setItem(getStorageKey(key), JSON.stringify(value));
    } catch (error) {
      logger.logError(`Failed to store setting ${key}`, error);
      // The user did not choose lastCenter, so its loss is not worth an interruption.
      if (key === 'lastCenter') return;
      toastService.showToast({ message: messages.app.settingSaveFailed, tone: 'error' });
    }
  }

  private async loadSetting<Key extends keyof Settings>(key: Key): Promise<void> {
    const { stores } = this.dependencies;
    const storedValue = await readStoredValue(
      this.dependencies,
      getStorageKey(key),
      SETTING_SCHEMAS[key],
    );
    if (storedValue.status === 'valid') {
      stores.settings.setState({ [key]: storedValue.value });
    } else if (storedValue.status === 'missing' && key === 'themeId') {
      // Only the first launch takes the map theme from the system appearance.
      await this.updateSetting('themeId', stores.settings.getState().themeId);
    }
  }
}

function getStorageKey(key: keyof Settings): string {
  return `settings.${key}`;
}
