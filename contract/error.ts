import { z } from 'zod';

export type ErrorCode =
  | 'invalid_request'
  | 'payload_too_large'
  | 'not_found'
  | 'no_road_near_origin'
  | 'no_road_near_destination'
  | 'no_route'
  | 'rate_limited'
  | 'overloaded'
  | 'internal_error';

/** `code` is any string, so a released app still parses a code that a later server adds. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
