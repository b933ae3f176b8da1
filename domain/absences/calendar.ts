import { weekdayOf, type IsoDate, type Period } from '../dates';
import type { Contract, PublicHoliday, User } from '../records';
import { HOUR_SECONDS } from '../time/format';

export type Holiday = Pick<PublicHoliday, 'date' | 'name' | 'halfDay' | 'deleted'>;

/** The hours that apply from a day until the next terms begin. */
export interface Terms {
  from: IsoDate;
  /** Monday to Sunday; null on a day that is not a working day. */
  secondsByWeekday: readonly (number | null)[];
}

/** Which days one person works, and for how long. The balance, the absences and the server all ask it. */
export interface WorkCalendar {
  /** The first contract's start, or null without a contract. */
  start: IsoDate | null;
  /** Oldest first. */
  terms: readonly Terms[];
  /** At most one a day. */
  holidays: ReadonlyMap<IsoDate, Holiday>;
}

const ALWAYS: IsoDate = '1900-01-01';
const WEEKDAYS = 5;

// Whole seconds would drift by minutes a year on hours such as 37.33, and binary fractions add up without float error.
const SECOND_PARTS = 1_024;
const toSeconds = (hours: number): number => Math.round(hours * HOUR_SECONDS * SECOND_PARTS) / SECOND_PARTS;

const oldestFirst = (contracts: readonly Contract[]): Contract[] =>
  [...contracts].sort((a, b) => Date.parse(a.from) - Date.parse(b.from));

/** The contracts that are in force on some day of a period, oldest first. */
export const contractsDuring = ({ first, last }: Period, contracts: readonly Contract[]): Contract[] =>
  oldestFirst(contracts).filter(({ from }, index, all) => {
    const next = all[index + 1];
    return from <= last && (!next || (next.from > first && next.from > from));
  });

function termsOf({ weeklyTargetHours, contracts }: Pick<User, 'weeklyTargetHours' | 'contracts'>): Terms[] {
  if (contracts.length === 0) {
    const daily = toSeconds(weeklyTargetHours / WEEKDAYS);
    return [{ from: ALWAYS, secondsByWeekday: [...Array<number>(WEEKDAYS).fill(daily), null, null] }];
  }
  return oldestFirst(contracts).map(({ from, hoursByWeekday }) => ({
    from,
    secondsByWeekday: hoursByWeekday.map((hours) => (hours > 0 ? toSeconds(hours) : null)),
  }));
}

export function workCalendar(
  user: Pick<User, 'weeklyTargetHours' | 'contracts'>,
  publicHolidays: readonly Holiday[],
): WorkCalendar {
  const holidays = new Map<IsoDate, Holiday>();
  for (const holiday of publicHolidays) {
    const known = holidays.get(holiday.date);
    if (!holiday.deleted && (!known || (known.halfDay && !holiday.halfDay))) holidays.set(holiday.date, holiday);
  }
  const terms = termsOf(user);
  return { start: user.contracts.length > 0 ? (terms[0]?.from ?? null) : null, terms, holidays };
}

/** The day's hours before any holiday or absence, or null where it is not a working day. */
export function dailySeconds(date: IsoDate, calendar: WorkCalendar): number | null {
  const terms = calendar.terms.findLast(({ from }) => from <= date);
  return terms?.secondsByWeekday[weekdayOf(date)] ?? null;
}

/** How much of a working day a public holiday leaves: 1, 0.5 or 0. It is 0 on any other day. */
export function workingShare(date: IsoDate, calendar: WorkCalendar): number {
  if (dailySeconds(date, calendar) === null) return 0;
  const holiday = calendar.holidays.get(date);
  if (!holiday) return 1;
  return holiday.halfDay ? 0.5 : 0;
}
