import { findWork, indexWork, matcherFor, recentTaskIds, searchable, workChoices } from '..';
import { entry } from './testing/fixtures';

test.each(['müller', 'MULLER', 'mueller', 'strasse mül', "o'neil", ' café ', 'cafe'])('%j finds its text', (query) => {
  expect(matcherFor(query)(searchable('Müller & O’Neil, Hauptstraße, Café'))).toBe(true);
});

test('every word must match, and a query is plain text', () => {
  expect(['site shop', '.*', '('].map((query) => matcherFor(query)('site'))).toEqual([false, false, false]);
});

test('recents run from the latest day back, each task once, and leave out the future', () => {
  const used = (taskId, date, hour) => entry(date, 60, { taskId, updatedAt: `2027-03-02T${hour}:00:00.000Z` });
  const entries = [
    used('old', '2027-02-01', 12),
    used('a', '2027-03-02', 10),
    used('b', '2027-03-02', 11),
    used('a', '2027-03-01', 10),
    used('planned', '2027-03-03', 10),
  ];
  expect(recentTaskIds(entries, '2027-03-02')).toEqual(['b', 'a', 'old']);
});

test('among 500 projects, a search finds active work by project or customer, recents first', () => {
  const projects = Array.from({ length: 500 }, (_, n) => ({
    id: `p${n}`,
    name: `Project ${n}`,
    customerName: n % 100 === 7 ? 'Harbour' : 'Other',
    active: n !== 207,
  }));
  const choices = workChoices(
    projects,
    projects.map(({ id }, n) => ({ id: `t${n}`, projectId: id, name: 'Work', active: n !== 307 })),
  );
  const { recent, others } = findWork(
    indexWork(choices),
    choices.filter(({ task }) => ['t407', 't1'].includes(task.id)),
    'harb',
  );
  expect([recent, others].map((found) => found.map(({ project }) => project.id))).toEqual([['p407'], ['p107', 'p7']]);
});
