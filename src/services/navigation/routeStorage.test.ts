import { describe, expect, it, vi } from 'vitest';

import { createFakeDependencies } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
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
  it('offers the latest route of the trip, whole', async () => {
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

  it('finds a car that is much further along the route', async () => {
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

  it('withdraws the offer when another trip starts', async () => {
    const { device } = await startTestTrip();

    const { stores } = await startTestTrip(device);

    expect(stores.navigation.getState().resumableRoute).toBeNull();
  });

  it('offers nothing and logs the cause when the stored route is damaged', async () => {
    const services = await startTestTrip();
    await services.database.runStatement(`UPDATE routes SET geometry = '[[9.5,'`);

    expect(await getRouteAfterRelaunch(services)).toBeNull();
    expect(services.logger.errors).toMatchObject([{ message: 'Failed to read the stored route' }]);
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
])('erases the stored route on %s', async (_label, createServices, finishTrip) => {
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

  it('delays storing the route only until there is space', async () => {
    const services = await startWithFullDisk();

    services.freeDiskSpace();
    await services.driveTo(200);

    expect(await getRouteAfterRelaunch(services)).toEqual(services.getTrip().route);
  });
});
