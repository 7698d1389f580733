import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from '../theme';

import { navigationRef } from './navigationRef';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // By default iOS 26 goes back on a swipe anywhere, so a slipping finger would cancel an alarm hold.
  fullScreenGestureEnabled: false,
};

/**
 * The navigation container with one stack. `children` are drawn above every screen.
 *
 * @param {object} props
 * @param {string} props.initialRouteName
 * @param {(name: string, screen: import('./screens').ScreenDefinition) => boolean} props.includesScreen
 * @param {Record<string, { component: React.ComponentType }>} [props.extraScreens]
 */
export function AppStack({ initialRouteName, includesScreen, extraScreens = {}, children }) {
  const { navigationTheme } = useTheme();
  const screens = [
    ...Object.entries(extraScreens),
    ...Object.entries(SCREENS).filter(([name, screen]) => includesScreen(name, screen)),
  ];

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
        {/* With an explicit `card`, iOS would push a screen behind an open modal screen. */}
        {screens.map(([name, { component, presentation }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ presentation }} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
