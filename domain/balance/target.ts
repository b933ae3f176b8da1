import {
  absenceShare,
  dailySeconds,
  workingShare,
  type AbsenceDraft,
  type Holiday,
  type WorkCalendar,
} from '../absences';
import { addDays, daysBetween, eachDay, overlapOf, weekdayOf, type IsoDate, type Period } from '../dates';

/** One day's target, and what explains it. */
export interface DayTarget {
  date: IsoDate;
  seconds: number;
  /** The day's hours before any holiday or absence, or null where it is not a working day. */
  dailySeconds: number | null;
  holiday: Holiday | null;
  /** The approved absence that takes some of the day off. */
  absence: AbsenceDraft | null;
  /** How much of the day each takes off: 0, 0.5 or 1, and at most 1 together. */
  holidayDays: number;
  absenceDays: number;
}

/** A calendar with the approved absences laid over it. */
export interface TargetPlan {
  calendar: WorkCalendar;
  /** Only the days with a public holiday or an absence, so that a sum over years need not visit the rest. */
  daysOff: ReadonlyMap<IsoDate, DayTarget>;
}

/** The days of a period that share their daily hours: (working − holiday − absence days) × daily seconds. */
export interface TargetPart {
  dailySeconds: number;
  workingDays: number;
  holidayDays: number;
  absenceDays: number;
  seconds: number;
}

function workOutDay(date: IsoDate, calendar: WorkCalendar, absence: AbsenceDraft | null): DayTarget {
  const daily = dailySeconds(date, calendar);
  const share = workingShare(date, calendar);
  const absenceDays = absence ? absenceShare(absence, date, calendar) : 0;
  return {
    date,
    seconds: (daily ?? 0) * (share - absenceDays),
    dailySeconds: daily,
    holiday: calendar.holidays.get(date) ?? null,
    absence,
    holidayDays: daily === null ? 0 : 1 - share,
    absenceDays,
  };
}

export function targetPlan(calendar: WorkCalendar, requests: readonly AbsenceDraft[]): TargetPlan {
  const daysOff = new Map<IsoDate, DayTarget>();
  for (const date of calendar.holidays.keys()) daysOff.set(date, workOutDay(date, calendar, null));
  for (const request of requests) {
    if (request.deleted || request.status !== 'approved') continue;
    for (const date of eachDay(request.startDate, request.endDate)) {
      const day = workOutDay(date, calendar, request);
      if (day.absenceDays > (daysOff.get(date)?.absenceDays ?? 0)) daysOff.set(date, day);
    }
  }
  return { calendar, daysOff };
}

export const dayTarget = (date: IsoDate, plan: TargetPlan): DayTarget =>
  plan.daysOff.get(date) ?? workOutDay(date, plan.calendar, null);

/** How many Mondays, Tuesdays and so on a period holds. */
function weekdayCounts({ first, last }: Period): number[] {
  const length = daysBetween(first, last) + 1;
  const start = weekdayOf(first);
  return Array.from({ length: 7 }, (_, weekday) => Math.ceil((length - ((weekday - start + 7) % 7)) / 7));
}

/** A period's target by daily hours, counted by weeks rather than day by day. */
export function targetParts(period: Period, { calendar, daysOff }: TargetPlan): TargetPart[] {
  const parts = new Map<number, Omit<TargetPart, 'seconds'>>();
  const partFor = (daily: number): Omit<TargetPart, 'seconds'> => {
    const part = parts.get(daily) ?? { dailySeconds: daily, workingDays: 0, holidayDays: 0, absenceDays: 0 };
    parts.set(daily, part);
    return part;
  };
  calendar.terms.forEach(({ from, secondsByWeekday }, index) => {
    const next = calendar.terms[index + 1];
    const inForce = overlapOf(period, { first: from, last: next ? addDays(next.from, -1) : period.last });
    if (!inForce) return;
    weekdayCounts(inForce).forEach((count, weekday) => {
      const daily = secondsByWeekday[weekday] ?? null;
      if (daily !== null && count > 0) partFor(daily).workingDays += count;
    });
  });
  daysOff.forEach((day) => {
    if (day.date < period.first || day.date > period.last || day.dailySeconds === null) return;
    const part = partFor(day.dailySeconds);
    part.holidayDays += day.holidayDays;
    part.absenceDays += day.absenceDays;
  });
  return [...parts.values()].map((part) => ({
    ...part,
    seconds: (part.workingDays - part.holidayDays - part.absenceDays) * part.dailySeconds,
  }));
}

export const targetSeconds = (period: Period, plan: TargetPlan): number =>
  targetParts(period, plan).reduce((sum, part) => sum + part.seconds, 0);
