import { millisecondsInDay } from 'date-fns/constants';

import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import { advanceDate } from '../pausableTime';
import type { Scenario, Step } from '../scenario';

const { common, settings, subscription } = messages;

async function scrollToSubscriptionRow({ phone }: AppDriver): Promise<void> {
  await phone
    .getText(settings.carDisplay)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const paywallSteps: Step[] = [
  {
    name: 'subscription-paywall-offline',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Offline');
      await phone.pressButton(subscription.subscribe);
    },
    expectedText: subscription.paywall.planFailures.offline.title,
  },
  {
    name: 'subscription-paywall-store-unavailable',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'No store');
      await phone.pressButton(common.retry);
    },
    expectedText: subscription.paywall.planFailures.unavailable.title,
  },
  {
    name: 'subscription-paywall-loading',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Fails');
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(common.retry);
    },
    expectedText: subscription.paywall.loadingPlans,
  },
  { name: 'subscription-paywall-plans', expectedText: 'Yearly' },
  {
    name: 'subscription-paywall-purchasing',
    action: (app) => app.phone.pressButton(subscription.subscribe),
    expectedText: subscription.paywall.purchasing,
  },
  {
    name: 'subscription-paywall-failed',
    expectedText: subscription.paywall.purchaseFailures.failed.title,
  },
  {
    name: 'subscription-paywall-cancelled',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Cancels');
      await panel.selectOption('Network', 'Online');
      await phone.pressButton(subscription.subscribe);
    },
    expectedText: subscription.paywall.purchaseFailures.cancelled.title,
  },
  {
    name: 'subscription-paywall-pending',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Pending');
      await phone.pressButton(subscription.subscribe);
    },
    expectedText: subscription.paywall.pending.title,
  },
  {
    name: 'subscription-paywall-subscribed',
    action: (app) => app.panel.selectOption('Billing', 'OK'),
    expectedText: subscription.paywall.subscribed.title,
  },
  {
    name: 'subscription-settings-subscribed',
    action: (app) => app.phone.pressButton(common.done),
    expectedText: subscription.manage,
  },
];

const statusSteps: Step[] = [
  {
    name: 'subscription-prompt-on-settings',
    action: (app) => app.panel.setSwitch('Connect car', true),
    expectedText: messages.app.carUpgrade.title,
  },
  {
    name: 'subscription-paywall-checking',
    action: async ({ panel, phone }) => {
      await phone.pressButton(messages.app.carUpgrade.action);
      await phone.waitForText('Yearly');
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(subscription.subscribe);
      await phone.waitForText(subscription.paywall.checking.title);
      await panel.selectOption('Billing', 'Offline');
    },
    expectedText: subscription.paywall.checking.title,
  },
  {
    name: 'subscription-car-checking',
    expectedText: messages.car.lockedMessages.checking,
    area: 'car',
  },
  {
    name: 'subscription-settings-checking',
    action: async (app) => {
      await app.phone.pressButton(common.done);
      await scrollToSubscriptionRow(app);
    },
    expectedText: subscription.status.checking,
  },
];

const unknownStatusSteps: Step[] = [
  {
    name: 'subscription-settings-unknown',
    action: async (app) => {
      await app.phone.waitForText(subscription.status.notSubscribed);
      await app.panel.selectOption('Billing', 'Offline');
      // The cached entitlement expires after 7 days.
      await advanceDate(app.page, 8 * millisecondsInDay);
      await app.panel.setSwitch('Connect car', true);
      await scrollToSubscriptionRow(app);
    },
    expectedText: subscription.status.unknown,
  },
  {
    name: 'subscription-car-unknown',
    expectedText: messages.car.lockedMessages.unknown,
    area: 'car',
  },
  {
    name: 'subscription-prompt-on-destination',
    action: async (app, destination) => {
      await app.openTab('Map');
      await app.selectDestination(destination);
      await app.panel.selectOption('Billing', 'OK');
    },
    expectedText: messages.app.carUpgrade.title,
  },
];

export const subscriptionScenarios: Scenario[] = [
  { initialUrl: '/settings', steps: paywallSteps },
  { initialUrl: '/settings', steps: statusSteps },
  { initialUrl: '/settings', steps: unknownStatusSteps },
];
