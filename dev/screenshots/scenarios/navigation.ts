import { messages } from '../../../src/i18n';
import { driveRouteUntil } from '../pausableTime';
import type { Scenario, Step } from '../scenario';

const { common, map, navigation, recordingControls } = messages;

const guidanceSteps: Step[] = [
  {
    name: 'navigation-guiding',
    action: async (app, destination) => {
      await app.startTrip(destination);
      await app.panel.pressButton('Drive the route');
    },
    expectedText: /^Speed: [2-9]\d/,
  },
  {
    name: 'navigation-muted',
    action: (app) => app.phone.pressButton(navigation.mute),
    expectedText: navigation.unmute,
  },
  {
    name: 'navigation-route-overview',
    action: async ({ phone }) => {
      await phone.pressButton(navigation.unmute);
      await phone.pressButton(navigation.overview);
    },
    expectedText: map.recenter,
  },
  {
    name: 'navigation-step-list',
    action: async ({ panel, phone }) => {
      await panel.pressButton('Park the car');
      await phone.pressButton(map.recenter);
      await phone.pressButton(navigation.steps);
    },
    expectedText: common.close,
  },
  {
    name: 'navigation-minimised',
    action: async ({ phone }) => {
      await phone.pressButton(common.close);
      await phone.pressButton(navigation.minimize);
    },
    expectedText: navigation.returnToRoute,
  },
  {
    name: 'map-resume-route',
    action: async (app) => {
      await app.launchApp();
      await app.waitForFix();
    },
    expectedText: navigation.resume.title,
  },
];

const failureSteps: Step[] = [
  {
    name: 'navigation-gps-lost',
    action: async (app) => {
      await app.phone.pressButton(navigation.resume.action);
      await app.panel.pressButton('Drive the route');
      await app.fastForwardUntil(app.phone.root.getByLabel('Speed: 50').last());
      await app.panel.pressButton('Park the car');
      await app.panel.setSwitch('GPS signal', false);
    },
    expectedText: navigation.gpsLost,
  },
  {
    name: 'navigation-reroute-rejected',
    action: async (app) => {
      await app.panel.setSwitch('GPS signal', true);
      await app.panel.selectOption('Network', '4xx');
      await app.panel.pressButton('Leave the route');
      await app.setTimeScale(5);
    },
    expectedText: navigation.routeFailures.rejected.body,
  },
  {
    name: 'navigation-recalculating',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(common.retry);
    },
    expectedText: navigation.recalculating,
  },
  {
    name: 'navigation-no-signal',
    action: (app) => app.panel.selectOption('Network', 'Offline'),
    expectedText: navigation.noSignal,
  },
];

const trackingSteps: Step[] = [
  {
    name: 'navigation-tracking',
    action: async (app, destination) => {
      await app.selectDestination(destination);
      await app.phone.setSwitch(navigation.trackRoute, true);
      await app.phone.pressButton(navigation.start);
      await app.panel.pressButton('Drive the route');
      await app.fastForwardUntil(app.phone.getText(/^([5-9]|\d\d)%$/));
    },
    expectedText: navigation.routeProgress,
  },
  {
    name: 'recording-collapsed-on-navigation',
    action: async (app) => {
      await app.startRecording();
      await app.fastForwardUntil(app.phone.getRecordedDistance());
    },
    expectedText: recordingControls.expand,
  },
  {
    name: 'recording-expanded-on-navigation',
    action: (app) => app.phone.pressButton(recordingControls.expand),
    expectedText: recordingControls.elapsed,
  },
  {
    name: 'navigation-milestone-toast',
    action: async (app) => {
      await app.phone.pressButton(recordingControls.collapse);
      await driveRouteUntil(app, app.phone.getText(navigation.milestoneToast(50)));
    },
    expectedText: navigation.milestoneToast(50),
  },
];

const northUpSteps: Step[] = [
  {
    name: 'navigation-north-up',
    action: async (app, destination) => {
      await app.startTrip(destination);
      await app.phone.pressButton(map.showNorthUp);
    },
    expectedText: map.showHeadingUp,
  },
  {
    name: 'navigation-arrived',
    action: async (app) => {
      await app.panel.pressButton('Drive the route');
      await app.setTimeScale(20);
    },
    expectedText: navigation.arrived,
  },
];

export const navigationScenarios: Scenario[] = [
  { steps: [...guidanceSteps, ...failureSteps] },
  { steps: trackingSteps },
  { steps: northUpSteps },
];
