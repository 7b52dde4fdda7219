import { describe, expect, it, vi } from 'vitest';

import { createTestCore } from '../../test/fakes/createTestCore';
import { installFakeTimers } from '../../test/fakes/installFakeTimers';

installFakeTimers();

it('dismisses a toast after 5 s', async () => {
  const { stores, toastService } = await createTestCore();
  toastService.showToast({ message: 'first' });

  vi.advanceTimersByTime(5000);

  expect(stores.toast.getState().toast).toBeNull();
});

it('restarts the 5 s timer when a toast is replaced', async () => {
  const { stores, toastService } = await createTestCore();
  toastService.showToast({ message: 'first' });
  vi.advanceTimersByTime(4000);

  toastService.showToast({ message: 'second' });
  vi.advanceTimersByTime(4999);

  expect(stores.toast.getState().toast?.message).toBe('second');
});

describe('a deferrable toast during a toast with an action', () => {
  async function showMilestoneDuringUndo() {
    const { stores, toastService } = await createTestCore();
    toastService.showToast({ message: 'deleted', action: { label: 'Undo', onPress: vi.fn() } });
    toastService.showToast({ message: 'halfway', isDeferrable: true });
    return stores.toast;
  }

  it('is deferred', async () => {
    const store = await showMilestoneDuringUndo();

    expect(store.getState().toast?.message).toBe('deleted');
  });

  it('is shown after 5 s', async () => {
    const store = await showMilestoneDuringUndo();

    vi.advanceTimersByTime(5000);

    expect(store.getState().toast?.message).toBe('halfway');
  });
});
