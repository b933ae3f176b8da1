import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { RuleError } from '../../domain';
import { errorText, i18n } from '../locales';

const tooLongText = (issue: z.core.$ZodRawIssue): string | undefined =>
  issue.code === 'too_big'
    ? errorText(new RuleError('too_long', undefined, { max: Number(issue.maximum) }))
    : undefined;

/** Checks a form of plain text fields with the server's own schema, and words the errors in the user's language. */
export function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const resolve = zodResolver(schema, { error: tooLongText });
  return async (...form) => {
    const result = await resolve(...form);
    // A schema's own message, which is English and meant for the API, outranks any error map.
    for (const error of Object.values(result.errors) as FieldError[]) {
      if (error.type !== 'too_big') error.message = i18n.t('auth.required');
    }
    return result;
  };
}
