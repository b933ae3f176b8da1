import { useCallback, useEffect, useRef } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { readReceiptForm, type Reader, type Receipt, type ReceiptFields, type TypedReceipt } from '../../../domain';
import type { PhotoDesk } from '../../hooks/usePhotoDesk';
import { useUsualCurrency } from '../../hooks/useReceiptLists';
import { faultText } from '../../locales';

export type FieldName = keyof ReceiptFields;
export const FIELD_NAMES: readonly FieldName[] = ['amount', 'currency', 'date', 'title'];

export interface ReceiptFormState extends UseFormReturn<TypedReceipt, unknown, ReceiptFields> {
  /** The fields that hold the user's own word, which no suggestion replaces. */
  claim: (name: FieldName) => void;
  /** A suggestion that arrived under the cursor would be typed into, so it waits until the cursor has left. */
  setFocused: (name: FieldName | null) => void;
}

/** The form's fields, filled by each reading of the photo except where the user has spoken. */
export function useReceiptForm(desk: PhotoDesk, draft: Receipt | undefined, reader: Reader): ReceiptFormState {
  const usualCurrency = useUsualCurrency(reader.locale);
  const form = useForm<TypedReceipt, unknown, ReceiptFields>({
    defaultValues: {
      title: draft?.title ?? '',
      date: draft?.date ?? '',
      amount: draft?.amount ?? '',
      currency: draft?.currency ?? usualCurrency,
    },
    resolver(typed) {
      const { fields, refusals } = readReceiptForm(typed, reader);
      const errors: FieldErrors<TypedReceipt> = Object.fromEntries(
        Object.entries(refusals).map(([name, refusal]) => [name, { type: refusal.code, message: faultText(refusal) }]),
      );
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: fields, errors: {} };
    },
  });
  const { setValue, clearErrors } = form;
  const claimed = useRef(new Set(FIELD_NAMES.filter((name) => draft?.[name])));
  const focused = useRef<FieldName | null>(null);

  const fill = useCallback(
    (name: FieldName): void => {
      if (claimed.current.has(name) || focused.current === name) return;
      // Also where nothing was found: what an earlier photo said does not belong to this one.
      setValue(name, desk.state.getState().suggestion?.[name] ?? (name === 'currency' ? usualCurrency : ''));
      clearErrors(name);
    },
    [desk, usualCurrency, setValue, clearErrors],
  );

  useEffect(() => {
    FIELD_NAMES.forEach(fill);
    return desk.state.subscribe((now, before) => now.suggestion !== before.suggestion && FIELD_NAMES.forEach(fill));
  }, [desk, fill]);

  return {
    ...form,
    claim: (name) => void claimed.current.add(name),
    setFocused(name) {
      const left = focused.current;
      focused.current = name;
      if (left) fill(left);
    },
  };
}
