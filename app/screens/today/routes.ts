import type { Feature } from '../../navigation/feature';
import { TodayScreen } from './TodayScreen';

export const today: Feature = {
  tab: {
    name: 'Today',
    // `/app/` opens it too, as the first tab. An empty path would become `/app`, outside the service worker's scope.
    path: 'today',
    label: 'time.today.title',
    icon: 'home-outline',
    activeIcon: 'home',
    component: TodayScreen,
  },
};
