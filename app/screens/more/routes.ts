import type { Feature } from '../../navigation/feature';
import { MoreScreen } from './MoreScreen';

export const more: Feature = {
  tab: {
    name: 'More',
    path: 'more',
    label: 'more.title',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
    component: MoreScreen,
  },
};
