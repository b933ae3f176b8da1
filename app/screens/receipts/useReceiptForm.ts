import { useEffect, useRef } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { readReceiptForm, type Reader, type ReceiptFields, type TypedReceipt } from '../../../domain';
import type { PhotoDesk } from '../../hooks/usePhotoDesk';
import { faultText } from '../../locales';

export type FieldName = keyof ReceiptFields;
export const FIELD_NAMES: readonly FieldName[] = ['amount', 'currency', 'date', 'title'];

export interface ReceiptFormState extends UseFormReturn<TypedReceipt, unknown, ReceiptFields> {
  /** The fields that hold the user's own word, which no suggestion replaces. */
  claim: (name: FieldName) => void;
  /** A suggestion that arrived under the cursor would be typed into. */
  setFocused: (name: FieldName | null) => void;
}

/** The form's fields, filled by each reading of the photo except where the user has spoken. */
export function useReceiptForm(
  desk: PhotoDesk,
  initial: TypedReceipt,
  isNew: boolean,
  reader: Reader,
): ReceiptFormState {
  const form = useForm<TypedReceipt, unknown, ReceiptFields>({
    defaultValues: initial,
    resolver(typed) {
      const { fields, refusals } = readReceiptForm(typed, reader);
      const errors: FieldErrors<TypedReceipt> = Object.fromEntries(
        Object.entries(refusals).map(([name, refusal]) => [name, { type: refusal.code, message: faultText(refusal) }]),
      );
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: fields, errors: {} };
    },
  });
  const { setValue, clearErrors } = form;
  const claimed = useRef(new Set(isNew ? [] : FIELD_NAMES.filter((name) => initial[name])));
  const focused = useRef<FieldName | null>(null);
  const defaults = useRef(initial);

  useEffect(
    () =>
      desk.state.subscribe(({ suggestion }, before) => {
        if (!suggestion || suggestion === before.suggestion) return;
        for (const name of FIELD_NAMES) {
          if (claimed.current.has(name) || focused.current === name) continue;
          // Also where nothing was found: what an earlier photo said does not belong to this one.
          setValue(name, suggestion[name] ?? defaults.current[name]);
          clearErrors(name);
        }
      }),
    [desk, setValue, clearErrors],
  );

  return {
    ...form,
    claim: (name) => void claimed.current.add(name),
    setFocused: (name) => void (focused.current = name),
  };
}
