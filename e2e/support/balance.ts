import { randomUUID } from 'node:crypto';

export const HOUR = 3_600;

/** A contract of 40 hours, Monday to Friday. */
export const fullTimeFrom = (from) => ({ contracts: [{ from, hoursByWeekday: [8, 8, 8, 8, 8, 0, 0] }] });

/** Books an entry as the person would on the web. */
export const book = (person, work, date, seconds, more = {}) =>
  person.api.must('post', '/time-entries', { id: randomUUID(), ...work, date, seconds, ...more });

/** Requests holiday as the person would on the web. */
export const requestAbsence = (person, startDate, endDate = startDate, more = {}) =>
  person.api.must('post', '/absences', { id: randomUUID(), type: 'holiday', startDate, endDate, ...more });

export const decide = (company, { id }, move) => company.office.api.must('post', `/office/absences/${id}/${move}`);

export const addPublicHoliday = (company, date, name, more = {}) =>
  company.office.api.must('post', '/office/public-holidays', { date, name, ...more });
