import { createStore } from 'zustand/vanilla';
import { storage } from '../platform/storage';
import { JsonStorage, STORAGE_ROOT } from './jsonStorage';

/** Choices that belong to the device, not to who is signed in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'de';
  push: boolean;
}

const KEY = 'preferences';
const stored = new JsonStorage(storage, STORAGE_ROOT);

export const preferences = createStore<Preferences>(() => ({ theme: 'system', language: 'system', push: true }));

export async function loadPreferences(): Promise<void> {
  preferences.setState((await stored.read<Preferences>(KEY).catch(() => undefined)) ?? {});
}

export async function savePreferences(change: Partial<Preferences>): Promise<void> {
  await stored.write(KEY, { ...preferences.getState(), ...change });
  preferences.setState(change);
}
