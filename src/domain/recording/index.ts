export { addFix, createDriveAccumulator, type DriveAccumulator } from './driveAccumulator';
export { computeDriveStats, finishDrive, getDriveDistanceM, isDriveTooShort } from './driveStats';
export { getLiveDriveStats, getLiveTimerPhase } from './liveDriveStats';
export { findEarlierEnd, isDriveEndNear } from './parking';
