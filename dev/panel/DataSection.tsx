import { type ReactElement, useState } from 'react';

import { ControlRow, RowButton, Section, SwitchRow } from './controls';
import { useStandIns, useWorldState } from './StandInsContext';
import { Text } from '../../src/components/ui';
import { useApp, useAppStore } from '../../src/contexts/AppContext';
import { mergeDrives } from '../../src/services/driveLog/savedDriveRepository';
import { buildSampleDrives } from '../simulator/sampleDrives';
import { parseTrace } from '../simulator/trace';

interface ActionResult {
  message: string;
  color: 'success' | 'error';
}

export function DataSection(): ReactElement {
  const { clock, driveLogService } = useApp();
  const { database, platform, simulator, world } = useStandIns();
  const { isStorageWorking, usesDeviceGps } = useWorldState();
  const isRecording = useAppStore('recording', (recording) => recording.status !== 'idle');
  const [result, setResult] = useState<ActionResult | null>(null);

  async function replayTrace(): Promise<string | null> {
    const file = await platform.fileAccess.pickFile();
    if (file === null) return null;
    const fixes = parseTrace(await file.readText());
    simulator.replayTrace(fixes);
    return `Loaded ${fixes.length} fixes. The time scale sets the pace.`;
  }

  async function addSampleDrives(): Promise<string> {
    const drives = buildSampleDrives(platform.createId, clock.getTimeMs());
    await database.runTransaction(async (connection) => {
      await mergeDrives(connection, drives);
    });
    await driveLogService.reloadDrives();
    return `Added ${drives.length} drives to the log.`;
  }

  async function runAction(action: () => Promise<string | null>): Promise<void> {
    try {
      const message = await action();
      setResult(message === null ? null : { message, color: 'success' });
    } catch (error) {
      setResult({ message: error instanceof Error ? error.message : `${error}`, color: 'error' });
    }
  }

  return (
    <Section title="Data">
      <ControlRow>
        <RowButton
          label="Replay a CSV trace"
          isDisabled={usesDeviceGps}
          onPress={() => runAction(replayTrace)}
        />
        <RowButton
          label="Reset the position"
          isDisabled={usesDeviceGps || isRecording}
          onPress={() => simulator.resetPosition()}
        />
        <RowButton label="Add sample drives" onPress={() => runAction(addSampleDrives)} />
      </ControlRow>
      {result && (
        <Text variant="caption" role="status" color={result.color}>
          {result.message}
        </Text>
      )}
      <SwitchRow
        label="Storage works"
        isOn={isStorageWorking}
        onChange={(isOn) => world.setState({ isStorageWorking: isOn })}
      />
    </Section>
  );
}
