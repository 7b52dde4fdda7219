import { type Coordinate, localitiesResponseSchema } from '@pacenote/contract';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../../domain/geo';
import type { Database } from '../database/database';

/**
 * Searched in order. With no locality within the last, the phone is outside the backend's region.
 */
const SEARCH_RADII_M = [2000, 10_000, 50_000];
/** Validating one batch blocks the JavaScript thread for about one frame. */
const BATCH_SIZE = 1000;

/**
 * The cached locality list. It is in SQLite because 100,000 rows exceed AsyncStorage's limit on
 * Android, and so that the list is never held or scanned on the JavaScript thread.
 */
export class LocalityRepository {
  constructor(private readonly database: Database) {}

  async getEtag(): Promise<string | null> {
    const rows = await this.database.selectRows<{ etag: string | null }>(
      'SELECT etag FROM localitiesVersion',
    );
    return rows[0]?.etag ?? null;
  }

  /** Rejects and keeps the stored list when an item is not a `Locality`. */
  replaceLocalities(items: unknown[], etag: string | null): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      await connection.runStatement('DELETE FROM localities');
      for (let start = 0; start < items.length; start += BATCH_SIZE) {
        const batch = localitiesResponseSchema.parse(items.slice(start, start + BATCH_SIZE));
        await connection.runStatement(
          `INSERT OR IGNORE INTO localities (lat, lon, name)
           SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
          [JSON.stringify(batch.map(({ lat, lon, name }) => [lat, lon, name]))],
        );
      }
      await connection.runStatement('REPLACE INTO localitiesVersion VALUES (1, ?)', [etag]);
    });
  }

  async findNearestName(position: Coordinate): Promise<string | null> {
    for (const radiusM of SEARCH_RADII_M) {
      const name = await this.findNameWithin(position, radiusM);
      if (name !== null) return name;
    }
    return null;
  }

  /** Scans one latitude band of the primary key, with distances in degrees of latitude. */
  private async findNameWithin({ lat, lon }: Coordinate, radiusM: number): Promise<string | null> {
    const rows = await this.database.selectRows<{ name: string }>(
      `SELECT name, north * north + east * east AS squaredDistance
       FROM (
         SELECT name, lat - ?1 AS north, MIN(ABS(lon - ?2), 360 - ABS(lon - ?2)) * ?3 AS east
         FROM localities WHERE lat BETWEEN ?1 - ?4 AND ?1 + ?4
       )
       WHERE squaredDistance <= ?4 * ?4 ORDER BY squaredDistance LIMIT 1`,
      [lat, lon, Math.cos(lat * RADIANS_PER_DEGREE), radiusM / METERS_PER_DEGREE],
    );
    return rows[0]?.name ?? null;
  }
}
