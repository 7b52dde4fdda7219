import { describe, expect, it, vi } from 'vitest';

import { buildDriveFixes, repeatSpeed } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { computeStats } from '../../../test/recording/computeStats';
import {
  countTrackPoints,
  createTestRecorder,
  failStatements,
  getToast,
  replayFixes,
  replaySpeeds,
  selectDrives,
  startTestDrive,
  stopTestDrive,
  type TestRecorder,
} from '../../../test/recording/createTestRecorder';
import { messages } from '../../i18n';

installFakeTimers();

const SPEEDS_KMH = [0, 0, 20, 40, 60, 80, 101, 90, 60, 30, 0, 0, 10, 20, 30];

function relaunchApp(recorder: TestRecorder) {
  return createTestRecorder(recorder.exportDatabaseFile());
}

async function relaunchAndRecover(killedRecorder: TestRecorder) {
  const recorder = await relaunchApp(killedRecorder);
  await recorder.recordingService.recoverDrives();
  return recorder;
}

describe('an interrupted drive', () => {
  it('has the same totals as a Stop at its last fix', async () => {
    const stoppedDrive = (await stopTestDrive(await startTestDrive(SPEEDS_KMH)))!;
    vi.setSystemTime(stoppedDrive.startedAt);
    const killedRecorder = await startTestDrive(SPEEDS_KMH);
    vi.setSystemTime(Date.now() + 86_400_000);

    const drives = await selectDrives(await relaunchAndRecover(killedRecorder));

    expect(drives).toEqual([{ ...stoppedDrive, id: expect.any(String) }]);
  });

  it('shows its toast once the app is in the foreground', async () => {
    const recorder = await relaunchApp(await startTestDrive(SPEEDS_KMH));
    recorder.appLifecycle.setInForeground(false);
    await recorder.recordingService.recoverDrives();
    vi.advanceTimersByTime(60_000);

    recorder.appLifecycle.setInForeground(true);

    expect(getToast(recorder)?.message).toBe(messages.recording.recovered('0.15 km'));
  });

  it('is discarded with a toast when it has no fixes', async () => {
    const recorder = await relaunchAndRecover(await startTestDrive());

    expect(await selectDrives(recorder)).toEqual([]);
    expect(getToast(recorder)?.message).toBe(messages.recording.recoveryDiscarded);
  });

  it('is discarded when Stop could not delete it', async () => {
    const recorder = await startTestDrive([36, 36]);
    failStatements(recorder, 'DELETE FROM drives');
    await recorder.recordingService.stopRecording();

    expect(await selectDrives(await relaunchAndRecover(recorder))).toEqual([]);
  });

  it.each([
    ['recoverDrives', 'startRecording'],
    ['startRecording', 'recoverDrives'],
  ] as const)('stays separate from a new drive when %s overlaps %s', async (...methods) => {
    const recorder = await relaunchApp(await startTestDrive(SPEEDS_KMH));

    await Promise.all(methods.map((method) => recorder.recordingService[method]()));
    await replaySpeeds(recorder, repeatSpeed(36, 20));
    await recorder.recordingService.stopRecording();

    expect(await selectDrives(recorder)).toMatchObject([{ durationS: 15 }, { durationS: 20 }]);
  });
});

describe('a failed recovery', () => {
  async function failRecovery(sqlFragment: string) {
    const recorder = await relaunchApp(await startTestDrive(SPEEDS_KMH));
    failStatements(recorder, sqlFragment);
    await recorder.recordingService.recoverDrives();
    recorder.interceptSql.mockReset();
    return recorder;
  }

  it('resolves and keeps the track points when the save fails', async () => {
    expect(await countTrackPoints(await failRecovery('COMMIT'))).toBe(SPEEDS_KMH.length);
  });

  it('saves the drive on Retry', async () => {
    const recorder = await failRecovery('COMMIT');
    const onSave = vi.fn();
    recorder.recordingService.addSaveListener(onSave);

    getToast(recorder)?.action?.onPress();
    await vi.advanceTimersByTimeAsync(0);

    const [savedDrive] = onSave.mock.calls[0];
    expect(await selectDrives(recorder)).toMatchObject([{ id: savedDrive.id, status: 'saved' }]);
  });

  it('offers Retry again when the retry cannot read the database', async () => {
    const recorder = await failRecovery('COMMIT');
    const retryAction = getToast(recorder)?.action;
    recorder.toastService.dismissToast();
    failStatements(recorder, 'FROM drives');

    retryAction?.onPress();
    await vi.advanceTimersByTimeAsync(0);

    expect(getToast(recorder)?.action?.label).toBe(messages.common.retry);
  });

  it('rejects when the database cannot be read', async () => {
    await expect(failRecovery('FROM drives')).rejects.toThrow();
  });
});

describe('a killed process', () => {
  const fixes = buildDriveFixes(SPEEDS_KMH);
  /** The first fix and the ten seconds that a saved drive needs. */
  const minFixCount = 11;

  /** Lets `statementLimit` statements run, and no later one. */
  function scheduleKill(recorder: TestRecorder, statementLimit: number) {
    const processState = { isKilled: false, statementCount: 0 };
    recorder.interceptSql.mockImplementation(() => {
      processState.isKilled = ++processState.statementCount > statementLimit;
      if (processState.isKilled) throw new Error('process killed');
    });
    return processState;
  }

  async function expectRecoveredFixes(killedRecorder: TestRecorder, fixCount: number) {
    const recorder = await relaunchAndRecover(killedRecorder);
    const expectedDrives =
      fixCount < minFixCount
        ? []
        : [{ status: 'saved', ...computeStats(fixes.slice(0, fixCount)) }];
    expect(await selectDrives(recorder)).toMatchObject(expectedDrives);
    expect(await countTrackPoints(recorder)).toBe(0);
  }

  it('loses no delivered fix after any statement from first launch to Stop', async () => {
    for (let statementLimit = 0, isKilled = true; isKilled; statementLimit++) {
      vi.setSystemTime(fixes[0].ts);
      const recorder = await createTestRecorder();
      const processState = scheduleKill(recorder, statementLimit);
      let deliveredFixCount = 0;

      await recorder.recordingService.startRecording();
      for (const fix of fixes) {
        await replayFixes(recorder, [fix]);
        if (!processState.isKilled) deliveredFixCount++;
      }
      await recorder.recordingService.stopRecording();

      await expectRecoveredFixes(recorder, deliveredFixCount);
      isKilled = processState.isKilled;
    }
  });

  it('saves the drive exactly once after any statement of its recovery', async () => {
    const firstRecorder = await startTestDrive();
    await replayFixes(firstRecorder, fixes);
    const databaseFile = firstRecorder.exportDatabaseFile();

    for (let statementLimit = 0, isKilled = true; isKilled; statementLimit++) {
      const recorder = await createTestRecorder(databaseFile.slice());
      const processState = scheduleKill(recorder, statementLimit);

      await Promise.allSettled([recorder.recordingService.recoverDrives()]);

      await expectRecoveredFixes(recorder, fixes.length);
      isKilled = processState.isKilled;
    }
  });
});
