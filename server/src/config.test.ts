import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

describe('parseConfig', () => {
  it('reads every variable', () => {
    const config = parseConfig({
      REGION_DIR: '/srv/region',
      HOST: '0.0.0.0',
      PORT: ' 8080 ',
      RATE_LIMIT_PER_MINUTE: '60',
      MAX_PENDING_REQUESTS: '32',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1,loopback',
    });
    expect(config).toEqual({
      regionDirectory: '/srv/region',
      host: '0.0.0.0',
      port: 8080,
      rateLimitPerMinute: 60,
      maxPendingRequests: 32,
      trustedProxies: ['10.0.0.0/8', '::1', 'loopback'],
    });
  });

  it('trusts no proxy for TRUSTED_PROXIES=none', () => {
    expect(parseConfig({ TRUSTED_PROXIES: 'none' }).trustedProxies).toEqual([]);
  });

  it('treats a blank variable as unset', () => {
    expect(parseConfig({ PORT: '', REGION_DIR: ' ' })).toEqual(parseConfig({}));
  });

  it.each([
    ['PORT', '70000', 'an integer from 0 to 65535'],
    ['PORT', 'http', 'an integer from 0 to 65535'],
    ['HOST', 'http://localhost', 'a host name or an IP address'],
    ['RATE_LIMIT_PER_MINUTE', '0', 'a positive integer'],
    ['TRUSTED_PROXIES', 'true', 'a comma-separated list of IP addresses or CIDR ranges'],
  ])('rejects %s=%s with the variable and its value', (name, value, expected) => {
    expect(() => parseConfig({ [name]: value })).toThrow(
      `${name} must be ${expected}, received "${value}"`,
    );
  });

  it('reports all invalid variables in one error', () => {
    expect(() => parseConfig({ PORT: '-1', MAX_PENDING_REQUESTS: 'many' })).toThrow(
      /PORT.*\nMAX_PENDING_REQUESTS/,
    );
  });
});
