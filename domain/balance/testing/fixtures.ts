import { monthOf, targetPlan, workCalendar } from '../..';

export const HOUR = 3_600;

export const holiday = (date, more = {}) => ({ date, name: 'Holiday', halfDay: false, deleted: false, ...more });

export const contract = (from, ...hoursByWeekday) => ({
  from,
  hoursByWeekday: [...hoursByWeekday, 0, 0, 0, 0, 0, 0, 0].slice(0, 7),
});

export const request = (startDate, endDate = startDate, more = {}) => ({
  id: `${startDate}_${endDate}`,
  userId: 'user',
  type: 'holiday',
  startDate,
  endDate,
  halfDayStart: false,
  halfDayEnd: false,
  comment: '',
  status: 'pending',
  createdAt: '2027-01-01T08:00:00.000Z',
  days: 0,
  deleted: false,
  ...more,
});

export const approved = (startDate, endDate = startDate, more = {}) =>
  request(startDate, endDate, { status: 'approved', ...more });

export const entry = (date, seconds, more = {}) => ({
  date,
  seconds,
  deleted: false,
  startedAt: null,
  startTime: null,
  endTime: null,
  description: '',
  ...more,
});

export const calendarOf = ({ weeklyTargetHours = 40, contracts = [], holidays = [] } = {}) =>
  workCalendar({ weeklyTargetHours, contracts }, holidays);

/** A ledger as the phone's store gives it: one sum a month, and only this month's entries. */
export function ledgerOf(today, { requests = [], entries = [], ...terms } = {}) {
  const monthSums = {};
  for (const { date, seconds, deleted } of entries) {
    if (!deleted) monthSums[monthOf(date)] = (monthSums[monthOf(date)] ?? 0) + seconds;
  }
  const currentEntries = entries.filter(({ date }) => monthOf(date) === monthOf(today));
  return { today, plan: targetPlan(calendarOf(terms), requests), monthSums, currentEntries };
}
