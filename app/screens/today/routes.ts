import type { Feature } from '../../navigation/feature';
import { TodayScreen } from './TodayScreen';

export const today: Feature = {
  tab: {
    name: 'Today',
    path: '',
    label: 'time.today.title',
    icon: 'home-outline',
    activeIcon: 'home',
    component: TodayScreen,
  },
};
