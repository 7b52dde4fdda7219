import { LocalityRepository } from './localityRepository';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';

interface Dependencies extends Pick<AppDependencies, 'logger'> {
  apiClient: Pick<ApiClient, 'fetchLocalities'>;
  database: Database;
  stores: Stores;
}

/**
 * Finds the locality nearest to `lastFix`. It does nothing while `searchNearby` is off, and no
 * method rejects, because search also works without a locality.
 */
export class LocalityService {
  private readonly repository: LocalityRepository;
  /** Resolves to whether the cache matches the backend. */
  private refreshPromise: Promise<boolean> | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new LocalityRepository(dependencies.database);
  }

  /** Revalidates the cache once per launch. The next call retries a failure. */
  async refreshLocalities(): Promise<void> {
    if (!this.dependencies.stores.settings.getState().searchNearby) return;
    this.refreshPromise ??= this.downloadLocalities();
    if (!(await this.refreshPromise)) this.refreshPromise = null;
  }

  async findNearestName(): Promise<string | null> {
    const { logger, stores } = this.dependencies;
    const { lastFix } = stores.location.getState();
    if (lastFix === null || !stores.settings.getState().searchNearby) return null;
    try {
      return await this.repository.findNearestName(lastFix);
    } catch (error) {
      logger.logError('Failed to read the localities', error);
      return null;
    }
  }

  private async downloadLocalities(): Promise<boolean> {
    const { apiClient, logger } = this.dependencies;
    try {
      const result = await apiClient.fetchLocalities(await this.repository.getEtag());
      if (result.status === 'failed') return false;
      if (result.value !== 'notModified') {
        await this.repository.replaceLocalities(result.value.items, result.value.etag);
      }
      return true;
    } catch (error) {
      logger.logError('Failed to store the localities', error);
      return false;
    }
  }
}
