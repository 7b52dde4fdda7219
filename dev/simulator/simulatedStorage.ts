import type { World } from './world';
import type { SqlConnection } from '../../src/types/device';

/** Rejects reads and writes while `isStorageWorking` is false. `executeScript` still succeeds. */
export function createSimulatedSqlConnection(
  world: World,
  connection: SqlConnection,
): SqlConnection {
  function assertStorageAvailable(): void {
    if (!world.getState().isStorageWorking) throw new Error('Simulated storage failure');
  }

  return {
    ...connection,
    async runStatement(sql, parameters) {
      assertStorageAvailable();
      await connection.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      assertStorageAvailable();
      return connection.selectRows(sql, parameters);
    },
  };
}
