import { z } from 'zod';
import { parseOrRefuse, passwordChangeSchema, profileSchema, signInSchema, writeMetaSchema } from '../../../domain';
import { addressOf, sessionIdOf } from '../middleware/access';
import { closeSession, openSession, replaceOwnPassword } from '../services/auth/sessions';
import { issueTokens, readToken, refreshTokens } from '../services/auth/tokens';
import { getRecord } from '../services/records/find';
import type { Actor } from '../services/scope';
import { writeProfile } from '../services/users';
import type { Call, Route } from './route';
import { emptyShape, RECORD_SHAPES, signInShape, writeReplyShape } from './shapes';

const refreshSchema = z.object({ refreshToken: z.string() });
const signOutSchema = refreshSchema.partial();

export const accountRoutes: Route[] = [
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: signInSchema,
    reply: signInShape,
    answer: async ({ backend, request, body }) =>
      issueTokens(backend, await openSession(backend, body, addressOf(request))),
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get new tokens. The refresh token works until its successor is used',
    access: 'anyone',
    body: refreshSchema,
    reply: signInShape,
    answer: ({ backend, body }) => refreshTokens(backend, parseOrRefuse(refreshSchema, body).refreshToken),
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End the sign-in that the refresh token names, or else the access token',
    access: 'anyone',
    body: signOutSchema,
    reply: emptyShape,
    answer: async ({ backend, request, body }: Call): Promise<object> => {
      const { refreshToken } = parseOrRefuse(signOutSchema, body);
      await closeSession(backend, readToken(backend, 'refresh', refreshToken)?.sid ?? sessionIdOf(backend, request));
      return {};
    },
  },
  {
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    reply: RECORD_SHAPES.me,
    answer: ({ backend }, actor) => getRecord(backend.db, actor, 'me', actor.userId),
  },
  {
    method: 'put',
    path: '/me',
    summary: 'Change the name, language or shortcut key. Other fields are ignored',
    access: 'user',
    body: profileSchema.extend(writeMetaSchema.shape),
    reply: writeReplyShape(RECORD_SHAPES.me),
    answer: ({ backend, body }, actor) => backend.write((tx) => writeProfile(tx, actor, body)),
  },
  {
    method: 'post',
    path: '/me/password',
    summary: "Change the password, which ends the user's other sign-ins",
    access: 'user',
    body: passwordChangeSchema,
    reply: emptyShape,
    answer: async ({ backend, request, body }: Call, actor: Actor): Promise<object> => {
      await replaceOwnPassword(backend, actor, body, addressOf(request));
      return {};
    },
  },
];
