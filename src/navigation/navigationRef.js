import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen: deep links, notifications and overlays. */
export const navigationRef = createNavigationContainerRef();
