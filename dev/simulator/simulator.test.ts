import { describe, expect, it, vi } from 'vitest';

import { Simulator } from './simulator';
import { createWorld, updateAccess } from './world';
import { getDistanceM } from '../../src/domain/geo';
import { ApiClient } from '../../src/services/api/apiClient';
import { createApp } from '../../src/services/createApp';
import {
  buildCoordinate,
  buildFix,
  buildFixSequence,
  ORIGIN,
  repeatSpeed,
} from '../../test/builders/fixes';
import { buildCornerRoute } from '../../test/builders/routes';
import { createFakeDependencies } from '../../test/fakes/createTestApp';
import { installFakeTimers } from '../../test/fakes/installFakeTimers';

const DESTINATION = buildCoordinate(600, 400);

async function launchApp({ device = undefined, usesDeviceGps = false } = {}) {
  device ??= await createFakeDependencies();
  const world = createWorld({ usesDeviceGps });
  const simulator = new Simulator({ ...device, routeSource: new ApiClient(device), world });
  const { autopilot, clock, locationProvider } = simulator;
  const app = createApp({ ...device, clock, locationProvider });
  const fixes = [];
  app.locationService.addFixListener(async (batch) => void fixes.push(...batch));
  await Promise.all([app.startupService.startApp(), simulator.startSimulation(app)]);
  await app.locationService.setConsumerActive('map', true);
  return { ...app, autopilot, device, fixes, simulator, world };
}

async function launchAppOnTrip(device = undefined) {
  const app = await launchApp({ device });
  await advanceSeconds(1);
  await app.destinationService.dropPin(DESTINATION);
  await app.destinationService.startPlannedTrip();
  app.autopilot.driveRoute();
  return app;
}

function advanceSeconds(durationS) {
  return vi.advanceTimersByTimeAsync(durationS * 1000);
}

function mapPairs(fixes, getValue) {
  return fixes.slice(1).map((fix, index) => getValue(fixes[index], fix));
}

installFakeTimers();

describe('time', () => {
  it('delivers one fix for each simulated second', async () => {
    const { fixes, world } = await launchApp();
    world.setState({ timeScale: 20 });
    await advanceSeconds(3);
    expect(mapPairs(fixes, (from, to) => to.ts - from.ts)).toEqual(Array(59).fill(1000));
  });

  it('keeps the clock on the time base of the fixes', async () => {
    const { clock, fixes, world } = await launchApp();
    world.setState({ timeScale: 50 });
    await advanceSeconds(2);
    expect(fixes.at(-1).ts).toBe(clock.getTimeMs());
  });
});

describe('driving the route', () => {
  it('parks at the destination', async () => {
    const { fixes, world } = await launchAppOnTrip();
    await advanceSeconds(120);
    expect(getDistanceM(fixes.at(-1), DESTINATION)).toBeLessThan(1);
    expect(world.getState().driveMode).toBe('parked');
  });

  it('accelerates and brakes within the limits of a road car', async () => {
    const { fixes, world } = await launchAppOnTrip();
    world.setState({ targetSpeedKmh: 120 });
    await advanceSeconds(120);
    const changesKmh = mapPairs(fixes, (from, to) => to.speedKmh - from.speedKmh);
    expect(Math.max(...changesKmh)).toBeLessThan(10);
    expect(Math.min(...changesKmh)).toBeGreaterThan(-30);
  });

  it('slows for a corner', async () => {
    const { fixes } = await launchAppOnTrip();
    await advanceSeconds(120);
    expect(fixes.find((fix) => Math.round(fix.headingDeg) === 90).speedKmh).toBeLessThan(30);
  });

  it('follows the new route after a detour, without a jump', async () => {
    const { autopilot, device, fixes } = await launchAppOnTrip();
    await advanceSeconds(15);
    autopilot.leaveRoute();
    await advanceSeconds(180);
    expect(device.network.backendRequests.length).toBeGreaterThan(1);
    expect(getDistanceM(fixes.at(-1), DESTINATION)).toBeLessThan(1);
    expect(Math.max(...mapPairs(fixes, getDistanceM))).toBeLessThan(14);
  });

  it('stops when the trip ends', async () => {
    const { fixes, navigationService } = await launchAppOnTrip();
    await advanceSeconds(15);
    await navigationService.endTrip();
    await advanceSeconds(5);
    expect(fixes.at(-1).speedKmh).toBe(0);
  });
});

describe('tunnels', () => {
  it('delivers no fix between the portals', async () => {
    const device = await createFakeDependencies();
    device.network.calculateRoute = ({ from, to }) => ({
      ...buildCornerRoute(from, to),
      roadSegments: [{ fromIndex: 0 }, { fromIndex: 1, isTunnel: true }],
    });

    const { fixes } = await launchAppOnTrip(device);
    await advanceSeconds(120);

    expect(getDistanceM(fixes.at(-1), buildCoordinate(600))).toBeLessThan(10);
  });
});

