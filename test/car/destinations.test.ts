import { describe, expect, it } from 'vitest';

import {
  createConnectedApp,
  createNavigatingApp,
  createSubscriberDependencies,
  enterQuery,
  flushPromises,
  pressControl,
  selectStation,
  setCarConnected,
  STADIUM,
  STATION,
} from './carHarness';
import { buildFix } from '../builders/fixes';
import { createTestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

describe('the destination list', () => {
  it('shows the route of the selected search result', async () => {
    const app = await createConnectedApp();

    await selectStation(app);

    expect(app.carSurface.getTemplate('destinations').routeRows).toMatchObject([
      { time: { value: '2', unit: 'min' }, subtitle: expect.stringContaining('1.6 km') },
    ]);
  });

  it('keeps its order when another recent destination is selected', async () => {
    const app = await createConnectedApp();
    await app.recentPlacesService.addPlace(STADIUM);
    await app.recentPlacesService.addPlace(STATION);
    await pressControl(app, 'Search');
    await pressControl(app, STATION.name);

    await pressControl(app, STADIUM.name);

    expect(app.carSurface.getTemplate('destinations')).toMatchObject({
      rows: [{ title: STATION.name }, { title: STADIUM.name }],
      selectedIndex: 1,
    });
  });

  it('shows a loading button while the route is calculated', async () => {
    const app = await createConnectedApp();
    await selectStation(app);
    app.network.latencyMs = 1000;

    await pressControl(app, STADIUM.name);

    expect(app.carSurface.getTemplate('destinations')).toMatchObject({
      routeRows: [],
      button: { label: 'Calculating route…', isLoading: true },
    });
  });

  it('shows a notice when routing fails, and Go after a successful Retry', async () => {
    const app = await createConnectedApp();
    await selectStation(app);
    app.network.isOnline = false;
    await pressControl(app, STADIUM.name);
    expect(app.carSurface.getTemplate('destinations').notice?.title).toBe(
      'Couldn’t calculate a route',
    );

    app.network.isOnline = true;
    await pressControl(app, 'Retry');

    expect(app.carSurface.getTemplate('destinations').button.label).toBe('Go');
  });

  it('disables Go until there is a location', async () => {
    const app = await createTestApp(await createSubscriberDependencies());
    await setCarConnected(app, true);
    await selectStation(app);
    expect(app.carSurface.getTemplate('destinations').button.isDisabled).toBe(true);

    await app.locationProvider.deliverFixes([buildFix({ ts: Date.now() })]);
    await flushPromises();

    expect(app.carSurface.getTemplate('destinations').button.isDisabled).toBeUndefined();
  });

  it('starts the phone’s trip on Go', async () => {
    const app = await createNavigatingApp();

    const route = app.stores.navigation.getState().trip?.route;
    expect(route?.destLabel).toBe(STATION.name);
    expect(app.carSurface.getTemplate('map').trip?.routeId).toBe(route?.id);
  });

  it('replaces a trip in progress on Go', async () => {
    const app = await createNavigatingApp();
    await pressControl(app, 'Search');
    await enterQuery(app, 'stadium');
    await pressControl(app, STADIUM.name);

    await pressControl(app, 'Go');

    expect(app.carSurface.getTemplate('map').trip?.remainingDistance.amount).toBe(5);
  });

  it('clears the plan and returns to the results on Back', async () => {
    const app = await createConnectedApp();
    await selectStation(app);

    app.carSurface.dispatchAction({ type: 'goBack' });

    expect(app.carSurface.getTemplate('search').query).toBe('central');
    expect(app.stores.destination.getState().plan).toBeNull();
  });
});

describe('a destination chosen on the phone', () => {
  it('opens on the idle map', async () => {
    const app = await createConnectedApp();

    await app.destinationService.dropPin(STADIUM);

    expect(app.carSurface.getTemplate('destinations').rows).toMatchObject([
      { title: 'Dropped pin' },
    ]);
  });

  it('closes when the phone clears it', async () => {
    const app = await createConnectedApp();
    await app.destinationService.selectPlace(STADIUM);

    app.destinationService.clearPlan();

    expect(app.carSurface.template?.kind).toBe('map');
  });

  it('keeps the map template during a trip', async () => {
    const app = await createNavigatingApp();

    await app.destinationService.selectPlace(STADIUM);

    expect(app.carSurface.template?.kind).toBe('map');
  });

  it('keeps the map template during a recording', async () => {
    const app = await createConnectedApp();
    await pressControl(app, 'Record');

    await app.destinationService.selectPlace(STADIUM);

    expect(app.carSurface.template?.kind).toBe('map');
  });

  it('replaces the car’s search with guidance when the phone starts it', async () => {
    const app = await createConnectedApp();
    await pressControl(app, 'Search');

    await app.destinationService.selectPlace(STADIUM);
    await app.destinationService.startPlannedTrip();

    expect(app.carSurface.getTemplate('map').trip?.guidance.kind).toBe('maneuver');
  });
});
