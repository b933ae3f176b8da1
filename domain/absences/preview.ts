import type { IsoDate } from '../dates';
import { RuleError } from '../faults';
import { holidayCost, type AbsenceCost, type HolidayBook } from './account';
import { dailySeconds, type Holiday } from './calendar';
import { absenceDays, checkAbsence, findOverlap, type AbsenceDraft, type AbsenceSpan } from './requests';

export type AbsencePreview =
  | {
      days: number;
      /** The public holidays that make it cheaper, in order. */
      holidays: Holiday[];
      /** Empty for a type that does not use the account. */
      costs: AbsenceCost[];
    }
  | { fault: RuleError; overlap: AbsenceDraft | undefined };

/** What submitting a request would do. */
export function previewAbsence(
  request: AbsenceSpan & Pick<AbsenceDraft, 'id' | 'type'>,
  today: IsoDate,
  book: HolidayBook,
): AbsencePreview {
  const { requests, calendar } = book;
  try {
    checkAbsence(request, requests, calendar);
  } catch (fault) {
    if (!(fault instanceof RuleError)) throw fault;
    return { fault, overlap: fault.code === 'absence_overlap' ? findOverlap(request, requests) : undefined };
  }
  return {
    days: absenceDays(request, calendar),
    holidays: [...calendar.holidays.values()]
      .filter(
        ({ date }) => date >= request.startDate && date <= request.endDate && dailySeconds(date, calendar) !== null,
      )
      .sort((a, b) => Date.parse(a.date) - Date.parse(b.date)),
    costs: request.type === 'holiday' ? holidayCost(request, today, book) : [],
  };
}
