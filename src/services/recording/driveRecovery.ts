import { Mutex } from 'async-mutex';

import type { DriveRepository, UnfinishedDrive } from './driveRepository';
import { finalizeDrive } from './finalizeDrive';
import { computeDriveStats } from '../../domain/recording';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { StopResult } from '../../stores/recordingState';
import type { Toast } from '../../stores/toastState';
import type { AppDependencies } from '../../types/dependencies';
import type { Drive } from '../../types/drive';
import { runInForeground } from '../location/runInForeground';
import type { ToastService } from '../toastService';

interface Dependencies extends Pick<AppDependencies, 'appLifecycle' | 'logger'> {
  getActiveDriveId: () => string | undefined;
  repository: DriveRepository;
  stores: Stores;
  toastService: ToastService;
}

/** Finishes the drives that a killed process left in the `recording` status. */
export class DriveRecovery {
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  recoverDrives(): Promise<void> {
    const { getActiveDriveId, logger, repository, stores } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const unfinishedDrives = await repository.selectUnfinishedDrives();
      const interruptedDrives = unfinishedDrives.filter(({ id }) => id !== getActiveDriveId());
      for (const interruptedDrive of interruptedDrives) {
        const drive = await this.rebuildDrive(interruptedDrive);
        const { outcome } = await finalizeDrive(drive, repository, logger);
        if (outcome === 'saved') stores.recording.setState({ recoveredDriveId: drive.id });
        this.showOutcome(outcome);
      }
    });
  }

  /** Returns the drive that Stop would have given at its last stored fix. */
  private async rebuildDrive({ id, startedAt }: UnfinishedDrive): Promise<Drive> {
    const fixes = await this.dependencies.repository.selectTrackPoints(id);
    const startedAtMs = Date.parse(startedAt);
    const endedAtMs = fixes.at(-1)?.ts ?? startedAtMs;
    const totals = computeDriveStats(fixes, startedAtMs, endedAtMs);
    return {
      id,
      status: 'saved',
      title: null,
      startedAt,
      endedAt: new Date(endedAtMs).toISOString(),
      ...totals,
    };
  }

  private retryRecovery(): void {
    this.recoverDrives().catch((error: unknown) => {
      this.dependencies.logger.logError('Failed to read interrupted drives', error);
      this.showOutcome('failed');
    });
  }

  private showOutcome(outcome: StopResult['outcome']): void {
    const { appLifecycle, toastService } = this.dependencies;
    const toasts: Record<StopResult['outcome'], Toast> = {
      saved: { message: messages.recording.recovered, tone: 'success' },
      discarded: { message: messages.recording.recoveryDiscarded },
      failed: {
        message: messages.recording.recoveryFailed,
        tone: 'error',
        action: { label: messages.common.retry, onPress: () => this.retryRecovery() },
      },
    };
    // The system can launch the app in the background, where a toast would expire unseen.
    runInForeground(appLifecycle, () => toastService.showToast(toasts[outcome]));
  }
}
