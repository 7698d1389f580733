import { useContext, useEffect, useId } from 'react';

import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';
import { Toast } from './Toast';

export function CurrentToast({ position }) {
  const { toast } = useContext(OverlayStateContext);
  const { hideToast } = useContext(OverlayActionsContext);
  return toast && <Toast {...toast} position={position} onHide={hideToast} />;
}

/**
 * Draws the toast inside the frontmost Screen or Sheet. A native modal would hide a toast at the
 * app's root.
 *
 * @param {{ toastPosition?: { top: number } | { bottom: number } }} props Relative to the parent.
 */
export function OverlayHost({ toastPosition = { bottom: 0 } }) {
  const hostId = useId();
  const { registerHost } = useContext(OverlayActionsContext);
  const { activeHostId } = useContext(OverlayStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return hostId === activeHostId ? <CurrentToast position={toastPosition} /> : null;
}
