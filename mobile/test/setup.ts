// Loaded before fake timers replace Date, which TZDate extends.
import '@date-fns/tz';
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { IRISH_PHONE, setPhoneLocale } from './fakes/phone-locales';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's test library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => jest.requireActual('./fakes/phone-locales').fakeLocalization);
// A phone has no Buffer. With one, this library takes Expo's UTF-8-only TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

/** Emitted by react-native-draggable-flatlist 4. Other callers' warnings are still printed. */
const DRAG_LIST_WARNING = /outdated JSX transform|^InteractionManager has been deprecated/;

const printWarning = console.warn;
console.warn = (...args) => {
  const isFromDragList = new Error().stack?.includes('react-native-draggable-flatlist');
  if (!isFromDragList || !DRAG_LIST_WARNING.test(format(...args))) printWarning(...args);
};

let consoleErrors: string[];

beforeEach(() => {
  setPhoneLocale(IRISH_PHONE);
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    consoleErrors.push(format(...args));
  });
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`console.error: ${consoleErrors.join('\n')}`);
});
