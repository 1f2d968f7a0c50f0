// Installs expo-router's mocks of Reanimated, gesture handling and linking.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

// Reanimated 4.5's mock lacks this hook. Remove this line when a release adds it.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

configure({ asyncUtilTimeout: 10_000 });

const printWarning = console.warn;

// The app logs each failure that it shows. One that a test injected is expected.
console.warn = (...values: unknown[]) => {
  if (!/injected|fake/.test(String(values[0]))) {
    printWarning(...values);
  }
};

const printError = console.error;

// The router's tab view sets state from a 32 ms timer of its own, which no test can wrap in `act`.
console.error = (...values: unknown[]) => {
  if (!(String(values[0]).includes('not wrapped in act') && values[1] === 'BottomTabView')) {
    printError(...values);
  }
};

// Jest has no layout. Without sizes FlashList is always at both of its ends and pages without end.
// Its own jestSetup.js does the same, but in 2.0.2 it also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 1200 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});
