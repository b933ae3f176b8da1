import type { IsoDate } from '../../../domain';
import type { Feature } from '../../navigation/feature';
import { BalanceDayScreen } from './BalanceDayScreen';
import { BalanceMonthScreen } from './BalanceMonthScreen';
import { BalanceScreen } from './BalanceScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    /** Any day of the month. */
    BalanceMonth: { date?: IsoDate } | undefined;
    BalanceDay: { date?: IsoDate } | undefined;
  }
}

export const balance: Feature = {
  screens: {
    Balance: { path: 'balance', component: BalanceScreen },
    BalanceMonth: { path: 'balance/month', component: BalanceMonthScreen },
    BalanceDay: { path: 'balance/day', component: BalanceDayScreen },
  },
  moreRows: [{ label: 'balance.title', icon: 'stats-chart-outline', tone: 'violet', group: 'work', screen: 'Balance' }],
};
