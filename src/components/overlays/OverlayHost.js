import { useContext, useEffect, useId } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';
import { Toast } from './Toast';

export function Overlays({ toastPosition }) {
  const { toast, dialog } = useContext(OverlayStateContext);
  const { hideToast, answerDialog } = useContext(OverlayActionsContext);
  return (
    <>
      {toast && <Toast {...toast} position={toastPosition} onHide={hideToast} />}
      {dialog && (
        <ConfirmDialog
          {...dialog.options}
          onAnswer={(isConfirmed) => answerDialog(dialog, isConfirmed)}
        />
      )}
    </>
  );
}

/**
 * Draws the toast and dialog inside the frontmost Screen or Sheet. A host at the app's root would
 * be hidden by a native modal, and iOS would refuse to present its dialog.
 *
 * @param {{ toastPosition?: { top: number } | { bottom: number } }} props Relative to the parent.
 */
export function OverlayHost({ toastPosition = { bottom: 0 } }) {
  const hostId = useId();
  const { registerHost } = useContext(OverlayActionsContext);
  const { activeHostId } = useContext(OverlayStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return hostId === activeHostId ? <Overlays toastPosition={toastPosition} /> : null;
}
