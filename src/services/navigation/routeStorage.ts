import { RouteRepository, type StoredRoute } from './routeRepository';
import type { Clock, Logger } from '../../types/device';
import type { Route } from '../../types/navigation';
import type { Database } from '../database/database';

/** Matching resumes from any earlier point, so progress needs no write per fix. */
const PROGRESS_SAVE_INTERVAL_M = 100;

/** Keeps the trip in progress on disk. A failure is logged, because guidance works without it. */
export class RouteStorage {
  private readonly repository: RouteRepository;
  private lastSaved: StoredRoute | null = null;
  /** Null after a failed write, so that the next save writes the whole route again. */
  private savedRouteId: string | null = null;

  constructor(private readonly dependencies: { clock: Clock; database: Database; logger: Logger }) {
    this.repository = new RouteRepository(dependencies.database);
  }

  async loadRoute(): Promise<StoredRoute | null> {
    try {
      return await this.repository.readRoute();
    } catch (error) {
      this.dependencies.logger.logError('Failed to read the stored route', error);
      return null;
    }
  }

  /** Writes when `route` has changed, or `progressM` has advanced by the save interval. */
  async saveRoute(route: Route, progressM: number): Promise<void> {
    const isUpToDate =
      route === this.lastSaved?.route &&
      progressM - this.lastSaved.progressM < PROGRESS_SAVE_INTERVAL_M;
    if (isUpToDate) return;

    const savedAt = new Date(this.dependencies.clock.getTimeMs()).toISOString();
    const current = { route, progressM, savedAt };
    const isNewRoute = route.id !== this.savedRouteId;
    this.lastSaved = current;
    this.savedRouteId = route.id;
    try {
      await (isNewRoute
        ? this.repository.replaceRoute(current)
        : this.repository.updateProgress(current));
    } catch (error) {
      this.savedRouteId = null;
      this.dependencies.logger.logError('Failed to store the route', error);
    }
  }

  async deleteRoute(): Promise<void> {
    try {
      await this.repository.deleteRoute();
    } catch (error) {
      this.dependencies.logger.logError('Failed to delete the stored route', error);
    }
  }
}
