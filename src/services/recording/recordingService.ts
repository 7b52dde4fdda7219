import isEqual from 'fast-deep-equal';

import { ActiveDrive } from './activeDrive';
import { DriveRecovery } from './driveRecovery';
import { DriveRepository } from './driveRepository';
import { finalizeDrive } from './finalizeDrive';
import { messages } from '../../i18n';
import type { StopResult } from '../../stores/recordingState';
import type { AppDependencies } from '../../types/dependencies';
import type { Unsubscribe } from '../../types/device';
import type { FixHandler } from '../../types/location';
import type { Core } from '../createCore';
import type { LocationService } from '../location/locationService';

const MIN_TICK_DELAY_MS = 50;

interface Dependencies
  extends
    Pick<AppDependencies, 'appLifecycle' | 'clock' | 'createId' | 'logger'>,
    Pick<Core, 'database' | 'stores' | 'toastService'> {
  locationService: LocationService;
}

interface Recording {
  drive: ActiveDrive;
  fixListener: FixHandler;
  removeFixListener: Unsubscribe;
}

/** Records one drive at a time, from Record until it is saved or discarded. */
export class RecordingService {
  private readonly repository: DriveRepository;
  private readonly recovery: DriveRecovery;
  private recording: Recording | null = null;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new DriveRepository(dependencies.database, dependencies.logger);
    this.recovery = new DriveRecovery({
      ...dependencies,
      repository: this.repository,
      getActiveDriveId: () => this.recording?.drive.id,
    });
  }

  /** Saves or discards interrupted drives. Rejects only when the database cannot be read. */
  recoverDrives(): Promise<void> {
    return this.recovery.recoverDrives();
  }

  async startRecording(): Promise<void> {
    const { locationService, logger, stores } = this.dependencies;
    if (this.recording) return;
    const { blocker } = stores.location.getState();
    if (blocker) {
      this.showError(messages.map.locationBlockers[blocker].title);
      return;
    }

    this.recording = this.createRecording();
    const { drive, removeFixListener } = this.recording;
    stores.recording.setState({ status: 'starting' });
    try {
      await this.repository.insertUnfinishedDrive(drive);
    } catch (error) {
      logger.logError(`Failed to insert drive ${drive.id}`, error);
      removeFixListener();
      this.recording = null;
      stores.recording.setState({ status: 'idle' });
      this.showError(messages.recording.startFailed);
      return;
    }
    stores.recording.setState({ status: 'recording', liveDrive: drive.getLiveDrive(null) });
    this.scheduleTick(drive);
    await locationService.setConsumerActive('recording', true);
  }

  /** Returns null when there is nothing to stop. In the `saveFailed` status, retries the save. */
  async stopRecording(): Promise<StopResult | null> {
    const { locationService, logger, stores } = this.dependencies;
    const { status } = stores.recording.getState();
    if (!this.recording || (status !== 'recording' && status !== 'saveFailed')) return null;

    const { drive, fixListener, removeFixListener } = this.recording;
    drive.stopClock();
    clearTimeout(this.tickTimer);
    stores.recording.setState({ status: 'saving' });
    await locationService.waitForQueuedFixes(fixListener);
    removeFixListener();
    // If the save fails and the app is then killed, recovery needs every track point.
    await this.writeTrackPoints(drive);

    const stopResult = await finalizeDrive(drive.buildSavedDrive(), this.repository, logger);
    this.publishStopResult(stopResult);
    // Last, because the system can suspend a backgrounded app once location updates stop.
    await locationService.setConsumerActive('recording', false);
    return stopResult;
  }

  private createRecording(): Recording {
    const { clock, createId, locationService, stores } = this.dependencies;
    const speedKmh = stores.location.getState().speedKmh ?? 0;
    const drive = new ActiveDrive(createId(), speedKmh, clock, this.repository);
    const fixListener: FixHandler = async (fixes) => {
      drive.addFixes(fixes);
      this.publishLiveDrive(drive);
      await this.writeTrackPoints(drive);
    };
    return { drive, fixListener, removeFixListener: locationService.addFixListener(fixListener) };
  }

  /** A failure does not affect the totals, and the next call writes the same fixes again. */
  private async writeTrackPoints(drive: ActiveDrive): Promise<void> {
    try {
      await drive.writeTrackPoints();
    } catch (error) {
      this.dependencies.logger.logError(`Failed to write track points of drive ${drive.id}`, error);
    }
  }

  /** Ticks on each whole second of elapsed time. */
  private scheduleTick(drive: ActiveDrive): void {
    const delayMs = Math.max(MIN_TICK_DELAY_MS, 1000 - (drive.getElapsedMs() % 1000));
    this.tickTimer = setTimeout(() => {
      this.scheduleTick(drive);
      this.publishLiveDrive(drive);
    }, delayMs);
  }

  private publishLiveDrive(drive: ActiveDrive): void {
    const store = this.dependencies.stores.recording;
    const { status, liveDrive: displayedDrive } = store.getState();
    if (status !== 'recording') return;
    const liveDrive = drive.getLiveDrive(displayedDrive);
    if (!isEqual(liveDrive, displayedDrive)) store.setState({ liveDrive });
  }

  private publishStopResult(stopResult: StopResult): void {
    const { stores, toastService } = this.dependencies;
    if (stopResult.outcome === 'failed') {
      stores.recording.setState({ status: 'saveFailed', stopResult });
      this.showError(messages.recording.saveFailed);
      return;
    }
    this.recording = null;
    stores.recording.setState({ status: 'idle', liveDrive: null, stopResult });
    if (stopResult.outcome === 'discarded') {
      toastService.showToast({ message: messages.recording.discarded });
    }
  }

  private showError(message: string): void {
    this.dependencies.toastService.showToast({ message, tone: 'error' });
  }
}
