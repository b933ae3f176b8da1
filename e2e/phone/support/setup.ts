/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler, Image, NativeModules } from 'react-native';
import { imageSize, nativeTextRecognition } from './camera';
import { hardware, subscribe } from './hardware';

configure({ asyncUtilTimeout: 20_000 });
// Updates come from a real server at any time, as on a phone, so React is not to expect them inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
process.env.no_proxy = '127.0.0.1';

// What Hermes lacks, so that code which needs it fails here too.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'DurationFormat',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
require('intl-pluralrules');

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  subscribe(type === 'change' ? hardware.appStateListeners : new Set(), listener);
BackHandler.addEventListener = (_, listener) => subscribe(hardware.backListeners, listener);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => {
  const { keychain } = require('./hardware').hardware;
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`The secure store refuses the key "${key}".`);
    return key;
  };
  return {
    getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  };
});
jest.mock('expo-network', () => {
  const { hardware: phone, subscribe: listen } = require('./hardware');
  return { addNetworkStateListener: (listener) => listen(phone.networkListeners, listener) };
});
jest.mock('expo-localization', () => {
  const { hardware: phone } = require('./hardware');
  const getLocales = () => {
    const [languageCode, regionCode = null] = phone.locale.split('-');
    return [{ languageTag: phone.locale, languageCode, regionCode, currencyCode: null }];
  };
  const getCalendars = () => [{ timeZone: phone.zone }];
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-image-picker', () => require('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
NativeModules.TextRecognition = nativeTextRecognition;
Image.getSize = imageSize;

// React Navigation's stack reads a deprecated export when it loads, which would be logged for every test file.
const { warn } = console;
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager has been deprecated') || warn(...parts);
