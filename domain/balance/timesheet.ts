import type { CsvCell } from '../csv';
import type { IsoDate } from '../dates';
import type { EntryDraft } from '../records';
import { formatDuration, HOUR_SECONDS } from '../time/format';
import type { DayBalance } from './days';
import { sumFigures } from './figures';

const TIMESHEET_COLUMNS = [
  'date',
  'customer',
  'project',
  'task',
  'description',
  'start',
  'end',
  'billable',
  'duration',
  'actual',
  'target',
  'difference',
  'present',
  'note',
] as const;
type Column = (typeof TIMESHEET_COLUMNS)[number];
type Row = Partial<Record<Column, CsvCell>>;

/** What a timesheet says in the reader's language, and the names that entries only refer to. */
export interface TimesheetWords {
  heading: (column: Column) => string;
  total: string;
  work: (entry: EntryDraft) => Record<'customer' | 'project' | 'task' | 'billable', string>;
  note: (day: DayBalance) => string | null;
}

// Decimal hours, because a spreadsheet cannot show a negative h:mm. Four places still tell every second apart.
const inHours = (seconds: number): number => Number((seconds / HOUR_SECONDS).toFixed(4));

const byStartTime = (a: EntryDraft, b: EntryDraft): number => (a.startTime ?? '99').localeCompare(b.startTime ?? '99');

/** One row an entry, to date. A day's own figures stand in its first row, so that every column sums to the last row. */
export function timesheetRows(
  days: readonly DayBalance[],
  entries: readonly EntryDraft[],
  presentOn: (date: IsoDate) => number,
  words: TimesheetWords,
): CsvCell[][] {
  const entryRow = (entry: EntryDraft): Row => ({
    ...words.work(entry),
    description: entry.description,
    start: entry.startTime,
    end: entry.endTime,
    duration: formatDuration(entry.seconds),
    actual: inHours(entry.seconds),
  });
  const balanceCells = (target: number, actual: number, present: number): Row => ({
    target: inHours(target),
    difference: inHours(actual - target),
    present: inHours(present),
  });
  const dayRows = (day: DayBalance): Row[] => {
    const [first, ...rest] = entries
      .filter(({ date, deleted }) => date === day.date && !deleted)
      .sort(byStartTime)
      .map(entryRow);
    const opening = { ...first, ...balanceCells(day.target, day.actual, presentOn(day.date)), note: words.note(day) };
    return [opening, ...rest].map((row) => ({ ...row, date: day.date }));
  };

  const toDate = days.filter((day) => !day.isLater);
  const { target, actual } = sumFigures(toDate);
  const present = toDate.reduce((sum, day) => sum + presentOn(day.date), 0);
  const total: Row = {
    date: words.total,
    duration: formatDuration(actual),
    actual: inHours(actual),
    ...balanceCells(target, actual, present),
  };
  return [
    TIMESHEET_COLUMNS.map((column) => words.heading(column)),
    ...[...toDate.flatMap(dayRows), total].map((row) => TIMESHEET_COLUMNS.map((column) => row[column] ?? null)),
  ];
}