describe('receiver errors', () => {
  async function receiveRawFixes() {
    const app = await launchApp();
    const rawFixes = [];
    app.simulator.locationProvider.setFixHandler(async (batch) => void rawFixes.push(...batch));
    return { ...app, rawFixes };
  }

  it('shifts the timestamps by gpsClockOffsetS', async () => {
    const { clock, rawFixes, world } = await receiveRawFixes();
    world.setState({ gpsClockOffsetS: -120 });
    await advanceSeconds(1);
    expect(rawFixes[0].ts).toBe(clock.getTimeMs() - 120_000);
  });

  it('keeps the timestamps when the phone’s clock steps', async () => {
    const { clock, rawFixes } = await receiveRawFixes();
    clock.stepClock(3_600_000);
    await advanceSeconds(2);
    expect(rawFixes.map((fix) => clock.getTimeMs() - fix.ts)).toEqual([3_601_000, 3_600_000]);
  });

  it('moves a parked car by more than its accuracy, at speed 0', async () => {
    const { rawFixes, world } = await receiveRawFixes();
    world.setState({ hasParkedDrift: true });
    await advanceSeconds(120);
    const driftedFixes = rawFixes.filter((fix) => getDistanceM(fix, ORIGIN) > fix.accuracyM);
    expect(new Set(driftedFixes.map((fix) => fix.speedKmh))).toEqual(new Set([0]));
  });

  it('displaces exactly one fix for an outlier', async () => {
    const { rawFixes, simulator } = await receiveRawFixes();
    simulator.gpsReceiver.scheduleOutlier();
    await advanceSeconds(3);
    expect(rawFixes.map((fix) => Math.round(getDistanceM(fix, ORIGIN)))).toEqual([2000, 0, 0]);
  });
});

describe('cruising', () => {
  it('requests another route at the end of each', async () => {
    const { autopilot, device } = await launchApp();
    autopilot.cruiseRoads();
    await advanceSeconds(160);
    const [first, second] = device.network.backendRequests;
    expect(getDistanceM(second.body.from, first.body.to)).toBeLessThan(1);
  });

  it('drives in a straight line when routing fails', async () => {
    const { autopilot, device, fixes } = await launchApp();
    device.network.isOnline = false;
    autopilot.cruiseRoads();
    await advanceSeconds(30);
    expect(getDistanceM(fixes.at(-1), buildCoordinate(380))).toBeLessThan(15);
  });
});

describe('launch', () => {
  it('records a 0–100 time of about 7 s when the car was moving', async () => {
    const { autopilot, recordingService } = await launchAppOnTrip();
    await advanceSeconds(10);
    await recordingService.startRecording();
    autopilot.startLaunch();
    await advanceSeconds(20);
    const { drive } = await recordingService.stopRecording();
    expect(drive.zeroToHundredS).toBeCloseTo(7.1, 0);
  });

  it('records a top speed of at least 100 km/h', async () => {
    const { autopilot, recordingService } = await launchApp();
    await recordingService.startRecording();
    autopilot.startLaunch();
    await advanceSeconds(20);
    const { drive } = await recordingService.stopRecording();
    expect(drive.topSpeedKmh).toBeGreaterThanOrEqual(100);
  });
});

describe('trace replay', () => {
  it.each([40, 5000, 900_000])('adds no distance for a start %i m away', async (offsetM) => {
    const { recordingService, simulator } = await launchApp();
    const start = buildFix({ ...buildCoordinate(0, offsetM), ts: Date.UTC(2020, 0, 1) });
    await recordingService.startRecording();
    await advanceSeconds(5);
    simulator.replayTrace([start, ...buildFixSequence(start, repeatSpeed(36, 50))]);
    await advanceSeconds(60);
    const { drive } = await recordingService.stopRecording();
    expect(drive.distanceM).toBeCloseTo(500, 0);
  });
});

describe('location access', () => {
  it('delivers no fixes without a GPS signal', async () => {
    const { fixes, world } = await launchApp();
    world.setState({ hasGpsSignal: false });
    await advanceSeconds(5);
    expect(fixes).toEqual([]);
  });

  it('sets the location blocker when the permission changes to denied', async () => {
    const { stores, world } = await launchApp();
    updateAccess(world, { permission: 'denied' });
    await advanceSeconds(0);
    expect(stores.location.getState().blocker).toBe('denied');
  });

  it('resolves a foreground permission request with whileUsing', async () => {
    const { locationService, stores, world } = await launchApp();
    updateAccess(world, { permission: 'undetermined' });
    await locationService.requestForegroundPermission();
    expect(stores.location.getState().access.permission).toBe('whileUsing');
  });
});

describe('device GPS', () => {
  it('delivers only the fixes of the device, shifted by the clock offset', async () => {
    const { clock, device, fixes } = await launchApp({ usesDeviceGps: true });
    clock.offsetMs = 60_000;
    await advanceSeconds(3);
    await device.locationProvider.deliverFixes([buildFix({ ts: Date.now() })]);
    expect(fixes.map((fix) => fix.ts)).toEqual([clock.getTimeMs()]);
  });

  it('has updateMode off while usesDeviceGps is false', async () => {
    const { device, world } = await launchApp({ usesDeviceGps: true });
    world.setState({ usesDeviceGps: false });
    await advanceSeconds(0);
    expect(device.locationProvider.updateMode).toBe('off');
  });
});

describe('relaunch', () => {
  it('keeps the position, the clock offset and the permission', async () => {
    const first = await launchAppOnTrip();
    first.world.setState({ timeScale: 20 });
    updateAccess(first.world, { permission: 'whileUsing' });
    await advanceSeconds(10);
    vi.clearAllTimers();

    const second = await launchApp({ device: first.device });
    await advanceSeconds(1);

    expect(getDistanceM(second.fixes[0], DESTINATION)).toBeLessThan(1);
    expect(second.clock.getTimeMs()).toBe(first.clock.getTimeMs());
    expect(second.stores.location.getState().access.permission).toBe('whileUsing');
  });

  it('starts at the center of a different region', async () => {
    const { device } = await launchAppOnTrip();
    await advanceSeconds(30);
    vi.clearAllTimers();
    const defaultCenter = { lat: ORIGIN.lat + 1, lon: ORIGIN.lon };

    const { fixes } = await launchApp({
      device: { ...device, config: { ...device.config, defaultCenter } },
    });
    await advanceSeconds(1);

    expect(fixes[0]).toMatchObject(defaultCenter);
  });
});
