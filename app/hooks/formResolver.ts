import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { RuleError } from '../../domain';
import { errorText, i18n } from '../locales';

function textOf(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return errorText(new RuleError('too_long', undefined, { max: Number(issue.maximum) }));
  return i18n.t('auth.required');
}

/** Checks a form of plain text fields with the server's own schema, and words the errors in the user's language. */
export const resolverFor = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> => zodResolver(schema, { error: textOf });
