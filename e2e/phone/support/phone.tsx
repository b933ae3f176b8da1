/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the app's modules anew */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startNetwork } from '../../support/network';
import { hardware } from './hardware';

let network;
let quit;

function launch() {
  globalThis.forgetAppModules();
  const { App } = require('../../../app/App');
  const { sessions } = require('../../../app/services/thisDevice');
  const { unmount } = render(<App />);
  quit = async () => {
    quit = undefined;
    unmount();
    // A phone ends the app's timers and requests with its process.
    await sessions.session?.close();
  };
}

// With a cold cache, compiling the app takes longer than a test may.
beforeAll(() => void require('../../../app/App'), 900_000);

afterEach(async () => {
  await quit?.();
  network?.close();
  hardware.keychain.clear();
  await AsyncStorage.clear();
});

const notify = (listeners, event) => act(async () => [...listeners].forEach((listener) => listener(event)));

/** Starts the whole app on a fresh phone, one a test. With `as`, it signs that person in. */
export async function openPhone(company, { as, zone = 'Europe/Berlin', locale = 'en-GB' } = {}) {
  Object.assign(hardware, { zone, locale });
  network = await startNetwork(company.url);
  // The app reads the time through `Date.now` alone.
  Date.now = company.now;

  const phone = {
    network,
    hardware,
    /** Only what the app has stored survives. */
    async restart() {
      await quit();
      launch();
    },
    async setOffline(offline) {
      network.offline = offline;
      await notify(hardware.networkListeners, { isConnected: !offline });
    },
    /** As after a return from another app, which also syncs. */
    foreground: () => notify(hardware.appStateListeners, 'active'),
    /** Lets time pass on the phone and on the server, with the app in the background. */
    async passTime(ms) {
      await company.passTime(ms);
      await phone.foreground();
    },
    /** Android's back button. */
    pressBack: () => act(async () => [...hardware.backListeners].reverse().some((listener) => listener())),
    press: async (testId) => void fireEvent.press(await screen.findByTestId(testId)),
    type: async (testId, text) => void fireEvent.changeText(await screen.findByTestId(testId), text),
    /** Answers the system's date picker, once the app has opened it. */
    async pickDate(date) {
      const picked = new Date(`${date}T12:00:00Z`);
      if (Platform.OS === 'ios') {
        fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, picked);
        return phone.press('date-picker-done');
      }
      await waitFor(() => expect(DateTimePickerAndroid.open).toHaveBeenCalled());
      const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
      DateTimePickerAndroid.open.mockClear();
      await act(async () => onValueChange({}, picked));
    },
    async submitSignIn({ workspaceId, email, password }) {
      await phone.type('sign-in-workspace', workspaceId);
      await phone.type('sign-in-email', email);
      await phone.type('sign-in-password', password);
      if (screen.queryByTestId('sign-in-server')) await phone.type('sign-in-server', network.url);
      await phone.press('sign-in-submit');
    },
    async signIn(person) {
      await phone.submitSignIn(person);
      await screen.findByTestId('tab-more');
    },
  };

  launch();
  if (as) await phone.signIn(as);
  return phone;
}
