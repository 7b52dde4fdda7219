import { Mutex } from 'async-mutex';

import type { DriveRepository } from './driveRepository';
import { buildDriveResult, type DriveResult, type UnfinishedDrive } from './driveResult';
import { finalizeDrive } from './finalizeDrive';
import { addFix, createDriveAccumulator } from '../../domain/recording';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { StopResult } from '../../stores/recordingState';
import type { Toast } from '../../stores/toastState';
import type { AppDependencies } from '../../types/dependencies';
import type { Drive } from '../../types/drive';
import { formatDistances, formatQuantity } from '../../utils/format';
import { runInForeground } from '../runInForeground';
import type { ToastService } from '../toastService';

interface Dependencies extends Pick<AppDependencies, 'appLifecycle' | 'logger'> {
  getActiveDriveId: () => string | undefined;
  onDriveSaved: (drive: Drive) => void;
  repository: DriveRepository;
  stores: Stores;
  toastService: ToastService;
}

/** Finishes the drives that a killed process left in the `recording` status. */
export class DriveRecovery {
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  recoverDrives(): Promise<void> {
    const { getActiveDriveId, logger, onDriveSaved, repository } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const unfinishedDrives = await repository.selectUnfinishedDrives();
      const interruptedDrives = unfinishedDrives.filter(({ id }) => id !== getActiveDriveId());
      for (const interruptedDrive of interruptedDrives) {
        const result = await finalizeDrive(
          await this.rebuildDrive(interruptedDrive),
          repository,
          logger,
        );
        if (result.outcome === 'saved') onDriveSaved(result.drive);
        this.showResult(result);
      }
    });
  }

  /** Returns the same result as a Stop at the last stored fix. */
  private async rebuildDrive(drive: UnfinishedDrive): Promise<DriveResult> {
    const fixes = await this.dependencies.repository.selectTrackPoints(drive.id);
    const accumulator = fixes.reduce(addFix, createDriveAccumulator(Date.parse(drive.startedAt)));
    return buildDriveResult(drive, accumulator, accumulator.countedUntilMs);
  }

  private retryRecovery(): void {
    this.recoverDrives().catch((error: unknown) => {
      this.dependencies.logger.logError('Failed to read interrupted drives', error);
      this.showResult({ outcome: 'failed' });
    });
  }

  private showResult(result: StopResult): void {
    const { appLifecycle, toastService } = this.dependencies;
    // The system can launch the app in the background, where a toast would expire unseen.
    runInForeground(appLifecycle, () => toastService.showToast(this.createToast(result)));
  }

  private createToast(result: StopResult): Toast {
    const text = messages.recording;
    const { speedUnit } = this.dependencies.stores.settings.getState();
    switch (result.outcome) {
      case 'saved':
        return {
          message: text.recovered(
            formatQuantity(formatDistances(result.drive.distanceM, speedUnit)[0]),
          ),
          tone: 'success',
        };
      case 'discarded':
        return { message: text.recoveryDiscarded };
      case 'failed':
        return {
          message: text.recoveryFailed,
          tone: 'error',
          action: { label: messages.common.retry, onPress: () => this.retryRecovery() },
        };
    }
  }
}
