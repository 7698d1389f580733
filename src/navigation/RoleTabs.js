import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingInsetContext } from '../components';
import { useCompany } from '../hooks/useCompany';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { FloatingAlarmButton } from '../screens/alerts/FloatingAlarmButton';
import { PasswordOffer } from '../screens/settings/PasswordOffer';
import { useTheme } from '../theme';

import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

function addAlarmButton({ children }) {
  return (
    <>
      {children}
      <FloatingAlarmButton />
    </>
  );
}

function TabsOrSetup(screenProps) {
  const { role } = useCurrentUser();
  const company = useCompany();
  const { size } = useTheme();

  if (role === 'admin' && !company.setup_completed) {
    const CompanySetup = SCREENS.CompanySetup.component;
    return <CompanySetup {...screenProps} />;
  }

  const tabs = TABS_BY_ROLE[role];
  return (
    <FloatingInsetContext value={role === 'guard' ? size.floatingButtonInset : 0}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={role === 'guard' ? addAlarmButton : undefined}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tab.Screen key={name} name={name} component={SCREENS[name].component} />
        ))}
      </Tab.Navigator>
    </FloatingInsetContext>
  );
}

/** The root of the signed-in stack: the role's tabs, or Company setup for a new company's admin. */
export function RoleTabs(screenProps) {
  return (
    <>
      <TabsOrSetup {...screenProps} />
      <PasswordOffer />
    </>
  );
}
