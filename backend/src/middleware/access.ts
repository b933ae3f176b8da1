import type { Request } from 'express';
import { RuleError } from '../../../domain';
import type { Backend } from '../config/backend';
import { readToken } from '../services/auth/tokens';

/** The sign-in that the request's access token names. Whether it still holds is for the database to say. */
export function sessionIdOf(backend: Backend, request: Request): string {
  const claims = readToken(backend, 'access', /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
  if (!claims) throw new RuleError('unauthorized');
  return claims.sid;
}

/** The caller's address, for the sign-in limit. Behind a trusted proxy, Express reads it from `X-Forwarded-For`. */
export const addressOf = (request: Request): string => request.ip ?? '';
