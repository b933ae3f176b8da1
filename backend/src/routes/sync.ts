import { z } from 'zod';
import { parseOrRefuse, RESOURCE_NAMES, RuleError, writeMetaSchema, type ResourceName } from '../../../domain';
import { readChanges } from '../services/sync/changes';
import { pageQuerySchema, readPage } from '../services/sync/pages';
import { POLICIES, type WritableResource } from '../services/sync/policies';
import { writeRecord } from '../services/sync/writeRecord';
import type { Route } from './route';
import { changesShape, pageShape, RECORD_SHAPES, writeReplyShape } from './shapes';

const pageRoute = (resource: ResourceName): Route => ({
  method: 'get',
  path: `/${resource}`,
  summary: 'What was stored after `updatedSince`, oldest first, deleted records included',
  access: 'user',
  query: pageQuerySchema,
  reply: pageShape(RECORD_SHAPES[resource]),
  answer: ({ backend, request }, actor) =>
    readPage(backend.db, actor, resource, parseOrRefuse(pageQuerySchema, request.query)),
});

const anyRecordSchema = z.looseObject({ id: z.unknown().optional() });

function withPathId(body: unknown, id: string): object {
  const record = parseOrRefuse(anyRecordSchema, body);
  if (record.id !== undefined && record.id !== id) {
    throw new RuleError('malformed', 'id', { reason: 'id: Expected the same id as in the path' });
  }
  return { ...record, id };
}

function writeRoutes(resource: WritableResource): Route[] {
  const common = {
    summary: 'Create or update a whole record. Delete with `deleted: true`',
    body: POLICIES[resource].schema.and(writeMetaSchema),
    reply: writeReplyShape(RECORD_SHAPES[resource]),
  };
  const answer: Extract<Route, { access: 'user' }>['answer'] = ({ backend, id, body }, actor) =>
    backend.write((tx) => writeRecord(tx, actor, resource, id ? withPathId(body, id) : body));
  return [
    { method: 'post', path: `/${resource}`, ...common, access: 'user', answer },
    { method: 'put', path: `/${resource}/:id`, ...common, access: 'user', answer },
  ];
}

export const syncRoutes: Route[] = [
  {
    method: 'get',
    path: '/changes',
    summary: 'The newest cursor of each resource, so that an idle sync is one request',
    access: 'token',
    reply: changesShape,
    answer: ({ backend }, sessionId) => readChanges(backend, sessionId),
  },
  ...(Object.keys(POLICIES) as WritableResource[]).flatMap(writeRoutes),
  ...RESOURCE_NAMES.filter((resource) => resource !== 'me').map(pageRoute),
];
