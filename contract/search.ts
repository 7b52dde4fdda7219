import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './coordinate';
import { describeObject, describeValue } from './issueMessage';

export const MAX_QUERY_LENGTH = 200;
export const MAX_SEARCH_LIMIT = 10;

export type PlaceCategory =
  | 'settlement'
  | 'street'
  | 'address'
  | 'food'
  | 'shop'
  | 'fuel'
  | 'parking'
  | 'lodging'
  | 'health'
  | 'education'
  | 'transit'
  | 'park'
  | 'attraction'
  | 'other';

const limitSchema = z
  .number(describeValue(`an integer from 1 to ${MAX_SEARCH_LIMIT}`))
  .int()
  .min(1)
  .max(MAX_SEARCH_LIMIT);

/** Leaves other text as it is, so that an error quotes it and not NaN. */
function parseNumericText(value: unknown): unknown {
  return typeof value === 'string' && Number.isFinite(Number(value)) ? Number(value) : value;
}

/** Query string of `GET /search`. */
export const searchRequestSchema = z.strictObject(
  {
    q: z
      .string(describeValue(`a string of at most ${MAX_QUERY_LENGTH} characters`))
      .max(MAX_QUERY_LENGTH),
    limit: z.preprocess(parseNumericText, limitSchema).default(MAX_SEARCH_LIMIT),
  },
  describeObject('q and limit'),
);
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const placeSchema = z.object({
  name: z.string(),
  address: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** A `PlaceCategory`. Clients treat an unknown value as `other`. */
  category: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchResponseSchema = z.array(placeSchema);
