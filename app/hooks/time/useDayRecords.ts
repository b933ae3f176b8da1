import { useMemo } from 'react';
import { addDays, eachDay, monthOf, type IsoDate, type Presence, type TimeEntry } from '../../../domain';
import { useRecords } from '../useRecords';

export interface DayRecords {
  entries: TimeEntry[];
  presences: Presence[];
}

/** The entries and presences from the day before `first`, whose night may reach into it, through `last`. */
export function useDayRecords(first: IsoDate, last = first): DayRecords | undefined {
  const eve = addDays(first, -1);
  const months = [...new Set(eachDay(eve, last).map(monthOf))];
  const [entries, presences] = [useRecords('time-entries', months), useRecords('presence', months)];
  return useMemo(() => {
    const isWithin = ({ date }: { date: IsoDate }): boolean => date >= eve && date <= last;
    return entries && presences && { entries: entries.filter(isWithin), presences: presences.filter(isWithin) };
  }, [entries, presences, eve, last]);
}
