import { describe, expect, it, vi } from 'vitest';

import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { CORNER } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';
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

    await driveTo(880);

    expect(speechSynthesizer.spokenTexts.slice(1)).toEqual([
      'In a quarter of a mile, Turn right onto Station Road',
      'In 300 feet, Turn right onto Station Road',
    ]);
  });

  it('speaks nothing while voice is off', async () => {
    const { driveTo, settingsService, speechSynthesizer } = await startTestTrip();
    await settingsService.updateSetting('voiceOn', false);

    await driveTo(2000);

    expect(speechSynthesizer.spokenTexts).toEqual(['Drive along Mill Lane']);
  });

  /** The 500 m prompt is playing and the 100 m prompt is pending. */
  async function startWithPendingPrompt() {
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
    const services = await startWithPendingPrompt();

    await interrupt(services);
    await vi.advanceTimersByTimeAsync(0);

    expect(services.speechSynthesizer.stopCount).toBe(1);
    expect(services.speechSynthesizer.spokenTexts.join()).not.toContain('In 100 metres');
  });

  it('drops a pending turn when the car leaves the route', async () => {
    const { parkAt, speechSynthesizer } = await startWithPendingPrompt();

    await parkAt([920, -80], 2);
    speechSynthesizer.finishUtterance();
    await vi.advanceTimersByTimeAsync(0);

    expect(speechSynthesizer.spokenTexts.at(-1)).toContain('In 500 metres');
  });
});

describe('the 50% milestone', () => {
  async function passMilestone() {
    const services = await startTestTrip();
    await services.driveTo(1020);
    return services;
  }

  it('is spoken', async () => {
    const { speechSynthesizer } = await passMilestone();

    expect(speechSynthesizer.spokenTexts.at(-1)).toBe('50 percent of the route complete');
  });

  it('shows a toast', async () => {
    const { stores } = await passMilestone();

    expect(stores.toast.getState().toast).toMatchObject({
      message: '50% of the route complete',
      tone: 'milestone',
      isDeferrable: true,
    });
  });

  it('plays success feedback', async () => {
    const { haptics } = await passMilestone();

    expect(haptics.feedbackTypes).toEqual(['success']);
  });
});

it.each([true, false])(
  'speaks a warning only when voiceOn is true (voiceOn: %s)',
  async (voiceOn) => {
    const { announcer, settingsService, speechSynthesizer } = await startTestTrip();
    await settingsService.updateSetting('voiceOn', voiceOn);

    announcer.announceWarning('Storage is full');

    expect(speechSynthesizer.spokenTexts.includes('Storage is full')).toBe(voiceOn);
  },
);

it('calls a listener for each milestone', async () => {
  const { driveTo, navigationService } = await startTestTrip();
  const listener = vi.fn();
  navigationService.addMilestoneListener(listener);

  await driveTo(2000);

  expect(listener.mock.calls).toEqual([[50], [80]]);
});

it.each([60_000, -3_600_000])('speaks turns after the clock steps by %i ms', async (stepMs) => {
  const { driveTo, speechSynthesizer } = await startTestTrip();
  await driveTo(200);

  vi.setSystemTime(Date.now() + stepMs);
  await driveTo(980);

  expect(speechSynthesizer.spokenTexts.filter((text) => text.includes('right'))).toHaveLength(3);
});

it('speaks a turn inside a tunnel on a timer', async () => {
  const { driveTo, getTrip, navigationService, speechSynthesizer } = await startTestTrip();
  const roadSegments = [{ fromIndex: 0, isTunnel: true }];
  await navigationService.startTrip({ ...buildResponse(CORNER), roadSegments }, getTrip().route);
  await driveTo(100);

  await vi.advanceTimersByTimeAsync(44_000);

  expect(speechSynthesizer.spokenTexts.at(-1)).toBe('Turn right');
});

describe('background location', () => {
  it('runs during a trip', async () => {
    const { locationProvider } = await startTestTrip();

    expect(locationProvider.updateMode).toBe('background');
  });

  it('stops on arrival, and the finished trip stays in the store', async () => {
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
