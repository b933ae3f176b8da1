import { RuleError } from '../faults';
import type { Admission, Verdict } from '../sync/versions';
import type { WorkCalendar } from './calendar';
import {
  absenceDays,
  checkAbsence,
  checkAbsenceDates,
  checkUndecided,
  holdsDates,
  type AbsenceDraft,
} from './requests';

export interface AbsenceWrite {
  /** Whatever it says of `days` is ignored. */
  sent: Omit<AbsenceDraft, 'days'>;
  stored: AbsenceDraft | undefined;
  verdict: Verdict;
  /** The owner's requests. */
  others: readonly AbsenceDraft[];
  calendar: WorkCalendar;
}

/** What to store for an absence request, or null to keep what is stored. Throws where a rule refuses it. */
export function admitAbsence({
  sent,
  stored,
  verdict,
  others,
  calendar,
}: AbsenceWrite): Admission<AbsenceDraft> | null {
  if (stored) checkUndecided(stored);
  if (sent.status === 'approved' || sent.status === 'declined') throw new RuleError('absence_office_decides', 'status');
  if (!verdict.wins || (stored && !holdsDates(stored))) return null;

  // A withdrawal changes nothing else, so no rule about dates can stand in its way.
  const request = stored && !holdsDates(sent) ? { ...stored, status: sent.status, deleted: sent.deleted } : sent;
  if (holdsDates(request)) checkAbsence(request, others, calendar);
  else checkAbsenceDates(request);

  const createdAt = stored?.createdAt ?? sent.createdAt;
  return { record: { ...request, createdAt, days: absenceDays(request, calendar) }, adjusted: false, alsoChanged: [] };
}
