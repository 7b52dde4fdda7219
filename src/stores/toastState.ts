export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'milestone';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: (Toast & { id: number }) | null;
}
