// Installs expo-router's mocks of Reanimated, gesture handling and linking.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

const printWarning = console.warn;

// The app logs each failure that it shows. One that a test injected is expected.
console.warn = (...values: unknown[]) => {
  if (!/injected|fake/.test(String(values[0]))) {
    printWarning(...values);
  }
};
