import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';
import { Overlays } from './OverlayHost';

const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 8000;

/** Holds the current toast and dialog. The most recently mounted OverlayHost draws them. */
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

  // The keyboard would cover a dialog's buttons, or the toast that reports a failure.
  const needsAttention = dialogs.length > 0 || toast?.tone === 'danger';
  useEffect(() => {
    if (needsAttention) Keyboard.dismiss();
  }, [needsAttention]);

  const actions = useMemo(
    () => ({
      showToast: (message, options) => setToast({ message, ...options }),
      hideToast: () => setToast(null),
      confirm: (options) =>
        new Promise((resolve) => setDialogs((queue) => [...queue, { options, resolve }])),
      answerDialog: (dialog, isConfirmed) => {
        setDialogs((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
        dialog.resolve(isConfirmed);
      },
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ toast, dialog: dialogs[0], activeHostId: hostIds[hostIds.length - 1] }),
    [toast, dialogs, hostIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        {children}
        {hostIds.length === 0 && <Overlays toastPosition={{ bottom: insets.bottom }} />}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
