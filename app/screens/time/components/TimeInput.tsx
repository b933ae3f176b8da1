import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { orFault, RuleError } from '../../../../domain';
import { FormTextField } from '../../../components';

// A number pad has no colon and no "h". These two keyboards have digits on their first page, and letters at hand.
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
  default: 'default',
} as const);

type TimeInputProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, Values>> & {
  /** Says what the typed text was understood as. While it throws, the field shows its `hint`. */
  understand: (typed: string) => string;
};

/** A field for a duration or a time of day. */
export function TimeInput<Values extends FieldValues>({
  understand,
  hint,
  ...field
}: TimeInputProps<Values>): ReactElement {
  const typed: string = useWatch({ control: field.control, name: field.name });
  const understood = orFault(() => understand(typed));
  return (
    <FormTextField
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      hint={understood instanceof RuleError ? hint : understood}
      {...field}
    />
  );
}
