import type { Feature } from '../../navigation/feature';
import { useCountToDecide } from '../sync/useSyncOverview';
import { MoreScreen } from './MoreScreen';

export const more: Feature = {
  tab: {
    name: 'More',
    path: 'more',
    label: 'more.title',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
    component: MoreScreen,
    useCount: useCountToDecide,
  },
};
