import type { Feature } from '../../navigation/feature';
import { AbsenceFormScreen } from './AbsenceFormScreen';
import { AbsencesScreen } from './AbsencesScreen';
import { RequestSummary } from './components/RequestSummary';

declare module '../../navigation/feature' {
  interface StackParams {
    /** With `id`, corrects a request that the server refused. */
    AbsenceForm: { id?: string } | undefined;
  }
}

export const absences: Feature = {
  tab: {
    name: 'Absences',
    path: 'absences',
    label: 'absences.tab',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    component: AbsencesScreen,
  },
  screens: { AbsenceForm: { path: 'absences/request', component: AbsenceFormScreen } },
  records: {
    absences: {
      Summary: RequestSummary,
      // A withdrawal has no fields to correct. The list shows the request as still pending, to withdraw again.
      open: ({ id, status }, navigation) =>
        status === 'withdrawn'
          ? navigation.navigate('Tabs', { screen: 'Absences' }, { pop: true })
          : navigation.navigate('AbsenceForm', { id }),
    },
  },
};
