import 'react-native-gesture-handler/jestSetup';
import './setUpWindow';

import { format } from 'node:util';

import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configureGlobal({ seed: 20270110, numRuns: 50 });

// @react-navigation/stack triggers this notice when it is imported.
const NAVIGATION_DEPRECATION = /^InteractionManager has been deprecated/;

// Collected and checked after the test, because React and the app catch what a log call throws.
// A test that expects output replaces the method with `jest.spyOn(console, name)`.
const consoleErrors = [];

for (const methodName of ['error', 'warn']) {
  console[methodName] = (...values) => {
    const message = format(...values);
    if (NAVIGATION_DEPRECATION.test(message)) return;
    consoleErrors.push(new Error(`Unexpected console.${methodName}: ${message}`));
  };
}

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});
