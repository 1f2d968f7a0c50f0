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
