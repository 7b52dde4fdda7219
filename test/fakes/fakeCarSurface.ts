import type { CarAction, CarSurface, CarTemplate } from '../../src/types/car';
import { ListenerSet } from '../../src/utils/listenerSet';

interface Control {
  label?: string;
  title?: string;
  action: CarAction;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Collects the buttons and rows at any depth of a template. */
function findControls(value: unknown): Control[] {
  if (typeof value !== 'object' || value === null) return [];
  return 'action' in value ? [value as Control] : Object.values(value).flatMap(findControls);
}

export class FakeCarSurface implements CarSurface {
  /** Every template received, over all connections. */
  readonly sentTemplates: CarTemplate[] = [];
  /** The template on screen. */
  template: CarTemplate | null = null;
  private isCarConnected = false;
  private readonly connectionListeners = new ListenerSet<boolean>();
  private readonly actionListeners = new ListenerSet<CarAction>();

  isConnected() {
    return this.isCarConnected;
  }

  addConnectionListener(listener: (isConnected: boolean) => void) {
    return this.connectionListeners.addListener(listener);
  }

  addActionListener(listener: (action: CarAction) => void) {
    return this.actionListeners.addListener(listener);
  }

  showTemplate(template: CarTemplate) {
    this.template = template;
    this.sentTemplates.push(template);
  }

  setConnected(isConnected: boolean) {
    this.isCarConnected = isConnected;
    this.template = null;
    this.connectionListeners.emitEvent(isConnected);
  }

  dispatchAction(action: CarAction) {
    this.actionListeners.emitEvent(action);
  }

  /** Returns the template on screen, and throws unless it is of `kind`. */
  getTemplate<Kind extends CarTemplate['kind']>(kind: Kind) {
    if (this.template?.kind !== kind) {
      throw new Error(`Expected template kind "${kind}", received "${this.template?.kind}"`);
    }
    return this.template as Extract<CarTemplate, { kind: Kind }>;
  }

  /** Presses the enabled button or row on screen whose label or title is `name`. */
  pressControl(name: string) {
    const control = findControls(this.template).find(
      ({ label, title, isDisabled, isLoading }) =>
        (label ?? title) === name && !isDisabled && !isLoading,
    );
    if (!control) {
      throw new Error(`Template "${this.template?.kind}" has no enabled control named "${name}"`);
    }
    this.dispatchAction(control.action);
  }
}
