import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { FONTS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** At the right inside the box: a unit, or a plain `IconButton`. */
  trailing?: ReactNode;
  /** A multiline box starts one line high. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, className, trailing, compact, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} error={error} focused={focused} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        cursorColor={palette.tones.blue.accent}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        // A browser's text area is two lines high unless told. On a phone this would stop the box from growing.
        numberOfLines={compact && Platform.OS === 'web' ? 1 : undefined}
        className={`min-w-0 flex-1 px-3 py-3 web:outline-none max-h-48 ${input.multiline && !compact ? 'min-h-24' : 'min-h-12'}`}
        style={{
          fontFamily: FONTS.regular,
          fontSize: 16,
          color: input.editable === false ? palette.muted : palette.text,
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. It shows the field's error message, and takes the focus when refused. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => ({ focus: () => input.current?.focus() }), []);
  return (
    <TextField
      error={fieldState.error?.message}
      {...props}
      ref={input}
      value={field.value ?? ''}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
