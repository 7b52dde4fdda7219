import type { Stores } from '../stores';
import type { Toast } from '../stores/toastState';

const TOAST_DURATION_MS = 5000;

/** Shows one toast at a time; a newer one replaces it, unless it is deferred. */
export class ToastService {
  private toastCount = 0;
  private deferredToast: Toast | null = null;
  private dismissTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: { stores: Stores }) {}

  showToast(toast: Toast): void {
    if (toast.isDeferrable && this.dependencies.stores.toast.getState().toast?.action) {
      this.deferredToast = toast;
      return;
    }
    clearTimeout(this.dismissTimer);
    this.toastCount += 1;
    this.dependencies.stores.toast.setState({ toast: { ...toast, id: this.toastCount } });
    this.dismissTimer = setTimeout(() => this.dismissToast(), TOAST_DURATION_MS);
  }

  dismissToast(): void {
    clearTimeout(this.dismissTimer);
    this.dependencies.stores.toast.setState({ toast: null });
    const { deferredToast } = this;
    this.deferredToast = null;
    if (deferredToast) this.showToast(deferredToast);
  }
}
