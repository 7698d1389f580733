import { useCallback } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { isTab, TABS_ROUTE } from '../navigation/tabs';

import { useCurrentUser } from './useCurrentUser';

/**
 * Returns `openRoute(name, params)`. Unlike `navigation.navigate`, it reaches a tab from a pushed
 * screen, and it works outside a screen.
 */
export function useOpenRoute() {
  const { role } = useCurrentUser();
  return useCallback(
    (name, params) => {
      if (isTab(role, name)) {
        navigationRef.navigate(TABS_ROUTE, { screen: name, params }, { pop: true });
      } else {
        navigationRef.navigate(name, params);
      }
    },
    [role],
  );
}
