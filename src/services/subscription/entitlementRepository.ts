import type { Entitlement } from '../../types/billing';
import type { Database } from '../database/database';

type EntitlementRow = Omit<Entitlement, 'carActive'> & { carActive: number };

/** Holds one row: the store's latest response. */
export class EntitlementRepository {
  constructor(private readonly database: Database) {}

  async readEntitlement(): Promise<Entitlement | null> {
    const rows = await this.database.selectRows<EntitlementRow>(
      'SELECT carActive, expiresAt, checkedAt FROM entitlement',
    );
    return rows.length > 0 ? { ...rows[0], carActive: rows[0].carActive === 1 } : null;
  }

  async writeEntitlement({ carActive, expiresAt, checkedAt }: Entitlement): Promise<void> {
    await this.database.runStatement(
      'REPLACE INTO entitlement (id, carActive, expiresAt, checkedAt) VALUES (1, ?, ?, ?)',
      [Number(carActive), expiresAt, checkedAt],
    );
  }

  async deleteEntitlement(): Promise<void> {
    await this.database.runStatement('DELETE FROM entitlement');
  }
}
