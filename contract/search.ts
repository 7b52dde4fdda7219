import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './coordinate';
import { describeObject, describeValue } from './issueMessage';

export const MAX_QUERY_LENGTH = 200;
export const DEFAULT_SEARCH_LIMIT = 10;
export const MAX_SEARCH_LIMIT = 50;

export type PlaceCategory =
  | 'settlement'
  | 'street'
  | 'address'
  | 'food'
  | 'groceries'
  | 'shop'
  | 'fuel'
  | 'charging'
  | 'parking'
  | 'lodging'
  | 'health'
  | 'education'
  | 'transit'
  | 'park'
  | 'attraction'
  | 'other';

/** As query text, each of these finds the places of the `PlaceCategory` of that name. */
export const SHORTCUT_CATEGORIES = [
  'fuel',
  'charging',
  'parking',
  'food',
  'groceries',
] as const satisfies PlaceCategory[];
export type ShortcutCategory = (typeof SHORTCUT_CATEGORIES)[number];

const limitSchema = z
  .number(describeValue(`an integer from 1 to ${MAX_SEARCH_LIMIT}`))
  .int()
  .min(1)
  .max(MAX_SEARCH_LIMIT);

/** Returns a non-numeric `value` unchanged, so that the error message quotes it instead of NaN. */
function parseNumericText(value: unknown): unknown {
  return typeof value === 'string' && Number.isFinite(Number(value)) ? Number(value) : value;
}

/** Query string of `GET /search`. */
export const searchRequestSchema = z.strictObject(
  {
    q: z
      .string(describeValue(`a string of at most ${MAX_QUERY_LENGTH} characters`))
      .max(MAX_QUERY_LENGTH),
    limit: z.preprocess(parseNumericText, limitSchema).default(DEFAULT_SEARCH_LIMIT),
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
  /** English label, such as "Pharmacy". Absent for streets, addresses and settlements. */
  kind: z.string().optional(),
  /** The house number is not mapped, and the position is estimated from its neighbors. */
  isApproximate: z.boolean().optional(),
  /**
   * 0 for the best matches, ascending through a response. Places of one rank match equally well,
   * so a client may reorder them by distance. It keeps the order of different or absent ranks.
   */
  matchRank: z.number().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchResponseSchema = z.array(placeSchema);

/** A town, village or district. No two localities of a region have the same `name`. */
export const localitySchema = z.object({
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Locality = z.infer<typeof localitySchema>;

/** Body of `GET /localities`, which takes no parameter. */
export const localitiesResponseSchema = z.array(localitySchema);

/**
 * Returns the `q` that ranks equally good matches of `text` by distance from a locality, or `text`
 * when that would exceed `MAX_QUERY_LENGTH`.
 */
export function formatNearQuery(text: string, localityName: string): string {
  const query = `${text} near ${localityName}`;
  return query.length > MAX_QUERY_LENGTH ? text : query;
}
