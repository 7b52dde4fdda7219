export { addFix, createDriveAccumulator, type DriveAccumulator } from './driveAccumulator';
export { computeDriveStats, type DriveTotals, finishDrive, isDriveTooShort } from './driveStats';
export { getLiveDriveStats } from './liveDriveStats';
