import { createStore } from 'zustand/vanilla';

import type { CarAction, CarSurface, CarTemplate } from '../../src/types/car';
import type { Unsubscribe } from '../../src/types/device';
import { ListenerSet } from '../../src/utils/listenerSet';

interface OnScreenCarState {
  isConnected: boolean;
  /** Null until the app sends the first template of a connection. */
  template: CarTemplate | null;
}

/** The head unit that `CarDisplay` draws. */
export class OnScreenCarSurface implements CarSurface {
  readonly store = createStore<OnScreenCarState>(() => ({ isConnected: false, template: null }));
  private readonly actionListeners = new ListenerSet<CarAction>();

  isConnected(): boolean {
    return this.store.getState().isConnected;
  }

  addConnectionListener(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.store.subscribe(({ isConnected }, previousState) => {
      if (isConnected !== previousState.isConnected) listener(isConnected);
    });
  }

  addActionListener(listener: (action: CarAction) => void): Unsubscribe {
    return this.actionListeners.addListener(listener);
  }

  showTemplate(template: CarTemplate): void {
    this.store.setState({ template });
  }

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.isConnected()) this.store.setState({ isConnected, template: null });
  }

  dispatchAction(action: CarAction): void {
    this.actionListeners.emitEvent(action);
  }
}
