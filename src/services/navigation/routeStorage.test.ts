import { describe, expect, it, vi } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { createFakeDependencies } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { CORNER } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';
import { createNavigationServices, startTestTrip } from '../../../test/navigation/serviceHarness';

installFakeTimers();

function relaunchApp({ device }) {
  vi.clearAllTimers();
  return createNavigationServices(device);
}

async function getRouteAfterRelaunch(services) {
  const { stores } = await relaunchApp(services);
  return stores.navigation.getState().resumableRoute;
}

async function relaunchAfterDriving(progressM) {
  const services = await startTestTrip();
  await services.driveTo(progressM);
  return relaunchApp(services);
}

describe('after the app is killed', () => {
  it('restores every field of the latest route as resumableRoute', async () => {
    const services = await startTestTrip();
    await services.driveTo(1100);
    await services.parkAt([1200, 100], 3);

    expect(await getRouteAfterRelaunch(services)).toEqual(services.getTrip().route);
  });

  it('resumes near the stored progress without a network', async () => {
    const { getTrip, locationProvider, navigationService, network } =
      await relaunchAfterDriving(700);
    network.isOnline = false;

    await navigationService.resumeTrip();

    expect(700 - getTrip().navState.progressM).toBeLessThan(120);
    expect(locationProvider.updateMode).toBe('background');
  });

  it('matches a fix 1.3 km beyond the stored progress', async () => {
    const { getTrip, navigationService, parkAt } = await relaunchAfterDriving(200);
    await navigationService.resumeTrip();

    await parkAt([1000, 500], 1);

    expect(getTrip().navState.progressM).toBeCloseTo(1500, 0);
  });

  it('does not fire a milestone again', async () => {
    const { driveTo, navigationService, speechSynthesizer } = await relaunchAfterDriving(1020);
    await navigationService.resumeTrip();

    await driveTo(1900);

    expect(speechSynthesizer.spokenTexts.join().match(/\d+ percent/g)).toEqual([
      '50 percent',
      '80 percent',
    ]);
  });

  it('restores the road segments and the toll preference', async () => {
    const services = await startTestTrip();
    const roadSegments = [{ fromIndex: 0, name: 'A2', speedLimitKmh: 100, isTunnel: true }];
    await services.navigationService.startTrip(
      { ...buildResponse(CORNER), roadSegments },
      { ...services.getTrip().route, avoidsTolls: true },
    );
    await vi.advanceTimersByTimeAsync(0);

    expect(await getRouteAfterRelaunch(services)).toMatchObject({
      roadSegments,
      avoidsTolls: true,
    });
  });

  it('clears resumableRoute when another trip starts', async () => {
    const { device } = await startTestTrip();

    const { stores } = await startTestTrip(device);

    expect(stores.navigation.getState().resumableRoute).toBeNull();
  });

  it('has no resumableRoute and logs an error when the stored route is invalid', async () => {
    const services = await startTestTrip();
    await services.database.runStatement(`UPDATE routes SET geometry = '[[9.5,'`);

    expect(await getRouteAfterRelaunch(services)).toBeNull();
    expect(services.logger.errors).toMatchObject([{ message: 'Failed to read the stored route' }]);
  });
});

describe('a trip that was stored at 55%', () => {
  async function resumeAfter(ageH) {
    const services = await startTestTrip();
    await services.driveTo(1120);
    const relaunched = await relaunchApp(services);
    vi.setSystemTime(Date.now() + ageH * 3_600_000);
    relaunched.network.isOnline = false;
    await relaunched.navigationService.resumeTrip();
    return relaunched;
  }

  it('continues after 11 hours', async () => {
    const { getTrip } = await resumeAfter(11);

    expect(getTrip().route.milestonesFired).toEqual([50]);
  });

  it.each([0, 600])('is a new trip after 13 hours, with the car at %i m', async (northM) => {
    const { getTrip, parkAt } = await resumeAfter(13);

    await parkAt([northM, 0], 2);

    expect(getTrip()).toMatchObject({
      navState: { state: 'navigating', percent: 0 },
      route: { destLabel: 'Central Station', milestonesFired: [] },
    });
  });
});

it.each([
  ['End', startTestTrip, ({ navigationService }) => navigationService.endTrip()],
  ['arrival', startTestTrip, ({ driveTo }) => driveTo(2000)],
  [
    'Discard',
    () => relaunchAfterDriving(100),
    ({ navigationService }) => navigationService.discardResumableRoute(),
  ],
])('deletes the stored route on %s', async (_label, createServices, finishTrip) => {
  const services = await createServices();
  const truncateWriteAheadLog = vi.spyOn(services.database, 'truncateWriteAheadLog');

  await finishTrip(services);

  const rows = await services.database.selectRows(
    'SELECT id FROM routes UNION SELECT routeId FROM routeProgress',
  );
  expect(rows).toEqual([]);
  expect(truncateWriteAheadLog).toHaveBeenCalledOnce();
});

describe('a full disk', () => {
  async function startWithFullDisk() {
    const device = await createFakeDependencies();
    const runStatement = vi.spyOn(device.sqlConnection, 'runStatement');
    runStatement.mockRejectedValue(new Error('database or disk is full'));
    return { ...(await startTestTrip(device)), freeDiskSpace: () => runStatement.mockRestore() };
  }

  it('does not stop guidance', async () => {
    const { driveTo, speechSynthesizer } = await startWithFullDisk();

    await driveTo(2000);

    expect(speechSynthesizer.spokenTexts.at(-1)).toBe('You have arrived at your destination');
  });

  it('stores the route once writes succeed again', async () => {
    const services = await startWithFullDisk();

    services.freeDiskSpace();
    await services.driveTo(200);

    expect(await getRouteAfterRelaunch(services)).toEqual(services.getTrip().route);
  });
});

describe('when writes start to fail during a trip', () => {
  async function changeDestination({ destinationService }) {
    await destinationService.dropPin(buildCoordinate(-500, -500));
    await destinationService.startPlannedTrip();
  }

  function failCalls(object, methodName) {
    return vi.spyOn(object, methodName).mockRejectedValue(new Error('disk is full'));
  }

  it.each([
    ['End', ({ navigationService }) => navigationService.endTrip()],
    ['a change of destination', changeDestination],
  ])('has no resumableRoute after %s and a relaunch', async (_label, leaveTrip) => {
    const services = await startTestTrip();
    const runStatement = failCalls(services.device.sqlConnection, 'runStatement');

    await leaveTrip(services);
    await vi.advanceTimersByTimeAsync(0);
    runStatement.mockRestore();

    expect(await getRouteAfterRelaunch(services)).toBeNull();
  });

  it('has no resumableRoute when the key-value storage recovers after End', async () => {
    const services = await startTestTrip();
    const runStatement = failCalls(services.device.sqlConnection, 'runStatement');
    const setItem = failCalls(services.keyValueStorage, 'setItem');
    await services.navigationService.endTrip();

    runStatement.mockRestore();
    setItem.mockRestore();
    await vi.advanceTimersByTimeAsync(5000);

    expect(await getRouteAfterRelaunch(services)).toBeNull();
  });
});
