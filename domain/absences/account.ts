import { overlapOf, yearOf, yearPeriod, type IsoDate } from '../dates';
import type { HolidayAccount, User } from '../records';
import type { WorkCalendar } from './calendar';
import { absenceDays, holdsDates, type AbsenceDraft, type AbsenceSpan } from './requests';

/** What a person's holiday account rests on. */
export interface HolidayBook {
  user: Pick<User, 'holidayEntitlementDays'>;
  accounts: readonly Pick<HolidayAccount, 'year' | 'entitlementDays' | 'carriedOverDays' | 'deleted'>[];
  requests: readonly AbsenceDraft[];
  calendar: WorkCalendar;
}

/** Days. Entitlement and carried over, less taken, planned and pending, are available. */
export interface HolidayYear {
  year: number;
  entitlement: number;
  carriedOver: number;
  taken: number;
  planned: number;
  pending: number;
  available: number;
}

export interface AbsenceCost {
  year: number;
  days: number;
  /** What would be left of that year's holiday. Below zero it is overdrawn. */
  availableAfter: number;
}

// An entitlement may be pro rata, such as 20.83, and float error must not show or tip it below zero.
const tidy = (days: number): number => Math.round(days * 1e6) / 1e6 + 0;

function daysInYear(request: AbsenceSpan, year: number, calendar: WorkCalendar): number {
  const part = overlapOf({ first: request.startDate, last: request.endDate }, yearPeriod(year));
  return part ? absenceDays(request, calendar, part) : 0;
}

export function holidayYear(year: number, today: IsoDate, book: HolidayBook): HolidayYear {
  const account = book.accounts.find((each) => each.year === year && !each.deleted);
  const entitlement = account?.entitlementDays ?? book.user.holidayEntitlementDays;
  const carriedOver = account?.carriedOverDays ?? 0;
  const used = { taken: 0, planned: 0, pending: 0 };
  for (const request of book.requests) {
    if (request.type !== 'holiday' || !holdsDates(request)) continue;
    const approvedAs = request.startDate > today ? 'planned' : 'taken';
    used[request.status === 'pending' ? 'pending' : approvedAs] += daysInYear(request, year, book.calendar);
  }
  const available = tidy(entitlement + carriedOver - used.taken - used.planned - used.pending);
  return { year, entitlement, carriedOver, ...used, available };
}

/** What a holiday would take from each year that it touches. A stored version of the same request is left out. */
export function holidayCost(request: AbsenceSpan & { id: string }, today: IsoDate, book: HolidayBook): AbsenceCost[] {
  const without = { ...book, requests: book.requests.filter(({ id }) => id !== request.id) };
  const costs: AbsenceCost[] = [];
  for (let year = yearOf(request.startDate); year <= yearOf(request.endDate); year++) {
    const days = daysInYear(request, year, book.calendar);
    if (days > 0) costs.push({ year, days, availableAfter: tidy(holidayYear(year, today, without).available - days) });
  }
  return costs;
}
