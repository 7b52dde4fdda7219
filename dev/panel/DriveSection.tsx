import type { ReactElement } from 'react';

import { ControlRow, OptionRow, RowButton, Section } from './controls';
import { useStandIns, useWorldState } from './StandInsContext';
import { Text } from '../../src/components/ui';
import { useAppStore } from '../../src/contexts/AppContext';
import type { DriveMode } from '../simulator/world';

const MODE_DESCRIPTIONS: Record<DriveMode, string> = {
  parked: 'Parked. Search, or press and hold the map.',
  route: 'Driving the route.',
  missTurn: 'Driving past the next turn.',
  cruise: 'Cruising nearby roads.',
  trace: 'Replaying a trace.',
};
const SPEED_LABELS: Record<string, string> = { 30: '30', 50: '50', 80: '80', 120: '120' };
const TIME_SCALE_LABELS: Record<string, string> = { 1: '1×', 5: '5×', 20: '20×', 50: '50×' };

export function DriveSection(): ReactElement {
  const { simulator, world } = useStandIns();
  const { autopilot } = simulator;
  const { driveMode, isInTunnel, targetSpeedKmh, timeScale } = useWorldState();
  const hasRoute = useAppStore('navigation', ({ trip }) => trip?.isGuidanceFinished === false);
  const isParked = driveMode === 'parked';

  return (
    <Section title="Simulated car">
      <Text variant="caption" color="onSurfaceVariant">
        {isParked && hasRoute
          ? 'Parked, with a route ready to drive.'
          : MODE_DESCRIPTIONS[driveMode]}
        {isInTunnel && ' In a tunnel, without GPS.'}
      </Text>
      <ControlRow>
        <RowButton
          label="Drive the route"
          icon="navigate"
          variant={isParked && hasRoute ? 'filled' : 'tonal'}
          isDisabled={!hasRoute}
          onPress={() => autopilot.driveRoute()}
        />
        <RowButton
          label="Cruise the roads"
          icon="car-sport"
          variant={isParked && !hasRoute ? 'filled' : 'tonal'}
          onPress={() => autopilot.cruiseRoads()}
        />
      </ControlRow>
      <ControlRow>
        <RowButton
          label="Miss the next turn"
          icon="arrow-up"
          isDisabled={!hasRoute}
          onPress={() => autopilot.missNextTurn()}
        />
        <RowButton
          label="Leave the route"
          icon="git-branch-outline"
          isDisabled={!hasRoute}
          onPress={() => autopilot.leaveRoute()}
        />
      </ControlRow>
      <ControlRow>
        <RowButton label="Launch 0–100" icon="flash" onPress={() => autopilot.startLaunch()} />
        <RowButton
          label="Park the car"
          icon="pause"
          variant={isParked ? 'tonal' : 'filled'}
          onPress={() => autopilot.setMode('parked')}
        />
      </ControlRow>
      <OptionRow
        label="Speed, km/h"
        optionLabels={SPEED_LABELS}
        selectedValue={String(targetSpeedKmh)}
        onChange={(value) => world.setState({ targetSpeedKmh: Number(value) })}
      />
      <OptionRow
        label="Time scale"
        optionLabels={TIME_SCALE_LABELS}
        selectedValue={String(timeScale)}
        onChange={(value) => world.setState({ timeScale: Number(value) })}
      />
    </Section>
  );
}
