import type { z } from 'zod';
import {
  parseOrRefuse,
  projectSchema,
  publicHolidaySchema,
  taskSchema,
  type Page,
  type ResourceName,
} from '../../../domain';
import type { Backend } from '../config/backend';
import type { Tx } from '../config/writeQueue';
import { addPublicHoliday, holidayChangesSchema, revisePublicHoliday } from '../services/office/holidays';
import { addPerson, newPersonSchema, preparePerson, updatePerson } from '../services/office/people';
import {
  addProject,
  addTask,
  projectChangesSchema,
  reviseProject,
  reviseTask,
  taskChangesSchema,
} from '../services/office/projects';
import { getRecord } from '../services/records/find';
import type { Scope } from '../services/scope';
import { pageQuerySchema, readPage } from '../services/sync/pages';
import type { Route } from './route';
import { pageShape, personShape, RECORD_SHAPES, someOf } from './shapes';

/** A list that the office keeps. */
interface OfficeList {
  path: string;
  resource: ResourceName;
  newSchema: z.ZodObject;
  changesSchema: z.ZodObject;
  add(backend: Backend, workspace: Scope, input: unknown): Promise<object>;
  revise(backend: Backend, workspace: Scope, id: string, changes: unknown): Promise<object>;
}

const inOneWrite =
  <Args extends unknown[]>(service: (tx: Tx, ...args: Args) => Promise<object>) =>
  (backend: Backend, ...args: Args): Promise<object> =>
    backend.write((tx) => service(tx, ...args));

const LISTS: OfficeList[] = [
  {
    path: '/office/users',
    resource: 'me',
    newSchema: newPersonSchema,
    changesSchema: newPersonSchema,
    async add(backend, workspace, input) {
      const person = await preparePerson(backend, input);
      return backend.write((tx) => addPerson(tx, workspace, person));
    },
    revise: updatePerson,
  },
  {
    path: '/office/projects',
    resource: 'projects',
    newSchema: projectSchema,
    changesSchema: projectChangesSchema,
    add: inOneWrite(addProject),
    revise: inOneWrite(reviseProject),
  },
  {
    path: '/office/tasks',
    resource: 'tasks',
    newSchema: taskSchema,
    changesSchema: taskChangesSchema,
    add: inOneWrite(addTask),
    revise: inOneWrite(reviseTask),
  },
  {
    path: '/office/public-holidays',
    resource: 'public-holidays',
    newSchema: publicHolidaySchema,
    changesSchema: holidayChangesSchema,
    add: inOneWrite(addPublicHoliday),
    revise: inOneWrite(revisePublicHoliday),
  },
];

/** Whoever has a user's shortcut key can clock them in with a link, so not even the office is told it. */
export const forOffice = (record: object): object => ({ ...record, shortcutKey: undefined });

const shapeOf = (resource: ResourceName): z.ZodType => (resource === 'me' ? personShape : RECORD_SHAPES[resource]);

export const officePageRoute = (path: string, resource: ResourceName): Route => ({
  method: 'get',
  path,
  summary: "The workspace's records stored after `updatedSince`, deleted ones included",
  access: 'office',
  query: pageQuerySchema,
  reply: pageShape(shapeOf(resource)),
  async answer({ backend, request }, workspace) {
    const query = parseOrRefuse(pageQuerySchema, request.query);
    const json = await readPage(backend.db, workspace, resource, query);
    if (resource !== 'me') return json;
    const page: Page<object> = JSON.parse(Buffer.concat(json).toString());
    return { ...page, items: page.items.map(forOffice) };
  },
});

export const officeListRoutes = LISTS.flatMap(({ path, resource, newSchema, changesSchema, add, revise }): Route[] => [
  officePageRoute(path, resource),
  {
    method: 'post',
    path,
    summary: 'Add one',
    access: 'office',
    body: newSchema,
    reply: shapeOf(resource),
    answer: ({ backend, body }, workspace) => add(backend, workspace, body).then(forOffice),
  },
  {
    method: 'get',
    path: `${path}/:id`,
    summary: 'Read one',
    access: 'office',
    reply: shapeOf(resource),
    answer: ({ backend, id }, workspace) => getRecord(backend.db, workspace, resource, id).then(forOffice),
  },
  {
    method: 'put',
    path: `${path}/:id`,
    summary: 'Change the fields that are sent',
    access: 'office',
    body: someOf(changesSchema),
    reply: shapeOf(resource),
    answer: ({ backend, id, body }, workspace) => revise(backend, workspace, id, body).then(forOffice),
  },
]);
