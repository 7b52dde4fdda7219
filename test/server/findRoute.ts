import type { RouteRequest, RouteResponse } from '@pacenote/contract';

import type { Router } from '../../server/src/routing/router';
import { serializeRoutes } from '../../server/src/routing/serializeRoutes';

/** Returns the response as a client of `POST /route` parses it. */
export async function findRoute(router: Router, request: RouteRequest): Promise<RouteResponse> {
  return JSON.parse(serializeRoutes(await router.findRoutes(request)));
}
