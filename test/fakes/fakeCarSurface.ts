import type { CarAction, CarSurface, CarTemplate } from '../../src/types/car';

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
  private readonly connectionListeners = new Set<(isConnected: boolean) => void>();
  private readonly actionListeners = new Set<(action: CarAction) => void>();

  isConnected() {
    return this.isCarConnected;
  }

  addConnectionListener(listener: (isConnected: boolean) => void) {
    this.connectionListeners.add(listener);
    return () => this.connectionListeners.delete(listener);
  }

  addActionListener(listener: (action: CarAction) => void) {
    this.actionListeners.add(listener);
    return () => this.actionListeners.delete(listener);
  }

  showTemplate(template: CarTemplate) {
    this.template = template;
    this.sentTemplates.push(template);
  }

  setConnected(isConnected: boolean) {
    this.isCarConnected = isConnected;
    this.template = null;
    this.connectionListeners.forEach((listener) => listener(isConnected));
  }

  dispatchAction(action: CarAction) {
    this.actionListeners.forEach((listener) => listener(action));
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
