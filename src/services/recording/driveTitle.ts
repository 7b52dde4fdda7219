import { toCoordinate } from '../../domain/geo';
import { type DriveAccumulator, isDriveEndNear } from '../../domain/recording';
import { messages } from '../../i18n';
import type { Route } from '../../types/navigation';

/** Names the destination of `route` when the drive ends there. A dropped pin has no name. */
export function getDriveTitle(accumulator: DriveAccumulator, route: Route | null): string | null {
  if (route === null || route.destLabel === messages.navigation.droppedPin) return null;
  const { destLabel, destLat, destLon, geometry } = route;
  const endPoints = [{ lat: destLat, lon: destLon }, toCoordinate(geometry[geometry.length - 1])];
  return isDriveEndNear(accumulator, endPoints) ? messages.recording.titleTo(destLabel) : null;
}
