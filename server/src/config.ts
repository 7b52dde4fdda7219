import { z } from 'zod';

import { DEFAULT_REGION_DIRECTORY } from './region/manifest';

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;
export const DEFAULT_MAX_PENDING_REQUESTS = 128;

interface ServerConfig {
  regionDirectory: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  maxPendingRequests: number;
  trustedProxies: string[] | undefined;
}

const portSchema = z.coerce.number({ error: 'an integer from 0 to 65535' }).int().min(0).max(65535);
const countSchema = z.coerce.number({ error: 'a positive integer' }).int().positive();
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  { error: 'a comma-separated list of IP addresses or CIDR ranges' },
);

const environmentSchema = z.object({
  REGION_DIR: z.string().default(DEFAULT_REGION_DIRECTORY),
  HOST: z
    .union([z.ipv6(), z.hostname()], { error: 'a host name or an IP address' })
    .default('127.0.0.1'),
  PORT: portSchema.default(3000),
  RATE_LIMIT_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  MAX_PENDING_REQUESTS: countSchema.default(DEFAULT_MAX_PENDING_REQUESTS),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(/[\s,]+/).filter(Boolean)))
    .pipe(z.array(proxySchema))
    .optional(),
});

/** Throws one error that names every invalid variable. A blank variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(
    environmentSchema.keyof().options.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const messages = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} must be ${message}, received "${variables[name]}"`;
    });
    throw new Error([...new Set(messages)].join('\n'));
  }
  return {
    regionDirectory: data.REGION_DIR,
    host: data.HOST,
    port: data.PORT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    maxPendingRequests: data.MAX_PENDING_REQUESTS,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
