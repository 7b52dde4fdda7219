import { type ErrorCode, errorResponseSchema } from '@pacenote/contract';
import { type AxiosResponse, HttpStatusCode } from 'axios';

import type { ApiFailure } from '../../types/api';

const REFUSALS: ReadonlyMap<string | undefined, ApiFailure> = new Map<ErrorCode, ApiFailure>([
  ['no_road_near_origin', 'noRoadNearOrigin'],
  ['no_road_near_destination', 'noRoadNearDestination'],
  ['no_route', 'noRoute'],
]);

/** Returns null for a success. A captive portal answers instead of the backend: that is `network`. */
export function getResponseFailure(response: AxiosResponse<unknown>): ApiFailure | null {
  const { status, data } = response;
  if (status === HttpStatusCode.NetworkAuthenticationRequired) return 'network';
  if (status >= 500) return 'server';
  if (status >= 400 && !isHtmlPage(response)) {
    return REFUSALS.get(errorResponseSchema.safeParse(data).data?.code) ?? 'refused';
  }
  // axios leaves a body as a string when it is not JSON.
  return status >= 300 || typeof data === 'string' ? 'network' : null;
}

function isHtmlPage({ data, headers }: AxiosResponse<unknown>): boolean {
  return (
    typeof data === 'string' &&
    (/^\s*</.test(data) || /html/i.test(String(headers['content-type'])))
  );
}
