import jwt from 'jsonwebtoken';
import { nanoid } from 'nanoid';
import { RuleError, type SignInReply } from '../../../../domain';
import type { Backend } from '../../config/backend';
import { getRecord } from '../records/find';
import type { Actor } from '../scope';
import { actorOf, SESSION_IDLE_MS } from './sessions';

const ACCESS_TOKEN_SECONDS = 15 * 60;

interface Claims {
  sid: string;
  /** Counts a sign-in's refresh tokens. Using one retires all before it. */
  gen: number;
}

const secondsNow = (backend: Backend): number => Math.floor(backend.now() / 1000);

/** The claims of a token that this server signed for `audience` and that has not expired, else undefined. */
export function readToken(backend: Backend, audience: 'access' | 'refresh' | 'web', token = ''): Claims | undefined {
  try {
    return jwt.verify(token, backend.secret, {
      algorithms: ['HS256'],
      audience,
      clockTimestamp: secondsNow(backend),
    }) as Claims;
  } catch {
    return undefined;
  }
}

export async function issueTokens(backend: Backend, actor: Actor, generation = 0): Promise<SignInReply> {
  const claims: Claims = { sid: actor.sessionId, gen: generation };
  const sign = (options: jwt.SignOptions): string =>
    jwt.sign({ ...claims, iat: secondsNow(backend) }, backend.secret, { jwtid: nanoid(8), ...options });
  return {
    accessToken: sign({ audience: 'access', expiresIn: ACCESS_TOKEN_SECONDS }),
    refreshToken: sign({ audience: 'refresh' }),
    user: await getRecord(backend.db, actor, 'me', actor.userId),
  };
}

/** A refresh token works until its successor is used, so a lost reply signs nobody out. */
export async function refreshTokens(backend: Backend, refreshToken: string): Promise<SignInReply> {
  const claims = readToken(backend, 'refresh', refreshToken);
  if (!claims) throw new RuleError('unauthorized');
  const actor = await backend.write(async ({ db, now }) => {
    const actor = await actorOf({ db, now: backend.now }, claims.sid);
    const { numUpdatedRows } = await db
      .updateTable('sessions')
      .set({ generation: claims.gen, expires_at: now + SESSION_IDLE_MS })
      .where('id', '=', claims.sid)
      .where('generation', '<=', claims.gen)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new RuleError('unauthorized');
    return actor;
  });
  return issueTokens(backend, actor, claims.gen + 1);
}
