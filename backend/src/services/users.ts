import { nanoid } from 'nanoid';
import {
  judgeWrite,
  parseOrRefuse,
  profileSchema,
  stampAfter,
  writeMetaSchema,
  type Draft,
  type Stamps,
  type User,
  type WriteMeta,
  type WriteReply,
} from '../../../domain';
import type { Database } from '../config/tables';
import type { Tx } from '../config/writeQueue';
import { getRecord } from './records/find';
import { saveRecord, type EditStamps } from './records/save';
import type { Scope } from './scope';
import { applyOnce, type Outcome } from './sync/repeats';

const PROFILE_FIELDS = profileSchema.keyof().options;
type ProfileField = (typeof PROFILE_FIELDS)[number];

/** The user and the office edit different fields of one record, so conflicts are judged field by field. */
interface ProfileEdit extends Stamps {
  fields: ProfileField[];
}

const EDITS_KEPT = 50;

async function editsOf(db: Database, userId: string): Promise<ProfileEdit[]> {
  const account = await db
    .selectFrom('accounts')
    .select('profile_edits')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return JSON.parse(account.profile_edits);
}

/** Stores a user's record, and keeps their account and what colleagues see of them in step with it. */
export async function saveUser(tx: Tx, draft: Draft<User>, previous?: User, stamps?: EditStamps): Promise<User> {
  const scope = { workspaceId: draft.workspaceId };
  const user = await saveRecord(tx, scope, 'me', draft, previous, stamps);
  const { id, name, email, role, deleted, updatedAt, version, storedAt } = user;
  const fields = PROFILE_FIELDS.filter((field) => previous && previous[field] !== user[field]);
  const edits = [...(await editsOf(tx.db, id)), { updatedAt, version, storedAt, fields }].slice(-EDITS_KEPT);
  await tx.db
    .updateTable('accounts')
    .set({ email, role, active: deleted ? 0 : 1, profile_edits: JSON.stringify(edits) })
    .where('id', '=', id)
    .execute();
  if (name !== previous?.name || deleted !== previous.deleted) {
    await saveRecord(tx, scope, 'users', { id, name, deleted }, undefined, user);
  }
  return user;
}

async function applyProfile(
  tx: Tx,
  stored: User,
  profile: Partial<Pick<User, ProfileField>>,
  meta: WriteMeta,
): Promise<Outcome<User>> {
  const edits = await editsOf(tx.db, stored.id);
  const unseen = edits.slice(edits.findIndex(({ version }) => version === meta.baseVersion) + 1);
  const changes = PROFILE_FIELDS.filter((field) => (profile[field] ?? stored[field]) !== stored[field]).map((field) => {
    const rival = unseen.findLast(({ fields }) => fields.includes(field));
    return { field, ...judgeWrite(meta, rival, tx.now) };
  });
  const won = changes.filter(({ wins }) => wins);
  const lost = won.length < changes.length ? ({ outcome: 'lost' } as const) : undefined;
  // A write that changes nothing still names a version, on which its sender may base the next one.
  if (won.length === 0 && (lost || meta.changeId === undefined)) return { record: stored, conflict: lost };

  const draft = { ...stored, ...Object.fromEntries(won.map(({ field }) => [field, profile[field]])) };
  const updatedAt = stampAfter(stored.updatedAt, Date.parse(judgeWrite(meta, undefined, tx.now).updatedAt));
  const record = await saveUser(tx, draft, stored, { updatedAt, version: meta.changeId ?? nanoid() });
  const replaced = won.some(({ missedEdit }) => missedEdit);
  return { record, conflict: lost ?? (replaced ? { outcome: 'replaced', other: stored } : undefined) };
}

/** The user's own edit of their record. Fields outside the profile are ignored. */
export async function writeProfile(tx: Tx, writer: Required<Scope>, body: unknown): Promise<WriteReply<User>> {
  const { userId } = writer;
  const content = parseOrRefuse(profileSchema, body);
  const meta = parseOrRefuse(writeMetaSchema, body);
  const stored = await getRecord(tx.db, writer, 'me', userId);
  const identity = { userId, resource: 'me', recordId: userId, meta, content } as const;
  return applyOnce(tx, identity, stored, () => applyProfile(tx, stored, content, meta));
}
