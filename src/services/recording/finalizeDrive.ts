import type { DriveRepository } from './driveRepository';
import type { DriveResult } from './driveResult';
import { isDriveTooShort } from '../../domain/recording';
import type { StopResult } from '../../stores/recordingState';
import type { Logger } from '../../types/device';

/** Saves the drive, or deletes it when it is too short. A failed save keeps its track points. */
export async function finalizeDrive(
  result: DriveResult,
  repository: DriveRepository,
  logger: Logger,
): Promise<StopResult> {
  const { drive } = result;
  if (isDriveTooShort(drive)) {
    // After a failed delete, the next recovery discards the drive again.
    await repository.deleteDrive(drive.id).catch((error: unknown) => {
      logger.logError(`Failed to delete discarded drive ${drive.id}`, error);
    });
    const cause = drive.noSignalS > drive.durationS / 2 ? 'noSignal' : 'tooShort';
    return { outcome: 'discarded', cause };
  }
  try {
    await repository.saveDrive(result);
    return { outcome: 'saved', ...result };
  } catch (error) {
    logger.logError(`Failed to save drive ${drive.id}`, error);
    return { outcome: 'failed' };
  }
}
