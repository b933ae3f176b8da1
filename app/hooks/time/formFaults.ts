import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';
import { RuleError } from '../../../domain';
import { faultText } from '../../locales';

/** Shows what the domain's rules find, each fault at the field that it names. */
export const faultResolver = <Form extends FieldValues>(faultsOf: (form: Form) => unknown[]): Resolver<Form> =>
  zodResolver(
    z.custom<FieldValues>().superRefine((form, context) => {
      for (const fault of faultsOf(form as Form)) {
        if (fault instanceof RuleError)
          context.addIssue({ code: 'custom', path: [fault.field ?? 'root'], message: faultText(fault) });
      }
    }),
  ) as Resolver<FieldValues> as Resolver<Form>;

/** The field at which a refusal belongs, if it is one of those `shown`. */
export const fieldOf = <Name extends string>(error: unknown, shown: readonly Name[]): Name | 'root' =>
  shown.find((name) => error instanceof RuleError && error.field === name) ?? 'root';
