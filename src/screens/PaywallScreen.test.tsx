import { describe, expect, it, jest } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { FakeBilling } from '../../dev/billing/fakeBilling';
import { advanceTime, pressButton, pressControl } from '../../test/screens/actions';
import { renderApp } from '../../test/screens/renderApp';

async function openPaywall(billingSettings: Partial<FakeBilling> = {}) {
  const app = await renderApp({ initialUrl: '/settings' });
  Object.assign(app.billing, billingSettings);
  await pressButton('Subscribe');
  return app;
}

describe('plans', () => {
  it('disables Subscribe until the plans have loaded', async () => {
    await openPaywall({ latencyMs: 500 });
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    await advanceTime(500);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('lists the store’s prices and selects the first plan', async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, €19.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, €2.99 a month' })).not.toBeChecked();
  });

  it('renders the plans outside the scroll view of the intro', async () => {
    await openPaywall();
    const intro = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
    expect(intro.getByText('Turn-by-turn on your themed map')).toBeOnTheScreen();
    expect(intro.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('shows the active status when the refresh finds a subscription', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await app.billing.setSubscribed(true);
    await pressButton('Subscribe');
    expect(screen.getByText('Pacenote Car is active')).toBeOnTheScreen();
  });

  it('shows the renewal terms of the selected plan', async () => {
    await openPaywall();
    await pressControl('radio', /^Monthly/);
    expect(screen.getByText(/^€2\.99 a month, renews automatically/)).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Plans need a connection'],
    ['unavailable', 'The store isn’t available'],
  ] as const)('offers Retry when the store is %s', async (outcome, expectedTitle) => {
    const app = await openPaywall({ outcome });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    app.billing.outcome = 'success';
    await pressButton('Retry');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('purchase', () => {
  it('sends the id of the selected plan', async () => {
    const app = await openPaywall();
    const purchase = jest.spyOn(app.billing, 'purchase');
    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe');
    expect(purchase).toHaveBeenCalledWith('car.monthly');
  });

  it('disables the plans and Restore while it is in flight', async () => {
    const app = await openPaywall();
    app.billing.latencyMs = 500;
    await pressButton('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribing…' })).toBeBusy();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('shows the active status on the paywall', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText('Pacenote Car is active')).toBeOnTheScreen();
  });

  it('shows the expiry date in Settings after Done', async () => {
    await openPaywall();
    await pressButton('Subscribe');

    await pressButton('Done');

    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });

  it('shows that the car display is open when a car is connected', async () => {
    const app = await openPaywall();
    await act(async () => app.carSurface.setConnected(true));
    await pressButton('Subscribe');
    expect(screen.getByText('Pacenote is now open on your car’s display.')).toBeOnTheScreen();
  });

  it('hides the plans until the retry when the refresh after an accepted purchase fails', async () => {
    const app = await openPaywall();
    jest.spyOn(app.billing, 'getEntitlement').mockRejectedValueOnce(new Error('connection reset'));
    await pressButton('Subscribe');
    expect(screen.getByText('Checking your subscription')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText('Pacenote Car is active')).toBeOnTheScreen();
  });

  it('hides the plans until "See plans" is pressed when the result is pending', async () => {
    await openPaywall({ outcome: 'pending' });
    await pressButton('Subscribe');
    expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
    await pressButton('See plans');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('shows a toast when it fails after the paywall is closed', async () => {
    const app = await openPaywall({ outcome: 'failed' });
    app.billing.latencyMs = 3000;
    await pressButton('Subscribe');
    await pressButton('Close');
    await advanceTime(3000);
    expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', ['Purchase cancelled']],
    ['failed', ['The purchase didn’t go through']],
    ['offline', ['Subscribing needs a connection']],
  ] as const)('with the result %s shows the messages %j', async (outcome, expectedTitles) => {
    const app = await openPaywall();
    app.billing.outcome = outcome;
    await pressButton('Subscribe');
    const [, ...messageHeadings] = screen.getAllByRole('heading');
    expect(messageHeadings.map(({ props }) => props.children)).toEqual(expectedTitles);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

it('restores a subscription', async () => {
  const app = await openPaywall();
  await app.billing.setSubscribed(true);
  await pressButton('Restore');
  expect(screen.getByText('Pacenote Car is active')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy'],
  ['Close', 'Settings'],
])('navigates on %s to the %s screen', async (buttonName, expectedHeading) => {
  await openPaywall();
  await pressButton(buttonName);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
