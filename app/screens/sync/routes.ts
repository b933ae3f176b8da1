import type { Feature } from '../../navigation/feature';
import { SyncScreen } from './SyncScreen';
import { useCountToDecide } from './useSyncOverview';

export const sync: Feature = {
  screens: { Sync: { path: 'sync', component: SyncScreen } },
  moreRows: [
    {
      label: 'sync.title',
      icon: 'sync-outline',
      tone: 'green',
      group: 'app',
      screen: 'Sync',
      useCount: useCountToDecide,
    },
  ],
};
