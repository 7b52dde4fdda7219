import type { ReactElement } from 'react';

import { ControlRow, OptionRow, RowButton, Section, SwitchRow } from './controls';
import { useStandIns, useWorldState } from './StandInsContext';
import type { LocationPermission } from '../../src/types/location';
import { updateAccess } from '../simulator/world';

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  always: 'Always',
  whileUsing: 'While using',
  denied: 'Denied',
  undetermined: 'Ask',
};

/** By `gpsClockOffsetS`. */
const CLOCK_OFFSET_LABELS: Record<string, string> = {
  0: 'None',
  '-6': '−6 s',
  '-120': '−2 min',
  '-3600': '−1 h',
};
const CLOCK_STEP_MS = 3_600_000;

export function LocationSection(): ReactElement {
  const { simulator, world } = useStandIns();
  const { access, gpsClockOffsetS, hasGpsSignal, hasParkedDrift } = useWorldState();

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
      <SwitchRow
        label="Drift while parked"
        isOn={hasParkedDrift}
        onChange={(isOn) => world.setState({ hasParkedDrift: isOn })}
      />
      <OptionRow
        label="GPS clock offset"
        optionLabels={CLOCK_OFFSET_LABELS}
        selectedValue={String(gpsClockOffsetS)}
        onChange={(value) => world.setState({ gpsClockOffsetS: Number(value) })}
      />
      <ControlRow>
        <RowButton
          label="Phone clock +1 h"
          icon="time-outline"
          onPress={() => simulator.clock.stepClock(CLOCK_STEP_MS)}
        />
        <RowButton
          label="Send an outlier"
          icon="shuffle"
          onPress={() => simulator.gpsReceiver.scheduleOutlier()}
        />
      </ControlRow>
    </Section>
  );
}
