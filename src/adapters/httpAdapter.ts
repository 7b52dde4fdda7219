import { type AxiosAdapter, getAdapter } from 'axios';

// The XMLHttpRequest timeout is native, so it fires while Android suspends JavaScript timers.
export const httpAdapter: AxiosAdapter = getAdapter('xhr');
