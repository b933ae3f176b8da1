import type { IsoDate } from '../../../domain';
import type { Feature } from '../../navigation/feature';
import { EntrySummary, PresenceSummary } from './components/Summaries';
import { TimeEffects } from './components/TimeEffects';
import { EntryEditorScreen } from './EntryEditorScreen';
import { EntrySearchScreen } from './EntrySearchScreen';
import { WeekScreen } from './WeekScreen';
import { WorkingTimeScreen } from './WorkingTimeScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    WorkingTime: { date?: IsoDate } | undefined;
    EntrySearch: undefined;
  }
}

export const time: Feature = {
  screens: {
    EntryEditor: { path: 'entry', component: EntryEditorScreen },
    Week: { path: 'week', component: WeekScreen },
    WorkingTime: { path: 'working-time', component: WorkingTimeScreen },
    EntrySearch: { path: 'search', component: EntrySearchScreen },
  },
  records: {
    'time-entries': {
      Summary: EntrySummary,
      open: ({ id, date }, navigation) => navigation.navigate('EntryEditor', { id, date }),
    },
    presence: {
      Summary: PresenceSummary,
      open: ({ date }, navigation) => navigation.navigate('WorkingTime', { date }),
    },
  },
  Effects: TimeEffects,
};
