import { useMemo } from 'react';
import {
  addDays,
  dayBalances,
  isOpen,
  monthOf,
  monthPeriod,
  presencesSoFar,
  presentSeconds,
  type DayBalance,
  type IsoDate,
  type IsoMonth,
  type TimeEntry,
} from '../../domain';
import { useDay, useNow } from './useClock';
import { useTargetPlan } from './useDayTargets';
import { usePreload, useRecords } from './useRecords';

export interface MonthDays {
  month: IsoMonth;
  days: DayBalance[];
  entries: TimeEntry[];
  /** Seconds clocked in. An open presence counts so far. */
  presentOn: (date: IsoDate) => number;
}

export function useMonthDays(month: IsoMonth): MonthDays | undefined {
  const { today, zone } = useDay();
  const minute = useNow();
  const plan = useTargetPlan();
  const monthBefore = monthOf(addDays(monthPeriod(month).first, -1));
  const entries = useRecords('time-entries', [month]);
  // A night shift that is still open may have begun in the month before.
  const presences = useRecords('presence', [monthBefore, month]);
  usePreload('time-entries', [monthBefore]);

  // Only an open presence grows, so without one the month is not worked out again each minute.
  const now = presences?.some(isOpen) ? minute : 0;

  const days = useMemo(
    () => plan && entries && dayBalances(monthPeriod(month), today, plan, entries),
    [month, today, plan, entries],
  );
  return useMemo(() => {
    if (!days || !entries || !presences) return undefined;
    const present = new Map(
      days.map(({ date }) => [date, presentSeconds(presencesSoFar(date, presences, { now, zone }), zone)]),
    );
    return { month, days, entries, presentOn: (date) => present.get(date) ?? 0 };
  }, [month, days, entries, presences, now, zone]);
}
