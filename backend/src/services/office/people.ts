import { nanoid } from 'nanoid';
import { z } from 'zod';
import {
  adjustmentSchema,
  contractSchema,
  loginNameSchema,
  parseOrRefuse,
  profileSchema,
  RuleError,
  signInSchema,
  toInstant,
  type Contract,
  type User,
} from '../../../../domain';
import type { Backend } from '../../config/backend';
import type { Database } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import { recountAbsencesOf } from '../absenceDays';
import { endSessionsOf, hashPassword, storePassword } from '../auth/passwords';
import { getRecord, listOf, selectList } from '../records/find';
import type { Scope } from '../scope';
import { saveUser } from '../users';
import { deletable, withChanges } from './changes';

const hasDistinctStarts = (contracts: Contract[]): boolean =>
  new Set(contracts.map(({ from }) => from)).size === contracts.length;

/** What the office sets on a person. `deleted` deactivates. */
export const personSchema = z.object({
  email: loginNameSchema.regex(/^[^\s@\0]+@[^\s@\0]+$/, 'Expected an e-mail address'),
  name: profileSchema.shape.name.unwrap(),
  role: z.enum(['employee', 'office']).default('employee'),
  weeklyTargetHours: z.number().min(0).max(168).default(40),
  holidayEntitlementDays: z.number().min(0).max(366).default(25),
  locale: profileSchema.shape.locale.default('en'),
  contracts: z
    .array(contractSchema)
    .max(200)
    .refine(hasDistinctStarts, 'Expected each contract to start on its own day')
    .overwrite((contracts) => contracts.toSorted((a, b) => a.from.localeCompare(b.from)))
    .default([]),
  adjustments: z.array(adjustmentSchema).max(1_000).default([]),
  ...deletable,
});

const passwordField = { password: signInSchema.shape.password };
export const newPersonSchema = personSchema.extend(passwordField);
const passwordResetSchema = z.object(passwordField).partial();

export type PreparedPerson = z.output<typeof personSchema> & { passwordHash: string };

/** The slow half of adding a person, which is done before the write. */
export async function preparePerson(backend: Backend, input: unknown): Promise<PreparedPerson> {
  const { password, ...person } = parseOrRefuse(newPersonSchema, input);
  return { ...person, passwordHash: await hashPassword(backend, password) };
}

export async function findUserId(db: Database, { workspaceId }: Scope, email: string): Promise<string | undefined> {
  const accounts = db.selectFrom('accounts').select('id').where('workspace_id', '=', workspaceId);
  return (await accounts.where('email', '=', email).executeTakeFirst())?.id;
}

export async function countActivePeople(db: Database, { workspaceId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('accounts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((row) => row.and({ workspace_id: workspaceId, active: 1 }))
    .executeTakeFirstOrThrow();
  return count;
}

async function checkEmailFree(db: Database, workspace: Scope, email: string): Promise<void> {
  if (await findUserId(db, workspace, email)) throw new RuleError('already_exists', 'email');
}

export async function addPerson(tx: Tx, workspace: Scope, { passwordHash, ...person }: PreparedPerson): Promise<User> {
  const { workspaceId } = workspace;
  const { email, role } = person;
  const id = nanoid();
  await checkEmailFree(tx.db, workspace, email);
  await tx.db
    .insertInto('accounts')
    .values({ id, workspace_id: workspaceId, email, role, password_hash: passwordHash, active: 1, profile_edits: '[]' })
    .execute();
  return saveUser(tx, { id, workspaceId, ...person, shortcutKey: nanoid() });
}

async function checkOfficeRemains(db: Database, { workspaceId }: Scope): Promise<void> {
  const someone = await db
    .selectFrom('accounts')
    .select('id')
    .where((row) => row.and({ workspace_id: workspaceId, role: 'office', active: 1 }))
    .limit(1)
    .executeTakeFirst();
  if (!someone) throw new RuleError('last_office_user', 'role');
}

/** Changes the given fields of `personSchema`. */
export async function revisePerson(tx: Tx, workspace: Scope, userId: string, changes: unknown): Promise<User> {
  const stored = await getRecord(tx.db, workspace, 'me', userId);
  const draft = withChanges(stored, personSchema, changes);
  if (draft.email !== stored.email) await checkEmailFree(tx.db, workspace, draft.email);
  const user = await saveUser(tx, draft, stored);
  if (stored.role === 'office') await checkOfficeRemains(tx.db, workspace);
  if (user.deleted) await endSessionsOf(tx, userId);
  await recountAbsencesOf(tx, { ...workspace, userId });
  return user;
}

/** As `revisePerson`, and a `password` among the changes resets it, which ends the person's sign-ins. */
export async function updatePerson(
  backend: Backend,
  workspace: Scope,
  userId: string,
  changes: unknown,
): Promise<User> {
  const { password } = parseOrRefuse(passwordResetSchema, changes);
  const hash = password && (await hashPassword(backend, password));
  return backend.write(async (tx) => {
    const user = await revisePerson(tx, workspace, userId, changes);
    if (hash) await storePassword(tx, userId, hash);
    return user;
  });
}

/** Without a contract the weekly hours held in every year. This says the same from the person's first year on. */
async function contractSoFar(tx: Tx, user: User): Promise<Contract> {
  const person = { workspaceId: user.workspaceId, userId: user.id };
  let first = toInstant(tx.now);
  for (const resource of ['time-entries', 'absences'] as const) {
    const { day } = await selectList(tx.db, ...listOf(person, resource))
      .clearSelect()
      .select(({ fn }) => fn.min('day').as('day'))
      .executeTakeFirstOrThrow();
    if (day !== null && day < first) first = day;
  }
  const hoursByWeekday = [...Array<number>(5).fill(user.weeklyTargetHours / 5), 0, 0];
  return { from: `${first.slice(0, 4)}-01-01`, hoursByWeekday };
}

/** Adds a contract and keeps the earlier terms, so that no day before it changes its target. */
export async function changeHours(tx: Tx, workspace: Scope, userId: string, input: unknown): Promise<User> {
  const contract = parseOrRefuse(contractSchema, input);
  const user = await getRecord(tx.db, workspace, 'me', userId);
  const kept =
    user.contracts.length > 0
      ? user.contracts.filter(({ from }) => from !== contract.from)
      : [await contractSoFar(tx, user)].filter(({ from }) => from < contract.from);
  const isLatest = kept.every(({ from }) => from < contract.from);
  const weekHours = Number(contract.hoursByWeekday.reduce((sum, hours) => sum + hours).toFixed(4));
  const changes = { contracts: [...kept, contract], weeklyTargetHours: isLatest ? weekHours : undefined };
  return revisePerson(tx, workspace, userId, changes);
}
