import type { Unsubscribe } from '../types/device';

/** The listeners of one event, called synchronously in the order of registration. */
export class ListenerSet<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  addListener(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(payload: Payload): void {
    for (const listener of [...this.listeners]) listener(payload);
  }
}
