import { setImmediate } from 'node:timers/promises';
import {
  formatDuration,
  HOUR_SECONDS,
  isOpen,
  isRunning,
  presentSeconds,
  toCsv,
  type CsvCell,
  type Period,
  type Records,
} from '../../../../domain';
import type { Database } from '../../config/tables';
import { findByDay, listOf, selectList } from '../records/find';
import { findById, findByName } from '../records/named';
import type { Scope } from '../scope';

export type Reported = 'time-entries' | 'presence' | 'receipts';

interface Names {
  /** Customer and project. */
  project(id: string | null): CsvCell[];
  task(id: string): CsvCell;
}

interface Report<T> {
  /** After the date and the person. */
  headers: string[];
  /** The rows for one person's records of one day. */
  rows(records: T[], names: Names): CsvCell[][];
}

// Hours and minutes are rounded, so the seconds are there for sums that match the app's.
const TIME_HEADERS = ['Hours', 'Duration', 'Seconds'];
const timeCells = (seconds: number): CsvCell[] => [
  { decimal: (seconds / HOUR_SECONDS).toFixed(4) },
  formatDuration(seconds),
  seconds,
];

const statusOf = (unfinished: string | false, needsReview: boolean): string =>
  unfinished || (needsReview ? 'needs review' : '');

const REPORTS: { [R in Reported]: Report<Records[R]> } = {
  'time-entries': {
    headers: ['Customer', 'Project', 'Task', 'Start', 'End', ...TIME_HEADERS, 'Billable', 'Description', 'Status'],
    rows: (entries, names) =>
      entries.map((entry) => [
        ...names.project(entry.projectId),
        names.task(entry.taskId),
        entry.startTime,
        entry.endTime,
        ...timeCells(entry.seconds),
        entry.billable ? 'yes' : 'no',
        entry.description,
        statusOf(isRunning(entry) && 'running', entry.needsReview),
      ]),
  },
  presence: {
    headers: ['From', 'To', ...TIME_HEADERS, 'Time zone', 'Source', 'Status'],
    rows(unsorted) {
      const presences = unsorted.toSorted((a, b) => a.from.localeCompare(b.from));
      // Overlapping presences count once, so each row holds only what it adds.
      const totalOfFirst = (count: number): number => presentSeconds(presences.slice(0, count));
      return presences.map((presence, at) => [
        presence.from,
        presence.to,
        ...timeCells(totalOfFirst(at + 1) - totalOfFirst(at)),
        presence.timeZone,
        presence.source,
        statusOf(isOpen(presence) && 'clocked in', presence.needsReview),
      ]);
    },
  },
  receipts: {
    headers: ['Title', 'Amount', 'Currency', 'Customer', 'Project', 'Note', 'Page'],
    rows: (receipts, names) =>
      receipts
        .filter(({ state }) => state === 'submitted')
        .map((receipt) => [
          receipt.title,
          receipt.amount === null ? null : { decimal: receipt.amount },
          receipt.currency,
          ...names.project(receipt.projectId),
          receipt.note,
          `/web/receipts/${receipt.id}`,
        ]),
  },
};

/** A CSV file in pieces, one a day, so that no period is too long for the memory. */
export async function* reportChunks<R extends Reported>(
  db: Database,
  workspace: Scope,
  resource: R,
  { first, last }: Period,
  locale: string,
): AsyncGenerator<string> {
  const days = await selectList(db, ...listOf(workspace, resource))
    .clearSelect()
    .select('day')
    .distinct()
    .where((row) => row.between('day', first, last))
    .orderBy('day')
    .$narrowType<{ day: string }>()
    .execute();
  const people = await findByName(db, workspace, 'me');
  const projects = await findById(db, workspace, 'projects');
  const tasks = await findById(db, workspace, 'tasks');
  const names: Names = {
    project(id) {
      const project = projects.get(id ?? '');
      return [project?.customerName ?? null, project?.name ?? null];
    },
    task: (id) => tasks.get(id)?.name ?? null,
  };
  const { headers, rows } = REPORTS[resource];
  yield toCsv([['Date', 'Person', 'E-mail', ...headers]], locale);
  for (const { day } of days) {
    const byPerson = new Map<string, Records[R][]>(people.map(({ id }) => [id, []]));
    for (const record of await findByDay(db, workspace, resource, day)) byPerson.get(record.userId)?.push(record);
    const lines = people.flatMap(({ id, name, email }) =>
      rows(byPerson.get(id) ?? [], names).map((cells) => [day, name, email, ...cells]),
    );
    // Only the file's start keeps its byte-order mark.
    yield toCsv(lines, locale).slice(1);
    // SQLite answers without a pause, in which other requests could be served.
    await setImmediate();
  }
}
