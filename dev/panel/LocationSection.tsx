import type { ReactElement } from 'react';

import { OptionRow, Section, SwitchRow } from './controls';
import { useStandIns, useWorldState } from './StandInsContext';
import type { LocationPermission } from '../../src/types/location';
import { updateAccess } from '../simulator/world';

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  always: 'Always',
  whileUsing: 'While using',
  denied: 'Denied',
  undetermined: 'Ask',
};

export function LocationSection(): ReactElement {
  const { world } = useStandIns();
  const { access, hasGpsSignal } = useWorldState();

  return (
    <Section title="Simulated location">
      <SwitchRow
        label="GPS signal"
        isOn={hasGpsSignal}
        onChange={(isOn) => world.setState({ hasGpsSignal: isOn })}
      />
      <SwitchRow
        label="Location services"
        isOn={access.isServiceEnabled}
        onChange={(isServiceEnabled) => updateAccess(world, { isServiceEnabled })}
      />
      <SwitchRow
        label="Precise location"
        isOn={access.isPrecise}
        onChange={(isPrecise) => updateAccess(world, { isPrecise })}
      />
      <OptionRow
        label="Permission"
        optionLabels={PERMISSION_LABELS}
        selectedValue={access.permission}
        onChange={(permission) => updateAccess(world, { permission })}
      />
    </Section>
  );
}
