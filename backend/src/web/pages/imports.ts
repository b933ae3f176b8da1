import { addDays } from '../../../../domain';
import { readPeople } from '../../import/people';
import { FIRST_TASK, importProjects, planProjects, readProjects } from '../../import/projects';
import { readDate } from '../../input/dates';
import { unlessEmpty } from '../../input/values';
import { hirePeople } from '../../services/office/hiring';
import { findAll } from '../../services/records/find';
import { count, showDate, showHours } from '../view/format';
import { chip, notice, table } from '../view/parts';
import { importPage } from './importPage';
import { handOver } from './passwords';

const LONG_AGO_DAYS = 31;

export const peopleImportPage = importPage({
  section: 'people',
  backLabel: 'People',
  guide: [
    ['Name', 'Or "First name" and "Last name"'],
    ['E-mail', 'The address that they sign in with'],
    ['Start date', 'Target hours count from it: 2027-03-01 or 01.03.2027'],
    ['Weekly hours', 'Spread over Monday to Friday: 40, 38.5 or 38:30'],
    ['Holiday days', 'A year: 25 or 12.5'],
    ['Carried over', 'Optional: days left from last year'],
    ['Role', 'Optional: employee or office'],
    ['Password', 'Optional: without one, it is generated'],
  ],
  settings: {
    names: ['firstDay'],
    fields: (f) =>
      f.date('firstDay', 'Recording begins on', {
        hint: 'Whoever joined earlier, or has no start date, starts on this day. Leave it empty to take the dates as they are.',
      }),
  },
  async read({ backend, scope }, text, sent) {
    const { firstDay } = sent.read({ firstDay: unlessEmpty(readDate, null) });
    const takenEmails = (await findAll(backend.db, scope, 'me')).map(({ email }) => email);
    return readPeople(text, { takenEmails, firstDay });
  },
  async preview({ today }, people) {
    const early = people.filter(({ startDate }) => startDate < addDays(today, -LONG_AGO_DAYS)).length;
    const headers = [
      'Row',
      'Name',
      'E-mail',
      'Start date',
      'Weekly hours',
      'Holiday days',
      'Carried over',
      'Role',
      'Password',
    ];
    const rows = people.map((person) => [
      person.row,
      person.name,
      person.email,
      showDate(person.startDate),
      showHours(person.weeklyHours),
      person.holidayDays,
      person.carriedOver,
      person.role,
      person.password === null ? 'generated' : 'from the file',
    ]);
    return [
      early > 0 &&
        notice(
          'amber',
          `For ${count(early, 'person', 'people')} the start lies over a month back, and every working day since then would count as missing hours. To avoid that, choose the file again and fill in "Recording begins on".`,
        ),
      table('People', headers, rows),
    ];
  },
  async write(visit, people) {
    const hired = await hirePeople(visit.backend, visit.scope, people);
    return handOver(visit, hired, `Imported ${count(hired.length, 'person', 'people')}.`, '/web/people');
  },
});

const ADDITIONS = {
  project: chip('green', 'New project'),
  task: chip('blue', 'New task'),
  nothing: chip('grey', 'Exists already'),
};

export const projectsImportPage = importPage({
  section: 'projects',
  backLabel: 'Projects',
  guide: [
    ['Project', 'Repeat it in a row for each of its tasks'],
    ['Customer', 'Optional'],
    ['Task', `Optional: a project without any gets "${FIRST_TASK}"`],
    ['Billable', 'Optional: yes or no'],
  ],
  read: async (_visit, text) => readProjects(text),
  async preview({ backend, scope }, items) {
    const plan = await planProjects(backend.db, scope, items);
    const rows = plan.rows.map(({ project, customer, task, billable, adds }, at) => [
      items[at]?.row,
      project,
      customer,
      task,
      billable ? 'yes' : 'no',
      ADDITIONS[adds],
    ]);
    return table('Projects', ['Row', 'Project', 'Customer', 'Task', 'Billable', 'Result'], rows);
  },
  async write({ backend, scope }, rows) {
    const { projects, tasks } = await backend.write((tx) => importProjects(tx, scope, rows));
    return { to: '/web/projects', notice: `Imported ${count(projects, 'project')} and ${count(tasks, 'task')}.` };
  },
});
