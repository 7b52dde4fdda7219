import { z } from 'zod';

import { describeObject, describeValue } from './issueMessage';

export const latitudeSchema = z.number(describeValue('a number from -90 to 90')).min(-90).max(90);
export const longitudeSchema = z
  .number(describeValue('a number from -180 to 180'))
  .min(-180)
  .max(180);

export const coordinateSchema = z.strictObject(
  { lat: latitudeSchema, lon: longitudeSchema },
  describeObject('lat and lon'),
);
export type Coordinate = z.infer<typeof coordinateSchema>;

/** A GeoJSON position: longitude first. */
export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LonLat = z.infer<typeof lonLatSchema>;
