export { addFix, createDriveAccumulator, type DriveAccumulator } from './driveAccumulator';
export { computeDriveStats, finishDrive, isDriveTooShort } from './driveStats';
export { getLiveDriveStats, getLiveTimerPhase } from './liveDriveStats';
