/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import, and the app loads anew */
import { act, screen } from '@testing-library/react-native';

const fresh = () => ({
  permission: 'granted',
  /** What the user says to the system's prompt. */
  answer: 'granted',
  /** Every notification that was posted or scheduled. */
  posted: [],
  /** Those of them that are still waiting or on show, by id. */
  standing: new Map(),
  lastTap: null,
  lastLink: null,
  clipboard: '',
  /** The background task, if the app has asked for it. */
  registeredTask: null,
});

const tapListeners = new Set();
const linkListeners = new Set();
const tasks = new Map();
export const currentSession = () => require('../../../app/services/thisDevice').sessions.session;
const tell = (listeners, event) => act(async () => [...listeners].forEach((listener) => listener(event)));

/** The mocked phone's notifications, links, clipboard and background tasks. They outlive a restart of the app. */
export const system = {
  ...fresh(),
  tapListeners,
  linkListeners,
  tasks,
  async tap({ identifier, content }) {
    system.lastTap = { notification: { date: Date.now(), request: { identifier, content } } };
    await tell(tapListeners, system.lastTap);
  },
  async openLink(url) {
    system.lastLink = url;
    await tell(linkListeners, { url });
  },
  /** Ends the app's process. `phone.restart()` opens it again. */
  async closeApp() {
    screen.unmount();
    await currentSession()?.close();
  },
  /** In the process of the app, which is open or in the background. */
  runBackgroundTask(name = system.registeredTask) {
    require('../../../app/services/backgroundPull');
    return tasks.get(name)();
  },
  /** For a closed app the system loads the bundle, mounts nothing, and ends the process after the task. */
  async wakeForBackgroundTask(name = system.registeredTask) {
    globalThis.forgetAppModules();
    await system.runBackgroundTask(name);
    await currentSession()?.close();
  },
};

beforeEach(() => {
  Object.assign(system, fresh());
});

jest.mock('expo-notifications', () => {
  const { system: phone } = require('./system');
  const { subscribe } = require('./hardware');
  const getPermissionsAsync = async () => {
    const status = phone.permission;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  const remove = async (id) => void phone.standing.delete(id);
  const removeAll = async () => phone.standing.clear();
  let handler;
  return {
    AndroidImportance: { HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (given) => (handler = given),
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (phone.permission === 'undetermined') phone.permission = phone.answer;
      return getPermissionsAsync();
    },
    async scheduleNotificationAsync(request) {
      // An open app's notification shows only if its handler says so.
      if (!(await handler?.handleNotification())?.shouldShowBanner) return;
      phone.posted.push(request);
      phone.standing.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: remove,
    dismissNotificationAsync: remove,
    cancelAllScheduledNotificationsAsync: removeAll,
    dismissAllNotificationsAsync: removeAll,
    addNotificationResponseReceivedListener: (listener) => subscribe(phone.tapListeners, listener),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
  };
});
jest.mock('expo-linking', () => {
  const { system: phone } = require('./system');
  return {
    addEventListener: (_, listener) => require('./hardware').subscribe(phone.linkListeners, listener),
    getLinkingURL: () => phone.lastLink,
    clearInitialURL: () => (phone.lastLink = null),
    openSettings: jest.fn(async () => {}),
  };
});
jest.mock('expo-clipboard', () => ({
  async setStringAsync(text) {
    require('./system').system.clipboard = text;
    return true;
  },
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => require('./system').system.tasks.set(name, task),
}));
jest.mock('expo-background-task', () => {
  const { system: phone } = require('./system');
  return {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => void (phone.registeredTask = name),
    unregisterTaskAsync: async () => void (phone.registeredTask = null),
  };
});
