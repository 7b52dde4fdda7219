import { describe, expect, it, vi } from 'vitest';

import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { startTestTrip } from '../../../test/navigation/serviceHarness';

installFakeTimers();

describe('voice', () => {
  it('speaks the first instruction at Start', async () => {
    const { speechSynthesizer } = await startTestTrip();

    expect(speechSynthesizer.spokenTexts).toEqual(['Drive along Mill Lane']);
  });

  it('speaks distances in the route units', async () => {
    const { driveTo, settingsService, speechSynthesizer } = await startTestTrip();
    await settingsService.updateSetting('routeUnits', 'mi');

    await driveTo(920);

    expect(speechSynthesizer.spokenTexts.slice(1)).toEqual([
      'In 0.3 miles, turn right onto Station Road',
      'In 350 feet, turn right onto Station Road',
    ]);
  });

  it('speaks nothing while voice is off', async () => {
    const { driveTo, settingsService, speechSynthesizer } = await startTestTrip();
    await settingsService.updateSetting('voiceOn', false);

    await driveTo(2000);

    expect(speechSynthesizer.spokenTexts).toEqual(['Drive along Mill Lane']);
  });

  /** The 500 m prompt is playing and the 100 m prompt waits behind it. */
  async function startWithWaitingPrompt() {
    const services = await startTestTrip();
    services.speechSynthesizer.isManual = true;
    await services.driveTo(920);
    services.speechSynthesizer.stopCount = 0;
    return services;
  }

  it.each([
    ['mute', ({ settingsService }) => settingsService.updateSetting('voiceOn', false)],
    ['End', ({ navigationService }) => navigationService.endTrip()],
    ['a new route', ({ parkAt }) => parkAt([800, 80], 3)],
  ])('stops speech on %s', async (_label, interrupt) => {
    const services = await startWithWaitingPrompt();

    await interrupt(services);
    await vi.advanceTimersByTimeAsync(0);

    expect(services.speechSynthesizer.stopCount).toBe(1);
    expect(services.speechSynthesizer.spokenTexts.join()).not.toContain('In 100 metres');
  });

  it('drops a waiting turn when the car leaves the route', async () => {
    const { parkAt, speechSynthesizer } = await startWithWaitingPrompt();

    await parkAt([920, -80], 1);
    speechSynthesizer.finishUtterance();
    await vi.advanceTimersByTimeAsync(0);

    expect(speechSynthesizer.spokenTexts.at(-1)).toContain('In 500 metres');
  });
});

it('announces a milestone by voice, toast and vibration', async () => {
  const { driveTo, haptics, speechSynthesizer, stores } = await startTestTrip();

  await driveTo(1020);

  expect(speechSynthesizer.spokenTexts.at(-1)).toBe('You have completed 50 percent of the route');
  expect(stores.toast.getState().toast).toMatchObject({
    message: '50% of the route complete',
    tone: 'milestone',
  });
  expect(haptics.feedbackTypes).toEqual(['success']);
});

describe('background location', () => {
  it('runs during a trip', async () => {
    const { locationProvider } = await startTestTrip();

    expect(locationProvider.updateMode).toBe('background');
  });

  it('stops on arrival, while the trip stays for the arrival card', async () => {
    const { driveTo, getTrip, locationProvider } = await startTestTrip();

    await driveTo(1980);

    expect(locationProvider.updateMode).toBe('foreground');
    expect(getTrip().isGuidanceFinished).toBe(true);
  });

  it('stops on End', async () => {
    const { getTrip, locationProvider, navigationService } = await startTestTrip();

    await navigationService.endTrip();

    expect(locationProvider.updateMode).toBe('foreground');
    expect(getTrip()).toBeNull();
  });

  it('stops when a zero-length trip replaces the trip in progress', async () => {
    const { destinationService, locationProvider, stores } = await startTestTrip();
    await destinationService.dropPin(stores.location.getState().lastFix);

    await destinationService.startPlannedTrip();
    await vi.advanceTimersByTimeAsync(0);

    expect(locationProvider.updateMode).toBe('foreground');
  });
});
