import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types/device';

const LOCK_TAG = 'pacenote-driving';

export const keepAwake: KeepAwake = {
  setEnabled: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG),
};
