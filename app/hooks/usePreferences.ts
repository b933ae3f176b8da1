import { useStore } from 'zustand';
import { preferences, type Preferences } from '../store/preferences';

export { savePreferences, type Preferences } from '../store/preferences';

export const usePreferences = (): Preferences => useStore(preferences);
