import type { SqlConnection, SqlValue } from '../../types/device';
import type { SavedPlace } from '../../types/savedPlace';
import type { Database } from '../database/database';

const INTO_SAVED_PLACES =
  'INTO savedPlaces (id, label, name, address, lat, lon) VALUES (?, ?, ?, ?, ?, ?)';

export class SavedPlaceRepository {
  constructor(private readonly database: Database) {}

  /** Oldest first. */
  listPlaces(): Promise<SavedPlace[]> {
    return this.database.selectRows<SavedPlace>('SELECT * FROM savedPlaces ORDER BY rowid');
  }

  /** Replaces the place with the same `id`, if there is one. */
  async putPlace(place: SavedPlace): Promise<void> {
    await this.database.runStatement(`REPLACE ${INTO_SAVED_PLACES}`, toParameters(place));
    await this.database.truncateWriteAheadLog();
  }

  async updateLabel(placeId: string, label: string): Promise<void> {
    await this.database.runStatement('UPDATE savedPlaces SET label = ? WHERE id = ?', [
      label,
      placeId,
    ]);
    await this.database.truncateWriteAheadLog();
  }

  async deletePlace(placeId: string): Promise<void> {
    await this.database.runStatement('DELETE FROM savedPlaces WHERE id = ?', [placeId]);
    await this.database.truncateWriteAheadLog();
  }

  async deleteAllPlaces(): Promise<void> {
    await this.database.runStatement('DELETE FROM savedPlaces');
    await this.database.truncateWriteAheadLog();
  }
}

/**
 * Inserts each place whose `id` is not stored, in the caller's transaction, and returns their
 * count. Call `SavedPlacesService.loadPlaces` after the commit.
 */
export async function mergeSavedPlaces(
  connection: SqlConnection,
  places: SavedPlace[],
): Promise<number> {
  let insertedCount = 0;
  for (const place of places) {
    const insertedRows = await connection.selectRows(
      `INSERT ${INTO_SAVED_PLACES} ON CONFLICT (id) DO NOTHING RETURNING id`,
      toParameters(place),
    );
    insertedCount += insertedRows.length;
  }
  return insertedCount;
}

function toParameters({ id, label, name, address, lat, lon }: SavedPlace): SqlValue[] {
  return [id, label, name, address, lat, lon];
}
