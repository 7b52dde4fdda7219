import { afterEach, expect, it, vi } from 'vitest';

afterEach(() => {
  vi.unstubAllGlobals();
});

it('passes the timeout to XMLHttpRequest instead of a JavaScript timer', async () => {
  const timeoutsMs: number[] = [];
  class TimedOutRequest {
    timeout = 0;
    ontimeout = () => {};
    open() {}
    send() {
      timeoutsMs.push(this.timeout);
      this.ontimeout();
    }
  }
  vi.stubGlobal('XMLHttpRequest', TimedOutRequest);
  // axios detects XMLHttpRequest at import time.
  const { default: axios } = await import('axios');
  const { httpAdapter } = await import('./httpAdapter');

  const request = axios.get('https://api.pacenote.test', { adapter: httpAdapter, timeout: 8000 });

  await expect(request).rejects.toThrow('timeout');
  expect(timeoutsMs).toEqual([8000]);
});
