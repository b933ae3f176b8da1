import {
  absenceDays,
  LIMITS,
  workCalendar,
  yearsAfter,
  type AbsenceRequest,
  type IsoDate,
  type WorkCalendar,
} from '../../../domain';
import type { Database } from '../config/tables';
import type { Tx } from '../config/writeQueue';
import { findAll, findByDay, getRecord } from './records/find';
import { saveRecord } from './records/save';
import type { Scope } from './scope';

export const calendarOf = async (db: Database, person: Required<Scope>): Promise<WorkCalendar> =>
  workCalendar(await getRecord(db, person, 'me', person.userId), await findAll(db, person, 'public-holidays'));

/** `days` is derived, so a new count is no edit: it keeps `updatedAt` and `version`, and only moves the cursor. */
async function recount(tx: Tx, scope: Scope, requests: AbsenceRequest[]): Promise<void> {
  const holidays = await findAll(tx.db, scope, 'public-holidays');
  for (const request of requests) {
    const owner = await getRecord(tx.db, scope, 'me', request.userId);
    const days = absenceDays(request, workCalendar(owner, holidays));
    if (days !== request.days) await saveRecord(tx, scope, 'absences', { ...request, days }, request, request);
  }
}

export async function recountAbsencesOf(tx: Tx, person: Required<Scope>): Promise<void> {
  await recount(tx, person, await findAll(tx.db, person, 'absences'));
}

export async function recountAbsencesOn(tx: Tx, workspace: Scope, date: IsoDate): Promise<void> {
  const endingLater = await findByDay(tx.db, workspace, 'absences', date, yearsAfter(date, LIMITS.absenceYears));
  await recount(
    tx,
    workspace,
    endingLater.filter(({ startDate }) => startDate <= date),
  );
}
