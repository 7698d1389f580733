import { useEffect, useState } from 'react';

import { useGetCompanyQuery, useGetMeQuery } from '../api/generated/endpoints';
import { ScreenBannerContext } from '../components';
import { useCompany } from '../hooks/useCompany';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRuntime } from '../hooks/useRuntime';
import { UserSessionContext } from '../hooks/useUserSession';
import { startUserSession } from '../runtime/startUserSession';
import { AlarmCountdownProvider } from '../screens/alerts/alarm/AlarmCountdownProvider';
import { ConnectionBanner } from '../screens/outbox/ConnectionBanner';

import { AccountLoading } from './AccountLoading';
import { AppStack } from './AppStack';
import { RoleLayers } from './RoleLayers';
import { RoleTabs } from './RoleTabs';
import { isTab, TABS_ROUTE } from './tabs';

const ROOT_SCREENS = { [TABS_ROUTE]: { component: RoleTabs } };
const BANNER = <ConnectionBanner />;

/** Returns null until the stored outbox has been read. */
function useRunningSession(userId) {
  const runtime = useRuntime();
  const [loadedSession, setLoadedSession] = useState(null);

  useEffect(() => {
    const session = startUserSession(runtime, userId);
    session.loading.then(() => setLoadedSession(session));
    return session.stop;
  }, [runtime, userId]);

  return loadedSession;
}

export function SignedInNavigator({ userId }) {
  const session = useRunningSession(userId);
  const userQuery = useGetMeQuery();
  const companyQuery = useGetCompanyQuery();
  const user = useCurrentUser();
  const company = useCompany();

  if (!session || !user || !company) return <AccountLoading queries={[userQuery, companyQuery]} />;

  const { role } = user;
  return (
    <UserSessionContext value={session}>
      <ScreenBannerContext value={BANNER}>
        <AlarmCountdownProvider>
          <AppStack
            key={role}
            initialRouteName={TABS_ROUTE}
            extraScreens={ROOT_SCREENS}
            includesScreen={(name, screen) => screen.roles.includes(role) && !isTab(role, name)}
          >
            <RoleLayers />
          </AppStack>
        </AlarmCountdownProvider>
      </ScreenBannerContext>
    </UserSessionContext>
  );
}
