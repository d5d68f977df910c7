import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel?, onAction? })`. A toast outlives its screen. */
export function useToast() {
  return useContext(ToastContext);
}
