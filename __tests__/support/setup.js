import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

const ASYNC_TIMEOUT_MS = 15_000;

Object.assign(globalThis, globalThis.nodeGlobals);

// The tests and the app follow the server's clock, so that no result depends on the real date.
const getRealTime = Date.now;
Date.now = () => getRealTime() + Number(process.env.TEST_CLOCK_OFFSET_MS);

configure({ asyncUtilTimeout: ASYNC_TIMEOUT_MS });

// Responses and socket events from the real server arrive at any time, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);

// The store notifies in an animation frame, which throws once Jest has torn the environment down.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 100)));

jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default;
});

jest.mock('react-native-keyboard-controller', () => {
  return require('react-native-keyboard-controller/jest');
});

// FlashList's own Jest setup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
