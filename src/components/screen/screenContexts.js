import { createContext } from 'react';

/** An element that every Screen renders below its header, such as the offline banner. */
export const ScreenBannerContext = createContext(null);

/** The height that a floating button covers at the bottom of the Screens below the provider. */
export const FloatingInsetContext = createContext(0);

/** The padding that a list inside a fixed Screen needs after its last row. */
export const ListBottomInsetContext = createContext(0);
