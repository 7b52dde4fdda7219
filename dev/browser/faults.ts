import type { AppDependencies } from '../../src/types/dependencies';

type Overrides = Partial<Pick<AppDependencies, 'MapView' | 'openSqlConnection'>>;

/** Returns the dependencies that break the launch for the URL parameter `fault`. */
export function getFaultOverrides(fault: string | null): Overrides {
  switch (fault) {
    case null:
      return {};
    case 'database-error':
      return { openSqlConnection: () => Promise.reject(new Error('Simulated database failure')) };
    case 'database-hang':
      return { openSqlConnection: () => new Promise(() => undefined) };
    case 'map-error':
      return {
        MapView: () => {
          throw new Error('Simulated map failure');
        },
      };
    default:
      throw new Error(
        `fault must be database-error, database-hang or map-error, received "${fault}"`,
      );
  }
}
