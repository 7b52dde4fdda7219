import { type ErrorCode, errorResponseSchema } from '@pacenote/contract';
import { type AxiosResponse, HttpStatusCode } from 'axios';

import type { ApiFailure } from '../../types/api';

const CLIENT_ERROR_FAILURES: ReadonlyMap<string | undefined, ApiFailure> = new Map<
  ErrorCode,
  ApiFailure
>([
  ['no_road_near_origin', 'noRoadNearOrigin'],
  ['no_road_near_destination', 'noRoadNearDestination'],
  ['no_route', 'noRoute'],
]);

/** Returns null for a success. A response from a captive portal is a `network` failure. */
export function getResponseFailure(response: AxiosResponse<unknown>): ApiFailure | null {
  const { status, data } = response;
  if (status === HttpStatusCode.NotModified) return null;
  if (status === HttpStatusCode.NetworkAuthenticationRequired) return 'network';
  if (status >= 500) return 'server';
  if (status >= 400 && !isHtmlPage(response)) {
    return CLIENT_ERROR_FAILURES.get(errorResponseSchema.safeParse(data).data?.code) ?? 'rejected';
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
