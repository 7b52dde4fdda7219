import isEqual from 'fast-deep-equal';

import { ActiveDrive } from './activeDrive';
import { DriveRecovery } from './driveRecovery';
import { DriveRepository } from './driveRepository';
import { finalizeDrive } from './finalizeDrive';
import { messages } from '../../i18n';
import type { StopResult } from '../../stores/recordingState';
import type { AppDependencies } from '../../types/dependencies';
import type { Unsubscribe } from '../../types/device';
import type { Drive } from '../../types/drive';
import type { TrackFix } from '../../types/location';
import { ListenerSet } from '../../utils/listenerSet';
import type { Core } from '../createCore';
import type { LocationService } from '../location/locationService';

const MIN_TICK_DELAY_MS = 50;

interface Dependencies
  extends
    Pick<AppDependencies, 'appLifecycle' | 'clock' | 'createId' | 'logger'>,
    Pick<Core, 'database' | 'stores' | 'timeline' | 'toastService'> {
  locationService: LocationService;
}

interface Recording {
  drive: ActiveDrive;
  removeFixListener: Unsubscribe;
}

/** Records one drive at a time, from Record until it is saved or discarded. */
export class RecordingService {
  private readonly repository: DriveRepository;
  private readonly recovery: DriveRecovery;
  private readonly stopListeners = new ListenerSet<StopResult>();
  private readonly saveListeners = new ListenerSet<Drive>();
  private recording: Recording | null = null;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new DriveRepository(dependencies.database);
    this.recovery = new DriveRecovery({
      ...dependencies,
      repository: this.repository,
      getActiveDriveId: () => this.recording?.drive.id,
      onDriveSaved: (drive) => this.saveListeners.emitEvent(drive),
    });
  }

  /** `listener` receives the result of each Stop, from the phone or the car. */
  addStopListener(listener: (result: StopResult) => void): Unsubscribe {
    return this.stopListeners.addListener(listener);
  }

  /** `listener` receives each drive that Stop or recovery has saved. */
  addSaveListener(listener: (drive: Drive) => void): Unsubscribe {
    return this.saveListeners.addListener(listener);
  }

  /** Saves or discards interrupted drives. Rejects only when the database cannot be read. */
  recoverDrives(): Promise<void> {
    return this.recovery.recoverDrives();
  }

  /** Resolves to `failed` after a toast that names the cause. */
  async startRecording(): Promise<'started' | 'alreadyRecording' | 'failed'> {
    const { locationService, logger, stores } = this.dependencies;
    if (this.recording) return 'alreadyRecording';
    const { blocker } = stores.location.getState();
    if (blocker) {
      this.showError(messages.map.locationBlockers[blocker].title);
      return 'failed';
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
      return 'failed';
    }
    stores.recording.setState({ status: 'recording', liveDrive: drive.getLiveDrive(null) });
    this.scheduleTick(drive);
    await locationService.setConsumerActive('recording', true);
    return 'started';
  }

  /** Returns null when there is nothing to stop. In the `saveFailed` status, retries the save. */
  async stopRecording(): Promise<StopResult | null> {
    const { locationService, logger, stores } = this.dependencies;
    const { status } = stores.recording.getState();
    if (!this.recording || (status !== 'recording' && status !== 'saveFailed')) return null;

    const { drive, removeFixListener } = this.recording;
    drive.stopClock();
    clearTimeout(this.tickTimer);
    stores.recording.setState({ status: 'saving' });
    removeFixListener();
    // If the save fails and the app is then killed, recovery needs every track point.
    await drive.writeProgress();

    const stopResult = await finalizeDrive(drive.buildResult(), this.repository, logger);
    this.applyStopResult(drive, stopResult);
    this.stopListeners.emitEvent(stopResult);
    if (stopResult.outcome === 'saved') this.saveListeners.emitEvent(stopResult.drive);
    // Last, because the system can suspend a backgrounded app once location updates stop.
    await locationService.setConsumerActive('recording', false);
    return stopResult;
  }

  private createRecording(): Recording {
    const { locationService } = this.dependencies;
    const drive = new ActiveDrive(this.dependencies, this.repository);
    const removeFixListener = locationService.addFixListener((fixes) =>
      this.addFixes(drive, fixes),
    );
    return { drive, removeFixListener };
  }

  private addFixes(drive: ActiveDrive, fixes: TrackFix[]): Promise<void> {
    drive.addFixes(fixes);
    // A write that fails or recovers is published with the next fix or tick.
    this.publishLiveDrive(drive);
    return drive.writeProgress();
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

  private applyStopResult(drive: ActiveDrive, stopResult: StopResult): void {
    const { stores, toastService } = this.dependencies;
    if (stopResult.outcome === 'failed') {
      stores.recording.setState({ status: 'saveFailed', liveDrive: drive.getLiveDrive(null) });
      return;
    }
    this.recording = null;
    stores.recording.setState({ status: 'idle', liveDrive: null });
    if (stopResult.outcome === 'discarded') {
      toastService.showToast({ message: messages.recording.discarded[stopResult.cause] });
    }
  }

  private showError(message: string): void {
    this.dependencies.toastService.showToast({ message, tone: 'error' });
  }
}
