import type { z } from 'zod';
import { RuleError } from './index';

/** Parses `input`, or throws the first fault with the name of its field. */
export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    throw new RuleError('too_long', field, { max: Number(issue.maximum) });
  }
  throw new RuleError('malformed', field, { reason: [field, issue?.message].filter(Boolean).join(': ') });
}
