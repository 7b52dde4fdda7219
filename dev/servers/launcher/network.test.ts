import { describe, expect, it } from 'vitest';

import { findLanAddress } from './network';

const LOOPBACK = { family: 'IPv4', address: '127.0.0.1', internal: true };

describe('findLanAddress', () => {
  it('prefers a 192.168/16 address to 172.16/12 and 10/8', () => {
    const address = findLanAddress({
      lo: [LOOPBACK],
      docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
      tun0: [{ family: 'IPv4', address: '10.8.0.2', internal: false }],
      en0: [{ family: 'IPv4', address: '192.168.1.20', internal: false }],
    });

    expect(address).toBe('192.168.1.20');
  });

  it('throws an error that names LAN_HOST when there is only loopback', () => {
    expect(() => findLanAddress({ lo: [LOOPBACK] })).toThrow('LAN_HOST');
  });
});
