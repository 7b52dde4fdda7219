import { coordinateSchema } from '@pacenote/contract';
import { z } from 'zod';

import type { AppConfig } from '../types/dependencies';

const MAPBOX_HOSTNAME = 'api.mapbox.com';
const DEFAULT_TILE_BASE_URL = `https://${MAPBOX_HOSTNAME}`;
/** Central London. */
const DEFAULT_CENTER = { lat: 51.5074, lon: -0.1278 };

interface ConfigOptions {
  /** Accepts http:// URLs. Release builds block cleartext traffic on both platforms. */
  allowCleartext: boolean;
}

function createBaseUrlSchema({ allowCleartext }: ConfigOptions): z.ZodType<string> {
  const schemes = allowCleartext ? 'http:// or https://' : 'https://';
  return z
    .url({
      protocol: allowCleartext ? /^https?$/ : /^https$/,
      normalize: true,
      error: ({ input }) =>
        input === undefined ? 'is required' : `must be a URL that starts with ${schemes}`,
    })
    .regex(/^[^?#]*$/, 'must have no query string or fragment')
    .transform((url) => url.replace(/\/+$/, ''));
}

const mapboxTokenSchema = z
  .string()
  .regex(/^pk\.\S+$/, 'must be a public Mapbox token that starts with "pk."');

const centerSchema = z.string().transform((text, context) => {
  const [lat, lon, ...extraValues] = text
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number);
  const center = coordinateSchema.safeParse({ lat, lon });
  if (center.success && extraValues.length === 0) return center.data;
  context.addIssue(`must be "lat,lon" in decimal degrees, received "${text}"`);
  return z.NEVER;
});

/** Returns each variable trimmed, or undefined when it is blank. */
function readVariables(): Record<string, string | undefined> {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables = {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_TILE_BASE_URL: process.env.EXPO_PUBLIC_TILE_BASE_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_DEFAULT_CENTER: process.env.EXPO_PUBLIC_DEFAULT_CENTER,
  };
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

/** Throws an error that names every invalid variable. The message contains no URL or token. */
export function readAppConfig(options: ConfigOptions): AppConfig {
  const baseUrlSchema = createBaseUrlSchema(options);
  const result = z
    .object({
      EXPO_PUBLIC_API_URL: baseUrlSchema,
      EXPO_PUBLIC_TILE_BASE_URL: baseUrlSchema.default(DEFAULT_TILE_BASE_URL),
      EXPO_PUBLIC_MAPBOX_TOKEN: mapboxTokenSchema.optional(),
      EXPO_PUBLIC_DEFAULT_CENTER: centerSchema.default(DEFAULT_CENTER),
    })
    .transform((variables) => ({
      apiUrl: variables.EXPO_PUBLIC_API_URL,
      tileBaseUrl: variables.EXPO_PUBLIC_TILE_BASE_URL,
      mapboxToken: variables.EXPO_PUBLIC_MAPBOX_TOKEN ?? null,
      defaultCenter: variables.EXPO_PUBLIC_DEFAULT_CENTER,
    }))
    .refine(
      ({ tileBaseUrl, mapboxToken }) =>
        mapboxToken !== null || new URL(tileBaseUrl).hostname !== MAPBOX_HOSTNAME,
      {
        path: ['EXPO_PUBLIC_MAPBOX_TOKEN'],
        error: `is required for tiles from ${MAPBOX_HOSTNAME}`,
        when: ({ issues }) => issues.length === 0,
      },
    )
    .safeParse(readVariables());
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid configuration (see .env.example): ${problems.join('; ')}`);
}
