export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'milestone';
  /** Waits for a visible toast that has an action, instead of replacing it. */
  isDeferrable?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: (Toast & { id: number }) | null;
}
