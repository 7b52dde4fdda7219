/** `network` and `server` failures can pass by themselves; the others are refusals (4xx). */
export type ApiFailure =
  'network' | 'server' | 'noRoadNearOrigin' | 'noRoadNearDestination' | 'noRoute' | 'refused';

export type ApiResult<Value> =
  { status: 'ok'; value: Value } | { status: 'failed'; failure: ApiFailure };
