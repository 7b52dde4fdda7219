import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import {
  driveNorth,
  launchPhoneApp,
  lockPhone,
  recreateActivity,
  unlockPhone,
} from './phoneHarness';
import { buildCoordinate } from '../builders/fixes';
import { endPhoneCall, isMusicDucked, nativeAudio } from '../fakes/fakeExpoAudio';
import { nativeKeepAwake } from '../fakes/fakeExpoKeepAwake';
import { endWatches, nativeLocation } from '../fakes/fakeExpoLocation';
import { describeOnPlatform } from '../platform';
import { advanceTime, longPressMap, openTab, pressButton } from '../screens/actions';
import { startRecording, startTrip } from '../screens/journeys';

const LIVE_SPEED = /^Speed: 72/;

describe('the position on Map', () => {
  it('updates after a lock and an unlock', async () => {
    await launchPhoneApp();
    await lockPhone();

    await unlockPhone();
    await driveNorth(2);

    expect(screen.getByLabelText(LIVE_SPEED)).toBeOnTheScreen();
  });

  it('updates after a watch error', async () => {
    await launchPhoneApp();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    endWatches({ isErrorDelivered: true });
    await driveNorth(4);

    expect(screen.getByLabelText(LIVE_SPEED)).toBeOnTheScreen();
  });
});

describe('with the phone locked', () => {
  it('speaks the maneuver prompts', async () => {
    await launchPhoneApp();
    await startTrip();

    await lockPhone();
    await driveNorth(72);

    expect(nativeAudio.spokenTexts).toContainEqual(expect.stringMatching(/^In 500 metres/));
  });

  it('finishes the arrival prompt before it stops the location task', async () => {
    await launchPhoneApp();
    await longPressMap(buildCoordinate(200, 0));
    await pressButton('Start');
    await lockPhone();

    for (let elapsedS = 0; elapsedS < 20 && nativeLocation.registeredTasks.size > 0; elapsedS++) {
      await driveNorth(1);
    }

    expect(nativeLocation.registeredTasks.size).toBe(0);
    expect(nativeAudio.spokenTexts.at(-1)).toMatch(/arrived/);
  });

  it('restarts the location task after 120 s without a fix, and never unregisters it', async () => {
    await launchPhoneApp();
    await startRecording();
    await driveNorth(2);
    await lockPhone();
    Object.assign(nativeLocation, { taskStartCount: 0, sourceCounts: [] });

    await advanceTime(120_000);

    expect(nativeLocation.taskStartCount).toBeGreaterThan(0);
    expect(nativeLocation.sourceCounts).not.toContain(0);
  });
});

describe('a recreated activity', () => {
  it('continues the recording', async () => {
    const app = await launchPhoneApp();
    await startRecording();
    await driveNorth(5);

    await recreateActivity(app);
    await driveNorth(5);

    expect(screen.getByText('0.20 km')).toBeOnTheScreen();
  });

  it('sets the keep-awake flag on the new window', async () => {
    const app = await launchPhoneApp();
    await startRecording();

    await recreateActivity(app);

    expect(nativeKeepAwake.hasWindowFlag).toBe(true);
  });

  it('speaks later prompts', async () => {
    const app = await launchPhoneApp();
    await startTrip();

    await recreateActivity(app);
    await driveNorth(72);

    expect(nativeAudio.spokenTexts).toContainEqual(expect.stringMatching(/^In 500 metres/));
  });
});

describeOnPlatform('ios', () => {
  it('ducks music during a prompt and not after a later phone call', async () => {
    await launchPhoneApp();
    await startTrip();
    expect(isMusicDucked()).toBe(true);
    await driveNorth(10);

    endPhoneCall();

    expect(isMusicDucked()).toBe(false);
  });
});

it('opens the car display when a pending purchase completes under a locked screen', async () => {
  const app = await launchPhoneApp();
  await openTab('Settings');
  await act(async () => app.carSurface.setConnected(true));
  app.billing.outcome = 'pending';
  await pressButton('See plans');
  await pressButton('Subscribe');
  expect(app.carSurface.getTemplate('message').text).toMatch(/when your purchase goes through/);
  await lockPhone();

  await act(() => app.billing.completePendingPurchase());
  await advanceTime(0);

  expect(app.carSurface.template?.kind).toBe('map');
});
