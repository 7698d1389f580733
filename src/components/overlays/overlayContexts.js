import { createContext, useContext } from 'react';

export const OverlayActionsContext = createContext(null);
export const OverlayStateContext = createContext(null);

/**
 * Returns `showToast(message, { tone, onUndo })`, where `tone` is `success` (the default),
 * `danger` or `neutral`, and `onUndo` adds an Undo button.
 */
export function useToast() {
  return useContext(OverlayActionsContext).showToast;
}

export function useHideToast() {
  return useContext(OverlayActionsContext).hideToast;
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(OverlayActionsContext).confirm;
}
