import { beforeEach, expect, it, vi } from 'vitest';

import { createTestCore } from '../../test/fakes/createTestCore';

beforeEach(() => {
  vi.useFakeTimers();
});

it('dismisses a toast after 5 s', async () => {
  const { stores, toastService } = await createTestCore();
  toastService.showToast({ message: 'first' });

  vi.advanceTimersByTime(5000);

  expect(stores.toast.getState().toast).toBeNull();
});

it('gives a replacing toast its own 5 s', async () => {
  const { stores, toastService } = await createTestCore();
  toastService.showToast({ message: 'first' });
  vi.advanceTimersByTime(4000);

  toastService.showToast({ message: 'second' });
  vi.advanceTimersByTime(4999);

  expect(stores.toast.getState().toast?.message).toBe('second');
});
