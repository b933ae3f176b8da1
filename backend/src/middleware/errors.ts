import type { ErrorRequestHandler, Request } from 'express';
import { RuleError } from '../../../domain';
import { sendJson } from './replies';

/** Express and its body readers mark the client's faults with a 4xx `status`. */
function refusalOf(error: unknown): RuleError | undefined {
  if (error instanceof RuleError) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new RuleError('not_found');
  if (status === 413) return new RuleError('body_too_large');
  if (status === 415) return new RuleError('unsupported_type');
  // Their own messages quote the request, which may hold a password.
  if (status >= 400 && status < 500) return new RuleError('malformed', undefined, { reason: UNREADABLE });
  return undefined;
}

const UNREADABLE = 'The request cannot be read: its address or its JSON is not valid.';

/** What to tell the caller. An error that is not their fault is logged. */
export function faultOf(error: unknown, request: Request): RuleError {
  const refusal = refusalOf(error);
  // Only the stack: a database error's other fields can hold the values of a row.
  if (!refusal)
    console.error(`${request.method} ${request.path} failed: ${error instanceof Error ? error.stack : error}`);
  return refusal ?? new RuleError('server_error');
}

export const answerErrors: ErrorRequestHandler = (error, request, response, _next) => {
  const fault = faultOf(error, request);
  if (response.headersSent) return void response.destroy();
  if (fault.code === 'too_many_attempts') response.setHeader('Retry-After', Number(fault.params?.minutes) * 60);
  if (fault.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  sendJson(response, JSON.stringify(fault), fault.status);
};
