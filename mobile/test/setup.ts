// Loaded before fake timers replace Date, which TZDate extends.
import '@date-fns/tz';
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

let consoleErrors: string[];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    consoleErrors.push(format(...args));
  });
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`console.error: ${consoleErrors.join('\n')}`);
});
