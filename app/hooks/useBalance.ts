import { useMemo } from 'react';
import {
  dayBalances,
  monthOf,
  monthsOfYear,
  todayOutlook,
  yearPeriod,
  type DayBalance,
  type Ledger,
  type TodayOutlook,
} from '../../domain';
import { useDay, useNow } from './useClock';
import { useTargetPlan } from './useDayTargets';
import { usePinned, useRecords, useTallies } from './useRecords';

/** All that the figures of any year need. It loads only the current month's entries. */
export function useLedger(): Ledger | undefined {
  const { today } = useDay();
  const plan = useTargetPlan();
  const monthSums = useTallies('time-entries');
  const currentEntries = useRecords('time-entries', [monthOf(today)]);
  return useMemo(
    () => plan && monthSums && currentEntries && { today, plan, monthSums, currentEntries },
    [today, plan, monthSums, currentEntries],
  );
}

/** Renewed each minute. */
export function useTodayOutlook(ledger: Ledger): TodayOutlook {
  const { zone } = useDay();
  const now = useNow();
  return todayOutlook(ledger, usePinned('time-entries'), { now, zone });
}

/** Loads the year's entries. */
export function useYearDays(year: number, { today, plan }: Ledger): DayBalance[] | undefined {
  const entries = useRecords('time-entries', monthsOfYear(year));
  return useMemo(() => entries && dayBalances(yearPeriod(year), today, plan, entries), [year, today, plan, entries]);
}
