import { describe, expect, it, vi } from 'vitest';

import { STATION, startTestTrip } from './serviceHarness';
import { buildCoordinate } from '../builders/fixes';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

describe('arrival', () => {
  async function arriveWithPromptPlaying() {
    const services = await startTestTrip();
    await services.driveTo(1940);
    services.speechSynthesizer.isManual = true;
    await services.driveTo(1980);
    return services;
  }

  async function finishSpeech({ speechSynthesizer }) {
    speechSynthesizer.isManual = false;
    speechSynthesizer.finishUtterance();
    await vi.advanceTimersByTimeAsync(0);
  }

  it('keeps background updates while the arrival prompt plays', async () => {
    const { getTrip, locationProvider } = await arriveWithPromptPlaying();

    expect(getTrip().isGuidanceFinished).toBe(true);
    expect(locationProvider.updateMode).toBe('background');
  });

  it('stops background updates when the arrival prompt ends', async () => {
    const services = await arriveWithPromptPlaying();

    await finishSpeech(services);

    expect(services.locationProvider.updateMode).toBe('foreground');
  });

  it('keeps background updates for a trip that starts during the arrival prompt', async () => {
    const services = await arriveWithPromptPlaying();
    await services.destinationService.selectPlace({ ...STATION, ...buildCoordinate(2000, 2000) });
    await services.destinationService.startPlannedTrip();

    await finishSpeech(services);

    expect(services.locationProvider.updateMode).toBe('background');
  });
});

describe('a speech failure', () => {
  it('shows its toast on return to the foreground when it occurred in the background', async () => {
    const { appLifecycle, driveTo, speechSynthesizer, stores } = await startTestTrip();
    vi.spyOn(speechSynthesizer, 'speakText').mockRejectedValue(new Error('No voice installed'));
    appLifecycle.setInForeground(false);
    await driveTo(800);

    appLifecycle.setInForeground(true);

    expect(stores.toast.getState().toast?.message).toMatch(/voice/i);
  });

  it('shows a second toast when it follows a successful utterance', async () => {
    const { driveTo, speechSynthesizer, toastService } = await startTestTrip();
    const showToast = vi.spyOn(toastService, 'showToast');
    vi.spyOn(speechSynthesizer, 'speakText')
      .mockRejectedValueOnce(new Error('Engine stopped'))
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('Engine stopped'));

    await driveTo(1800);

    expect(showToast.mock.calls.filter(([{ tone }]) => tone === 'error')).toHaveLength(2);
  });
});
