import { useCurrentUser } from '../hooks/useCurrentUser';
import { GuardAlertLayer } from '../screens/alerts/GuardAlertLayer';
import { useSystemNotifications } from '../screens/notifications/useSystemNotifications';
import { PlannerLayer } from '../screens/operations/PlannerLayer';
import { OnDutyTasks } from '../screens/shifts/OnDutyTasks';

import { useLanguageSync } from './useLanguageSync';

/** What runs behind, or is drawn above, every signed-in screen. */
export function RoleLayers() {
  const { role } = useCurrentUser();
  useLanguageSync();
  useSystemNotifications();

  if (role === 'client') return null;
  if (role !== 'guard') return <PlannerLayer />;
  return (
    <>
      <OnDutyTasks />
      <GuardAlertLayer />
    </>
  );
}
