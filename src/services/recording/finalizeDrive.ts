import type { DriveRepository } from './driveRepository';
import { isDriveTooShort } from '../../domain/recording';
import type { StopResult } from '../../stores/recordingState';
import type { Logger } from '../../types/device';
import type { Drive } from '../../types/drive';

/** Saves `drive`, or deletes it when it is too short. A failed save keeps its track points. */
export async function finalizeDrive(
  drive: Drive,
  repository: DriveRepository,
  logger: Logger,
): Promise<StopResult> {
  if (isDriveTooShort(drive)) {
    // After a failed delete, the next recovery discards the drive again.
    await repository.deleteDrive(drive.id).catch((error: unknown) => {
      logger.logError(`Failed to delete discarded drive ${drive.id}`, error);
    });
    return { outcome: 'discarded' };
  }
  try {
    await repository.saveDrive(drive);
    return { outcome: 'saved', drive };
  } catch (error) {
    logger.logError(`Failed to save drive ${drive.id}`, error);
    return { outcome: 'failed' };
  }
}
