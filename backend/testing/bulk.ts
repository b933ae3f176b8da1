import { randomUUID } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { addDays, blankEntry, toInstant, type Draft, type Records, type ResourceName } from '../../domain';
import type { Backend } from '../src/config/backend';
import type { Database, RecordRow } from '../src/config/tables';
import { beginSession } from '../src/services/auth/sessions';
import { issueTokens } from '../src/services/auth/tokens';
import { addPerson, preparePerson } from '../src/services/office/people';
import { rowOf } from '../src/services/records/rows';
import { storeRow } from '../src/services/records/save';

const ROWS_PER_STATEMENT = 1_000;
const ROWS_PER_WRITE = 20_000;

/** Building a statement of a thousand rows costs more than running it, so each length is built once. */
function rowInserter() {
  const statements = new Map<number, string>();
  return (db: Database, rows: RecordRow[]) => {
    const text = statements.get(rows.length) ?? db.insertInto('records').values(rows).compile().sql;
    statements.set(rows.length, text);
    return db.executeQuery(CompiledQuery.raw(text, rows.flatMap(Object.values)));
  };
}

/** Stores new records as they are, without asking any rule. `drafts` may be a generator of millions. */
export async function seedRecords<R extends ResourceName>(
  backend: Backend,
  workspaceId: string,
  resource: R,
  drafts: Iterable<Draft<Records[R]>>,
) {
  const source = drafts[Symbol.iterator]();
  const insert = rowInserter();
  let next = source.next();
  while (!next.done) {
    await backend.write(async (tx) => {
      const newest = new Map();
      for (let stored = 0; stored < ROWS_PER_WRITE && !next.done; stored += ROWS_PER_STATEMENT) {
        const rows = [];
        for (; rows.length < ROWS_PER_STATEMENT && !next.done; next = source.next()) {
          const stamps = { updatedAt: toInstant(tx.now), version: 'seeded', storedAt: toInstant(tx.nextStamp()) };
          rows.push(rowOf(workspaceId, resource, { ...next.value, ...stamps } as Records[R]));
        }
        await insert(tx.db, rows);
        for (const row of rows) newest.set(`${row.owner_id} ${row.recipient_id}`, row);
      }
      // Storing each reader's newest row once more moves the cursors.
      for (const row of [...newest.values()].sort((a, b) => a.stored_at - b.stored_at)) await storeRow(tx.db, row);
    });
  }
}

/** `perUser` entries of 1:30 for each user, `perDay` a day, ending on `lastDay`. */
export function* entriesFor(
  userIds: string[],
  work: { projectId: string; taskId: string },
  { perUser = 1_000, perDay = 5, lastDay = addDays(toInstant(Date.now()).slice(0, 10), -2) } = {},
) {
  for (let left = perUser - 1; left >= 0; left -= 1) {
    const date = addDays(lastDay, -Math.floor(left / perDay));
    const described = { ...work, description: `Work item ${left}`, billable: true };
    for (const userId of userIds)
      yield { ...blankEntry(described, { id: randomUUID(), userId, date }), seconds: 5_400 };
  }
}

/** Many signed-in employees, for the price of one password hash. */
export async function seedPeople(backend: Backend, workspaceId: string, count: number, password = 'test-password') {
  const person = await preparePerson(backend, { email: 'seeded@test.example', name: 'Seeded Person', password });
  const actors = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      backend.write(async (tx) => {
        const own = { email: `seeded-${randomUUID()}@test.example`, name: `Seeded Person ${index + 1}` };
        const { id: userId, role } = await addPerson(tx, { workspaceId }, { ...person, ...own });
        return { workspaceId, userId, role, sessionId: await beginSession(tx, userId) };
      }),
    ),
  );
  return Promise.all(actors.map((actor) => issueTokens(backend, actor)));
}
