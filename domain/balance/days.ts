import { eachDay, weekdayOf, type IsoDate, type Period } from '../dates';
import type { EntryDraft } from '../records';
import { figuresOf, sumFigures, type Figures } from './figures';
import { dayTarget, type DayTarget, type TargetPlan } from './target';

/** The figures are to date: a later day has none, and `due` and `booked` say what it holds. */
export interface DayBalance extends Figures {
  date: IsoDate;
  isLater: boolean;
  due: DayTarget;
  /** The seconds of the day's entries, or null where it has no entry. */
  booked: number | null;
}

export interface WeekBalance extends Figures, Period {
  days: DayBalance[];
}

export function dayBalances(
  { first, last }: Period,
  today: IsoDate,
  plan: TargetPlan,
  entries: readonly Pick<EntryDraft, 'date' | 'seconds' | 'deleted'>[],
): DayBalance[] {
  const bookedOn = new Map<IsoDate, number>();
  for (const { date, seconds, deleted } of entries) {
    if (!deleted) bookedOn.set(date, (bookedOn.get(date) ?? 0) + seconds);
  }
  return eachDay(first, last).map((date) => {
    const due = dayTarget(date, plan);
    const booked = bookedOn.get(date) ?? null;
    const isLater = date > today;
    return { date, isLater, due, booked, ...(isLater ? figuresOf(0, 0) : figuresOf(due.seconds, booked ?? 0)) };
  });
}

/** Cuts consecutive days before each Monday. A month's first and last week hold only its own days, so weeks sum to it. */
export function weekBalances(days: readonly DayBalance[]): WeekBalance[] {
  const weeks: (Period & { days: DayBalance[] })[] = [];
  for (const day of days) {
    const week = weeks.at(-1);
    if (week && weekdayOf(day.date) !== 0) {
      week.days.push(day);
      week.last = day.date;
    } else {
      weeks.push({ first: day.date, last: day.date, days: [day] });
    }
  }
  return weeks.map((week) => ({ ...week, ...sumFigures(week.days) }));
}

/** Past days with a target and no entry, newest first. */
export const unbookedDays = (days: readonly DayBalance[], today: IsoDate): DayBalance[] =>
  days.filter((day) => day.date < today && day.target > 0 && day.booked === null).reverse();

/** The difference at the end of each day to date, counted from the first of `days`. */
export function balanceCourse(days: readonly DayBalance[]): { date: IsoDate; difference: number }[] {
  let [target, actual] = [0, 0];
  return days
    .filter((day) => !day.isLater)
    .map((day) => {
      target += day.target;
      actual += day.actual;
      return { date: day.date, difference: figuresOf(target, actual).difference };
    });
}
