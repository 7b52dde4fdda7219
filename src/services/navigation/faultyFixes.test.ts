import { describe, expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { startTestTrip, STATION } from '../../../test/navigation/serviceHarness';

installFakeTimers();

describe('one fix that jumps faster than 300 km/h', () => {
  async function sendJumpedFix(jumpCoordinate) {
    const services = await startTestTrip();
    await services.driveTo(200);
    await services.sendFix(jumpCoordinate);
    await services.parkAt([200, 0], 5);
    return services;
  }

  it('does not advance progress', async () => {
    const { getTrip } = await sendJumpedFix(buildCoordinate(310));

    const { route, navState } = getTrip();
    expect(route.completedDistanceM + navState.progressM).toBeCloseTo(200, 0);
  });

  it('does not cause a reroute', async () => {
    const { network } = await sendJumpedFix(buildCoordinate(310));

    expect(network.backendRequests).toHaveLength(1);
  });

  it('does not arrive when its position is the destination', async () => {
    const { getTrip } = await sendJumpedFix(STATION);

    expect(getTrip().navState.state).toBe('navigating');
  });
});

it('reroutes on the third fix of 3 consistent fixes after a jump', async () => {
  const { network, parkAt } = await startTestTrip();

  await parkAt([0, 500], 3);

  expect(network.backendRequests).toHaveLength(2);
});

it('speaks 2 s before a turn when a moving receiver reports a speed of 0', async () => {
  const { sendFix, speechSynthesizer } = await startTestTrip();

  for (let northM = 20; northM <= 960; northM += 20) {
    await sendFix({ ...buildCoordinate(northM), speedKmh: 0 });
  }

  expect(speechSynthesizer.spokenTexts.at(-1)).toBe('Turn right onto Station Road');
});
