/** The state of the mocked phone. It outlives a restart of the app. */
export const hardware = {
  zone: 'Europe/Berlin',
  locale: 'en-GB',
  keychain: new Map(),
  networkListeners: new Set(),
  appStateListeners: new Set(),
  backListeners: new Set(),
};

export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
