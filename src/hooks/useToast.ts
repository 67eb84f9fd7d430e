import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  message: string;
  /** Adds an Undo action. */
  onUndo?: () => unknown;
  action?: ToastAction;
}

export interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const ToastControlsContext = createContext<ToastControls | undefined>(undefined);
export const CurrentToastContext = createContext<Toast | undefined>(undefined);

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}
