import type { Feature } from '../../navigation/feature';
import { ShortcutsScreen } from './ShortcutsScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    Shortcuts: undefined;
  }
}

export const shortcuts: Feature = {
  screens: { Shortcuts: { path: 'shortcuts', component: ShortcutsScreen } },
  moreRows: [{ label: 'shortcuts.title', icon: 'flash-outline', tone: 'green', group: 'work', screen: 'Shortcuts' }],
};
