/** `network` and `server` failures are transient. The others are client errors (4xx). */
export type ApiFailure =
  'network' | 'server' | 'noRoadNearOrigin' | 'noRoadNearDestination' | 'noRoute' | 'rejected';

export type ApiResult<Value> =
  { status: 'ok'; value: Value } | { status: 'failed'; failure: ApiFailure };
