import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';
import { CurrentToast } from './OverlayHost';

const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 8000;

/** Draws the current dialog, and holds the toast for the most recently mounted OverlayHost. */
export function OverlayProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsMoreTime = toast.onUndo || toast.tone === 'danger';
    const timeoutId = setTimeout(
      () => setToast(null),
      needsMoreTime ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // The keyboard would cover the toast that reports a failure.
  const isFailureShown = toast?.tone === 'danger';
  useEffect(() => {
    if (isFailureShown) Keyboard.dismiss();
  }, [isFailureShown]);

  const actions = useMemo(
    () => ({
      showToast: (message, options) => setToast({ message, ...options }),
      hideToast: () => setToast(null),
      confirm: (options) =>
        new Promise((resolve) => setDialogs((queue) => [...queue, { options, resolve }])),
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(() => ({ toast, activeHostId: hostIds.at(-1) }), [toast, hostIds]);

  const [dialog] = dialogs;
  function answerDialog(isConfirmed) {
    setDialogs((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
    dialog.resolve(isConfirmed);
  }

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        {children}
        {hostIds.length === 0 && <CurrentToast position={{ bottom: insets.bottom }} />}
        {dialog && <ConfirmDialog {...dialog.options} onAnswer={answerDialog} />}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
