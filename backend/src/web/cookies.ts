import { createHmac, timingSafeEqual } from 'node:crypto';
import type { CookieOptions, Request } from 'express';
import jwt from 'jsonwebtoken';
import { nanoid } from 'nanoid';
import { DAY_MS, RuleError } from '../../../domain';
import { actorOf } from '../services/auth/sessions';
import { readToken } from '../services/auth/tokens';
import type { Actor } from '../services/scope';
import type { Guest } from './page';

type Exchange = Pick<Guest, 'backend' | 'request' | 'response'>;

const SIGN_IN_MS = 30 * DAY_MS;
const [SESSION, BROWSER, NOTICE] = ['tth_session', 'tth_browser', 'tth_notice'];

// Lax, not Strict: the link from the app to a receipt must arrive signed in.
const optionsFor = ({ secure }: Request): CookieOptions => ({ httpOnly: true, sameSite: 'lax', secure, path: '/web' });

function cookieOf(request: Request, name: string): string {
  const value: unknown = request.cookies?.[name];
  return typeof value === 'string' ? value : '';
}

export function rememberSignIn({ backend, request, response }: Exchange, { sessionId }: Actor): void {
  const claims = { sid: sessionId, iat: Math.floor(backend.now() / 1000) };
  const token = jwt.sign(claims, backend.secret, { audience: 'web', expiresIn: SIGN_IN_MS / 1000 });
  response.cookie(SESSION, token, { ...optionsFor(request), maxAge: SIGN_IN_MS });
}

export function forgetSignIn({ request, response }: Exchange): void {
  response.clearCookie(SESSION, optionsFor(request));
}

/** Asks the database each time, so that a sign-out, a reset password or a lost role holds at once. */
export async function signedInActor({ backend, request }: Exchange): Promise<Actor | undefined> {
  const claims = readToken(backend, 'web', cookieOf(request, SESSION));
  try {
    return claims && (await actorOf(backend, claims.sid));
  } catch (error) {
    if (error instanceof RuleError) return undefined;
    throw error;
  }
}

/** Binds forms to the sign-in, or before there is one to a random cookie, neither of which another site can read. */
export function formTokenFor({ backend, request, response }: Exchange, actor?: Actor): string {
  const holder = actor?.sessionId ?? (cookieOf(request, BROWSER) || nanoid());
  if (!actor) response.cookie(BROWSER, holder, optionsFor(request));
  return createHmac('sha256', backend.secret)
    .update(`form ${actor ? 'session' : 'browser'} ${holder}`)
    .digest('base64url');
}

export function isOwnForm({ request, formToken }: Guest, sentToken: string): boolean {
  const [sent, expected] = [Buffer.from(sentToken), Buffer.from(formToken)];
  // A sibling subdomain can plant the cookie of a visitor who is not signed in, but cannot forge this header.
  const isFromElsewhere = ['cross-site', 'same-site'].includes(request.get('Sec-Fetch-Site') ?? '');
  return !isFromElsewhere && sent.length === expected.length && timingSafeEqual(sent, expected);
}

/** Keeps a confirmation for the page after a redirect. */
export function leaveNotice({ request, response }: Exchange, notice: string): void {
  response.cookie(NOTICE, notice, { ...optionsFor(request), maxAge: 60_000 });
}

export function takeNotice({ request, response }: Exchange): string {
  const notice = cookieOf(request, NOTICE);
  if (notice) response.clearCookie(NOTICE, optionsFor(request));
  return notice;
}
