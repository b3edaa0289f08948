import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (options: ToastOptions) => void;

export interface ToastActions {
  showToast: ShowToast;
  /** Hides the current toast if it has an action. */
  dismissActionToast: () => void;
  /** Keeps toasts above a Fab until the returned function is called. */
  registerFab: () => () => void;
}

export const ToastContext = createContext<ToastActions | null>(null);

/** Returns a function that shows a short message, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext).showToast;
}
