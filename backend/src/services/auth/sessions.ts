import { nanoid } from 'nanoid';
import { DAY_MS, parseOrRefuse, passwordChangeSchema, RuleError, signInSchema } from '../../../../domain';
import type { Backend } from '../../config/backend';
import { prepared } from '../../config/prepared';
import type { Database } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import type { Actor } from '../scope';
import { limitAttempts } from './attempts';
import { checkNewPassword, hashPassword, passwordMatches, storePassword } from './passwords';

/** A sign-in ends when it has not been refreshed for this long. */
export const SESSION_IDLE_MS = 180 * DAY_MS;

const activeAccounts = (db: Database) =>
  db.selectFrom('accounts').select(['id', 'role', 'password_hash']).where('active', '=', 1);

export async function beginSession({ db, now }: Tx, userId: string): Promise<string> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('expires_at', '<=', now).execute();
  const session = { id: nanoid(), user_id: userId, generation: 0, expires_at: now + SESSION_IDLE_MS };
  await db.insertInto('sessions').values(session).execute();
  return session.id;
}

/** Checks the credentials of `signInSchema` and begins a sign-in. `address` is the caller's, for the limit. */
export async function openSession(backend: Backend, credentials: unknown, address: string): Promise<Actor> {
  const { workspaceId, email, password } = parseOrRefuse(signInSchema, credentials);
  // PostgreSQL refuses a NUL in a query, and no name holds one.
  const account = (workspaceId + email).includes('\0')
    ? undefined
    : await activeAccounts(backend.db)
        .where('workspace_id', '=', workspaceId)
        .where('email', '=', email)
        .executeTakeFirst();
  const isRight = await limitAttempts(backend, { account: `${workspaceId} ${email}`, address }, () =>
    passwordMatches(backend, password, account?.password_hash),
  );
  if (!account || !isRight) throw new RuleError('wrong_credentials');

  return backend.write(async (tx) => {
    // The office may have reset the password or deactivated the account while it was being checked.
    const current = await activeAccounts(tx.db).where('id', '=', account.id).executeTakeFirst();
    if (current?.password_hash !== account.password_hash) throw new RuleError('wrong_credentials');
    return { workspaceId, userId: account.id, role: current.role, sessionId: await beginSession(tx, account.id) };
  });
}

const actorsOf = prepared((db, { sessionId, now }: { sessionId: string; now: number }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.user_id')
    .select(['workspace_id as workspaceId', 'user_id as userId', 'role', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('expires_at', '>', now),
);

/** Throws a 401 where the sign-in has ended. */
export async function actorOf({ db, now }: Pick<Backend, 'db' | 'now'>, sessionId: string): Promise<Actor> {
  const [actor] = await actorsOf(db, { sessionId, now: now() });
  if (!actor) throw new RuleError('unauthorized');
  return actor;
}

export async function closeSession(backend: Backend, sessionId: string): Promise<void> {
  await backend.write(({ db }) => db.deleteFrom('sessions').where('id', '=', sessionId).execute());
}

/** Ends the user's other sign-ins and keeps this one. */
export async function replaceOwnPassword(
  backend: Backend,
  actor: Actor,
  body: unknown,
  address: string,
): Promise<void> {
  const { currentPassword, newPassword } = parseOrRefuse(passwordChangeSchema, body);
  checkNewPassword(newPassword, 'newPassword');
  const account = await activeAccounts(backend.db).where('id', '=', actor.userId).executeTakeFirst();
  const isRight = await limitAttempts(backend, { account: actor.userId, address }, () =>
    passwordMatches(backend, currentPassword, account?.password_hash),
  );
  if (!isRight) throw new RuleError('wrong_password', 'currentPassword');
  const hash = await hashPassword(backend, newPassword);
  await backend.write(async (tx) => {
    // A reset by the office in the meantime has ended this sign-in, and must stand.
    await actorOf({ db: tx.db, now: backend.now }, actor.sessionId);
    await storePassword(tx, actor.userId, hash, actor.sessionId);
  });
}
