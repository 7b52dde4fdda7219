import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../../src/types/dependencies';

const MAX_EVENT_COUNT = 100;

export interface DeviceEvent {
  id: number;
  type: 'speech' | 'haptics' | 'keepAwake' | 'settings';
  text: string;
}

/** Newest first. */
export type DeviceEventStore = StoreApi<{ events: DeviceEvent[] }>;

type Devices = Pick<
  AppDependencies,
  'haptics' | 'keepAwake' | 'operatingSystem' | 'speechSynthesizer'
>;

/** Wraps `devices` so that each effect is also listed in `eventStore`. */
export function observeDevices({
  haptics,
  keepAwake,
  operatingSystem,
  speechSynthesizer,
}: Devices): { devices: Devices; eventStore: DeviceEventStore } {
  const eventStore: DeviceEventStore = createStore(() => ({ events: [] as DeviceEvent[] }));

  function addEvent(type: DeviceEvent['type'], text: string, effect: Promise<void>): Promise<void> {
    eventStore.setState(({ events }) => ({
      events: [{ id: (events[0]?.id ?? 0) + 1, type, text }, ...events].slice(0, MAX_EVENT_COUNT),
    }));
    return effect;
  }

  const devices: Devices = {
    haptics: {
      playFeedback: (type) => addEvent('haptics', `Vibration: ${type}`, haptics.playFeedback(type)),
    },
    keepAwake: {
      setEnabled: (isEnabled) => {
        const text = isEnabled ? 'Screen kept awake' : 'Screen may sleep';
        return addEvent('keepAwake', text, keepAwake.setEnabled(isEnabled));
      },
    },
    operatingSystem: {
      ...operatingSystem,
      openAppSettings: () =>
        addEvent('settings', 'Opened the app’s permissions', operatingSystem.openAppSettings()),
      openLocationSettings: () =>
        addEvent('settings', 'Opened location settings', operatingSystem.openLocationSettings()),
      openSubscriptionSettings: () =>
        addEvent('settings', 'Opened subscriptions', operatingSystem.openSubscriptionSettings()),
    },
    speechSynthesizer: {
      speakText: (text) => addEvent('speech', text, speechSynthesizer.speakText(text)),
      stopSpeech: () => speechSynthesizer.stopSpeech(),
    },
  };
  return { devices, eventStore };
}
