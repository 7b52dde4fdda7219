import type { World } from './world';
import type { SqlConnection } from '../../src/types/device';

/** Fails reads and writes while the world's storage is not working. A transaction can still end. */
export function createSimulatedSqlConnection(
  world: World,
  connection: SqlConnection,
): SqlConnection {
  function assertStorageWorks(): void {
    if (!world.getState().isStorageWorking) throw new Error('Simulated storage failure');
  }

  return {
    ...connection,
    async runStatement(sql, parameters) {
      assertStorageWorks();
      await connection.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      assertStorageWorks();
      return connection.selectRows(sql, parameters);
    },
  };
}
