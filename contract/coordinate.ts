import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinateSchema = z.strictObject({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinate = z.infer<typeof coordinateSchema>;

/** A GeoJSON position: longitude first. */
export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LonLat = z.infer<typeof lonLatSchema>;
