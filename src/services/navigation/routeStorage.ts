import { z } from 'zod';

import { RouteRepository, type StoredRoute } from './routeRepository';
import type { AppDependencies } from '../../types/dependencies';
import type { Route } from '../../types/navigation';
import type { Database } from '../database/database';
import { readStoredValue } from '../storedValue';

/** Matching resumes from any earlier point, so progress needs no write per fix. */
const PROGRESS_SAVE_INTERVAL_M = 100;
/** Holds the id of a route whose trip has ended, while the database fails to delete it. */
const ENDED_ROUTE_ID_KEY = 'endedRouteId';
const MARK_RETRY_DELAY_MS = 5000;

export interface RouteStorageDependencies extends Pick<
  AppDependencies,
  'clock' | 'keyValueStorage' | 'logger'
> {
  database: Database;
}

/** Keeps the trip in progress on disk. A failure is logged, because guidance works without it. */
export class RouteStorage {
  private readonly repository: RouteRepository;
  private lastSaved: StoredRoute | null = null;
  /** True after a failed write, so that the next save writes the whole route. */
  private hasWriteFailed = false;
  /** The id of the route that the database holds. */
  private storedRouteId: string | null = null;

  constructor(private readonly dependencies: RouteStorageDependencies) {
    this.repository = new RouteRepository(dependencies.database);
  }

  async loadRoute(): Promise<StoredRoute | null> {
    const storedRoute = await this.readRoute();
    if (storedRoute === null) return null;
    this.storedRouteId = storedRoute.route.id;

    const endedId = await readStoredValue(this.dependencies, ENDED_ROUTE_ID_KEY, z.string());
    if (endedId.status !== 'valid' || endedId.value !== storedRoute.route.id) return storedRoute;
    await this.deleteRoute();
    return null;
  }

  /** Writes when `route` has changed, or `progressM` has changed by the save interval. */
  async saveRoute(route: Route, progressM: number): Promise<void> {
    const previous = this.lastSaved;
    const isUpToDate =
      route === previous?.route &&
      Math.abs(progressM - previous.progressM) < PROGRESS_SAVE_INTERVAL_M;
    if (isUpToDate) return;

    const isRouteRowCurrent =
      !this.hasWriteFailed &&
      route.id === previous?.route.id &&
      route.completedDistanceM === previous.route.completedDistanceM;
    const savedAt = new Date(this.dependencies.clock.getTimeMs()).toISOString();
    this.lastSaved = { route, progressM, savedAt };
    this.hasWriteFailed = false;
    try {
      await (isRouteRowCurrent
        ? this.repository.updateProgress(this.lastSaved)
        : this.repository.replaceRoute(this.lastSaved));
      this.storedRouteId = route.id;
    } catch (error) {
      this.hasWriteFailed = true;
      this.dependencies.logger.logError('Failed to store the route', error);
    }
  }

  /** After this, the stored route is never loaded again, even when the database keeps it. */
  async deleteRoute(): Promise<void> {
    this.lastSaved = null;
    try {
      await this.repository.deleteRoute();
      this.storedRouteId = null;
    } catch (error) {
      this.dependencies.logger.logError('Failed to delete the stored route', error);
      if (this.storedRouteId !== null) await this.markRouteEnded(this.storedRouteId);
    }
  }

  private async readRoute(): Promise<StoredRoute | null> {
    try {
      return await this.repository.readRoute();
    } catch (error) {
      this.dependencies.logger.logError('Failed to read the stored route', error);
      return null;
    }
  }

  private async markRouteEnded(routeId: string): Promise<void> {
    const { keyValueStorage, logger } = this.dependencies;
    try {
      await keyValueStorage.setItem(ENDED_ROUTE_ID_KEY, JSON.stringify(routeId));
    } catch (error) {
      logger.logError(`Failed to store ${ENDED_ROUTE_ID_KEY}`, error);
      setTimeout(() => void this.markRouteEnded(routeId), MARK_RETRY_DELAY_MS);
    }
  }
}
