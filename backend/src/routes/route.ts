import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { idSchema, RuleError } from '../../../domain';
import type { Backend } from '../config/backend';
import { sessionIdOf } from '../middleware/access';
import { readJson } from '../middleware/bodies';
import { sendJpeg, sendJson, sendJsonPieces } from '../middleware/replies';
import { actorOf } from '../services/auth/sessions';
import { wholeWorkspace, type Actor, type Scope } from '../services/scope';

export interface Call {
  backend: Backend;
  request: Request;
  response: Response;
  /** The path's `:id`. */
  id: string;
  /** Not yet checked: services do that, so that the web pages get the same checks. */
  body: unknown;
}

/** An object is sent as JSON, a list of buffers is JSON already, and one buffer is a JPEG. */
type Answer = Promise<object | Buffer[] | Buffer>;

/** One route, from which both the server and the OpenAPI document are made. */
export type Route = {
  method: 'get' | 'post' | 'put';
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType | 'image';
  reply: z.ZodType | 'image';
} & (
  | { access: 'anyone'; answer(call: Call): Answer }
  | { access: 'token'; answer(call: Call, sessionId: string): Answer }
  | { access: 'user'; answer(call: Call, actor: Actor): Answer }
  | { access: 'office'; answer(call: Call, workspace: Scope): Answer }
);

/** Checks who is calling. A `token` route checks the sign-in itself, within its own query. */
async function admit(backend: Backend, route: Route, request: Request): Promise<(call: Call) => Answer> {
  if (route.access === 'anyone') return route.answer;
  const sessionId = sessionIdOf(backend, request);
  if (route.access === 'token') return (call) => route.answer(call, sessionId);
  const actor = await actorOf(backend, sessionId);
  if (route.access === 'user') return (call) => route.answer(call, actor);
  if (actor.role !== 'office') throw new RuleError('forbidden');
  return (call) => route.answer(call, wholeWorkspace(actor));
}

export function handlerOf(backend: Backend, route: Route): RequestHandler<{ id?: string }> {
  return async (request, response) => {
    const answer = await admit(backend, route, request);
    const { id = '' } = request.params;
    if (id && !idSchema.safeParse(id).success) throw new RuleError('not_found', 'id');
    const body = route.body && route.body !== 'image' ? await readJson(request, response) : undefined;
    const reply = await answer({ backend, request, response, id, body });
    if (Buffer.isBuffer(reply)) sendJpeg(response, reply);
    else if (Array.isArray(reply)) sendJsonPieces(response, reply);
    else sendJson(response, JSON.stringify(reply));
  };
}
