import { ObservableHint, observable } from '@legendapp/state';

interface Toast {
  message: string;
  /** Usually Undo. */
  action?: { label: string; onPress(): void };
}

export const toast$ = observable<Toast | null>(null);

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  toast$.set(ObservableHint.opaque(toast));
}
