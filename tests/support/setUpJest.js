import 'react-native-gesture-handler/jestSetup';

import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configureGlobal({ seed: 20270110, numRuns: 50 });
