import { useDeferredValue, useMemo } from 'react';
import { matcherFor, newestFirst, searchable, type TimeEntry } from '../../../domain';
import { useRecords } from '../useRecords';

/** The entries of all time that match, the latest first. Undefined while the history loads. */
export function useEntrySearch(typed: string): TimeEntry[] | undefined {
  const query = useDeferredValue(typed.trim());
  const [entries, projects, tasks] = [useRecords('time-entries'), useRecords('projects'), useRecords('tasks')];
  const index = useMemo(() => {
    if (!entries || !projects || !tasks) return undefined;
    const projectWords = new Map(
      projects.map(({ id, name, customerName }) => [id, searchable(`${name} ${customerName}`)]),
    );
    const taskWords = new Map(tasks.map(({ id, name }) => [id, searchable(name)]));
    return entries.map((entry) => ({
      entry,
      text: [
        projectWords.get(entry.projectId),
        taskWords.get(entry.taskId),
        searchable(entry.description),
        entry.date,
      ].join(' '),
    }));
  }, [entries, projects, tasks]);
  return useMemo(() => {
    if (query === '') return [];
    const matches = matcherFor(query);
    return index && newestFirst(index.filter(({ text }) => matches(text)).map(({ entry }) => entry));
  }, [index, query]);
}
