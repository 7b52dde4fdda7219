import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OptionRow, Section, SwitchRow } from './controls';
import { useStandIns, useWorldState } from './StandInsContext';
import { useApp, useAppStore } from '../../src/contexts/AppContext';
import type { NetworkCondition, WorldState } from '../simulator/world';

const NETWORK_LABELS: Record<NetworkCondition, string> = {
  online: 'Online',
  slow: 'Slow',
  offline: 'Offline',
  serverError: '5xx',
  clientError: '4xx',
};

const BILLING_LABELS: Record<WorldState['billingOutcome'], string> = {
  success: 'OK',
  pending: 'Pending',
  cancelled: 'Cancels',
  failed: 'Fails',
  offline: 'Offline',
  unavailable: 'No store',
};

export function ServicesSection(): ReactElement {
  const { subscriptionService } = useApp();
  const { billing, carSurface, world } = useStandIns();
  const { billingOutcome, networkCondition } = useWorldState();
  const isCarConnected = useStore(carSurface.store, (car) => car.isConnected);
  const isSubscribed = useAppStore('subscription', (subscription) => subscription.carActive);

  async function setSubscribed(isOn: boolean): Promise<void> {
    await billing.setSubscribed(isOn);
    await subscriptionService.refreshEntitlement();
  }

  return (
    <Section title="Connections">
      <OptionRow
        label="Network"
        optionLabels={NETWORK_LABELS}
        selectedValue={networkCondition}
        onChange={(value) => world.setState({ networkCondition: value })}
      />
      <OptionRow
        label="Billing"
        optionLabels={BILLING_LABELS}
        selectedValue={billingOutcome}
        onChange={(value) => world.setState({ billingOutcome: value })}
      />
      <SwitchRow label="Has subscription" isOn={isSubscribed} onChange={setSubscribed} />
      <SwitchRow
        label="Connect car"
        isOn={isCarConnected}
        onChange={(isOn) => carSurface.setConnected(isOn)}
      />
    </Section>
  );
}
