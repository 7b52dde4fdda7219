import { DriveTotalsRepository } from './driveTotalsRepository';
import { SavedDriveRepository } from './savedDriveRepository';
import type { Stores } from '../../stores';
import type { MonthTotals } from '../../stores/driveLogState';
import type { Clock, Logger } from '../../types/device';
import type { Drive } from '../../types/drive';
import { getMonthStartMs, listRecentMonthStartsMs } from '../../utils/months';
import type { Database } from '../database/database';

export const PAGE_SIZE = 30;

export interface DriveLogLoaderDependencies {
  clock: Clock;
  database: Database;
  logger: Logger;
  stores: Stores;
}

/** Reads pages of drives and their totals into the `driveLog` store. Calls must not overlap. */
export class DriveLogLoader {
  private readonly repository: SavedDriveRepository;
  private readonly totalsRepository: DriveTotalsRepository;

  constructor(private readonly dependencies: DriveLogLoaderDependencies) {
    this.repository = new SavedDriveRepository(dependencies.database);
    this.totalsRepository = new DriveTotalsRepository(dependencies.database);
  }

  /** Reads the loaded rows again, plus one for an added drive, and only then the totals. */
  async reloadDrives(): Promise<void> {
    const { logger, stores } = this.dependencies;
    try {
      await this.appendDrives(
        [],
        Math.max(PAGE_SIZE, stores.driveLog.getState().drives.length + 1),
      );
    } catch (error) {
      logger.logError('Failed to read the saved drives', error);
      stores.driveLog.setState({ status: 'failed' });
      return;
    }
    await this.loadTotals(new Map());
  }

  async loadNextPage(): Promise<void> {
    const { logger, stores } = this.dependencies;
    const { drives, nextPageStatus } = stores.driveLog.getState();
    if (nextPageStatus === 'none') return;
    try {
      await this.appendDrives(drives, PAGE_SIZE);
    } catch (error) {
      logger.logError(`Failed to read the drives after row ${drives.length}`, error);
      stores.driveLog.setState({ nextPageStatus: 'failed' });
      return;
    }
    await this.loadTotals(stores.driveLog.getState().monthTotals);
  }

  /** Reads the overall totals, and those of each displayed month that `cachedMonthTotals` lacks. */
  private async loadTotals(cachedMonthTotals: ReadonlyMap<number, MonthTotals>): Promise<void> {
    const { clock, logger, stores } = this.dependencies;
    const monthStartsMs = [
      ...listRecentMonthStartsMs(clock.getTimeMs()),
      ...stores.driveLog.getState().drives.map((drive) => getMonthStartMs(drive.startedAt)),
    ];
    try {
      const monthTotals = new Map(cachedMonthTotals);
      for (const monthStartMs of monthStartsMs) {
        if (monthTotals.has(monthStartMs)) continue;
        monthTotals.set(monthStartMs, await this.totalsRepository.getMonthTotals(monthStartMs));
      }
      stores.driveLog.setState({ totals: await this.totalsRepository.getTotals(), monthTotals });
    } catch (error) {
      logger.logError('Failed to read the drive totals', error);
      stores.driveLog.setState({ totals: null, monthTotals: new Map() });
    }
  }

  /** Publishes `newerDrives` followed by the next `rowCount` rows. */
  private async appendDrives(newerDrives: Drive[], rowCount: number): Promise<void> {
    // One extra row indicates whether another page exists.
    const rows = await this.repository.listDrives(rowCount + 1, newerDrives.at(-1));
    this.dependencies.stores.driveLog.setState({
      status: 'ready',
      drives: newerDrives.concat(rows.slice(0, rowCount)),
      nextPageStatus: rows.length > rowCount ? 'available' : 'none',
    });
  }
}
