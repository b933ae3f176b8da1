import { eachDay, yearsAfter, type IsoDate, type Period } from '../dates';
import { RuleError } from '../faults';
import { LIMITS } from '../limits';
import type { AbsenceRequest, Draft } from '../records';
import { workingShare, type WorkCalendar } from './calendar';

export type AbsenceDraft = Draft<AbsenceRequest>;
export type AbsenceSpan = Pick<AbsenceRequest, 'startDate' | 'endDate' | 'halfDayStart' | 'halfDayEnd'>;
type Claim = Pick<AbsenceRequest, 'id' | 'startDate' | 'endDate' | 'status' | 'deleted'>;

/** Pending and approved requests hold their dates and use the account. */
export const holdsDates = ({ status, deleted }: Claim): boolean =>
  !deleted && (status === 'pending' || status === 'approved');

/** How much of `date`, a day within the request, it takes off. On a half public holiday that is the other half. */
export function absenceShare(request: AbsenceSpan, date: IsoDate, calendar: WorkCalendar): number {
  const isHalf =
    (request.halfDayStart && date === request.startDate) || (request.halfDayEnd && date === request.endDate);
  return Math.min(workingShare(date, calendar), isHalf ? 0.5 : 1);
}

/** The days that a request takes off, or those within `part` of it. */
export const absenceDays = (
  request: AbsenceSpan,
  calendar: WorkCalendar,
  part: Period = { first: request.startDate, last: request.endDate },
): number => eachDay(part.first, part.last).reduce((days, date) => days + absenceShare(request, date, calendar), 0);

export function checkAbsenceDates({ startDate, endDate }: AbsenceSpan): void {
  if (endDate < startDate) throw new RuleError('absence_ends_early', 'endDate');
  if (endDate > yearsAfter(startDate, LIMITS.absenceYears)) {
    throw new RuleError('absence_too_long', 'endDate', { years: LIMITS.absenceYears });
  }
}

export const findOverlap = <T extends Claim>(
  request: Pick<Claim, 'id' | 'startDate' | 'endDate'>,
  others: readonly T[],
): T | undefined =>
  others.find(
    (other) =>
      other.id !== request.id &&
      holdsDates(other) &&
      other.startDate <= request.endDate &&
      request.startDate <= other.endDate,
  );

/** Throws the first rule that a pending request breaks. `others` are its owner's requests, and may include it. */
export function checkAbsence(
  request: AbsenceSpan & Pick<Claim, 'id'>,
  others: readonly Claim[],
  calendar: WorkCalendar,
): void {
  checkAbsenceDates(request);
  if (findOverlap(request, others)) throw new RuleError('absence_overlap', 'startDate');
  if (absenceDays(request, calendar) === 0) throw new RuleError('absence_no_working_day', 'endDate');
}

export function checkUndecided({ status }: Pick<AbsenceRequest, 'status'>): void {
  if (status === 'approved' || status === 'declined') throw new RuleError('absence_locked', 'status');
}

export function withdrawAbsence(request: AbsenceDraft): AbsenceDraft {
  checkUndecided(request);
  return { ...request, status: 'withdrawn' };
}
