import type { HolidayBook } from '../../../domain';
import type { Database } from '../config/tables';
import { calendarOf } from './absenceDays';
import { findAll, getRecord } from './records/find';
import type { Scope } from './scope';

export const holidayBookOf = async (db: Database, person: Required<Scope>): Promise<HolidayBook> => ({
  user: await getRecord(db, person, 'me', person.userId),
  accounts: await findAll(db, person, 'holiday-account'),
  requests: await findAll(db, person, 'absences'),
  calendar: await calendarOf(db, person),
});
