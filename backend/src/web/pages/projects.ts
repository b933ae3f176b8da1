import { idSchema, parseOrRefuse, RuleError, type Project, type Task } from '../../../../domain';
import { FIRST_TASK, importProjects } from '../../import/projects';
import { InputError } from '../../input/InputError';
import { readName, readTitle } from '../../input/values';
import { addTask, reviseProject, reviseTask } from '../../services/office/projects';
import { getRecord } from '../../services/records/find';
import { findByName } from '../../services/records/named';
import type { Page, Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, foldedForm, form, hidden, type Fields } from '../view/form';
import { html, type Content } from '../view/html';
import { card, chip, columns, hint, item, linkButton, list, paged } from '../view/parts';

const PROJECT_READERS = { name: readName, customerName: readTitle };

const projectFields = (f: Fields): Content => [
  f.input('name', 'Project name', { required: true }),
  f.input('customerName', 'Customer'),
];

const taskFields = (f: Fields): Content => [
  f.input('task', 'Task name', { required: true }),
  f.checkbox('billable', 'Billable'),
];

const readTask = (sent: Submission) => ({
  name: sent.read({ task: readName }).task,
  billable: sent.isTicked('billable'),
});

const archivedChip = ({ active }: Project | Task): Content => !active && chip('grey', 'Archived');

const activeFirst = <T extends Project | Task>(records: T[]): T[] =>
  records.filter(({ deleted }) => !deleted).sort((a, b) => Number(b.active) - Number(a.active));

export const projectsPage: Page = {
  path: '/projects',
  access: 'office',
  async show(visit) {
    const { shown, links } = paged(visit, activeFirst(await findByName(visit.backend.db, visit.scope, 'projects')));
    const rows = shown.map((project) =>
      item({
        to: `/web/projects/${project.id}`,
        title: project.name,
        detail: project.customerName,
        end: archivedChip(project),
      }),
    );
    return {
      title: 'Projects',
      body: columns(
        card(
          null,
          buttons(linkButton('/web/projects/import', 'Import projects from CSV')),
          list(rows, 'No projects yet. People need one to book time.'),
          links,
        ),
        card(
          'Add a project',
          form(visit, { id: 'add', values: { task: FIRST_TASK } }, (f) => [
            projectFields(f),
            taskFields(f),
            buttons(button('add', 'Add project')),
          ]),
        ),
      ),
    };
  },
  actions: {
    async add({ backend, scope }, sent) {
      const { name, customerName, task } = sent.read({ ...PROJECT_READERS, task: readName });
      const row = { project: name, customer: customerName, task, billable: sent.isTicked('billable') };
      await backend.write(async (tx) => {
        const added = await importProjects(tx, scope, [row]);
        if (added.projects === 0) throw new InputError('This customer has a project of this name already.', 'name');
      });
      return { notice: `${name} was added.` };
    },
  },
};

function taskRow(visit: Visit, task: Task): Content {
  const { id, name, billable, active } = task;
  const summary = html`${name} ${billable && chip('green', 'Billable')} ${archivedChip(task)}`;
  return foldedForm(visit, { id, summary, values: { task: name, billable } }, (f) => [
    hidden({ id }),
    taskFields(f),
    buttons(
      button('saveTask', 'Save task'),
      active
        ? button('archiveTask', 'Archive task', 'grey quiet')
        : button('restoreTask', 'Restore task', 'grey quiet'),
    ),
  ]);
}

async function changeProject({ backend, scope, id }: Visit, changes: object, notice: string) {
  await backend.write((tx) => reviseProject(tx, scope, id, changes));
  return { notice };
}

async function changeTask({ backend, scope, id }: Visit, sent: Submission, changes: object, notice: string) {
  await backend.write(async (tx) => {
    const task = await reviseTask(tx, scope, parseOrRefuse(idSchema, sent.text('id')), changes);
    if (task.projectId !== id) throw new RuleError('unknown_task');
  });
  return { notice };
}

export const projectPage: Page = {
  path: '/projects/:id',
  access: 'office',
  async show(visit) {
    const project = await getRecord(visit.backend.db, visit.scope, 'projects', visit.id);
    const { id, name, customerName, active } = project;
    const tasks = activeFirst(await findByName(visit.backend.db, visit.scope, 'tasks')).filter(
      ({ projectId }) => projectId === id,
    );
    const addition = form(visit, { id: 'add' }, (f) => [taskFields(f), buttons(button('addTask', 'Add task'))]);
    const details = form(visit, { id: 'details', values: { name, customerName } }, (f) => [
      projectFields(f),
      buttons(
        button('save', 'Save project'),
        active
          ? button('archive', 'Archive project', 'grey quiet')
          : button('restore', 'Restore project', 'grey quiet'),
      ),
      hint('What is archived is no longer offered in the app. Time booked on it stays.'),
    ]);
    return {
      title: name,
      subtitle: html`${archivedChip(project)} ${customerName}`,
      back: { to: '/web/projects', label: 'Projects' },
      body: columns(
        [
          card(
            'Tasks',
            list(
              tasks.map((task) => taskRow(visit, task)),
              'No tasks yet. Time is booked on a task.',
            ),
          ),
          card('Add a task', addition),
        ],
        card('Details', details),
      ),
    };
  },
  actions: {
    save: async (visit, sent) => changeProject(visit, sent.read(PROJECT_READERS), 'The project is saved.'),
    archive: (visit) => changeProject(visit, { active: false }, 'The project is archived.'),
    restore: (visit) => changeProject(visit, { active: true }, 'The project is active again.'),
    async addTask({ backend, scope, id }, sent) {
      const task = readTask(sent);
      await backend.write((tx) => addTask(tx, scope, { ...task, projectId: id }));
      return { notice: `${task.name} was added.` };
    },
    saveTask: async (visit, sent) => changeTask(visit, sent, readTask(sent), 'The task is saved.'),
    archiveTask: (visit, sent) => changeTask(visit, sent, { active: false }, 'The task is archived.'),
    restoreTask: (visit, sent) => changeTask(visit, sent, { active: true }, 'The task is active again.'),
  },
};
