export const absenceFaults = {
  absence_ends_early: [422, 'The last day must be on or after the first day.'],
  absence_too_long: [422, 'A request can span at most {{years}} years.'],
  absence_no_working_day: [422, 'These dates hold no working day.'],
  absence_overlap: [409, 'These dates overlap another pending or approved request.'],
  absence_locked: [409, 'Only a pending request can be changed, and the office has already decided on this one.'],
  absence_office_decides: [409, 'Only the office can approve or decline a request.'],
} as const;
