import { useKeepAwake } from '../../hooks/useKeepAwake';
import { AlarmOverlay } from '../alerts/AlarmOverlay';

import { usePositionEvents } from './useLiveOps';
import { useOnDuty } from './useOnDuty';

/** What continues whichever screen an admin or supervisor is on. */
export function PlannerLayer() {
  const { isOnDuty, shouldStayAwake } = useOnDuty();
  useKeepAwake(isOnDuty && shouldStayAwake);
  usePositionEvents();
  return <AlarmOverlay />;
}
