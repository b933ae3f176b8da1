import { useContext, useState, type ReactElement } from 'react';
import { dateSchema } from '../../../domain';
import { FONTS } from '../../theme/tokens';
import { SchemeContext, usePalette } from '../../theme/usePalette';
import { Field } from '../Field';
import type { DateFieldProps } from './types';

export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  disabled,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useContext(SchemeContext);
  const [focused, setFocused] = useState(false);
  // Typing passes through values that are no usable date, such as the year 0002.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type(text: string): void {
    const isDate = dateSchema.safeParse(text).success;
    setUnfinished(isDate ? null : text);
    if (isDate) onChange(text);
    else onClear?.();
  }

  return (
    <Field {...field} focused={focused}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        data-testid={testID}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        onChange={(event) => type(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(null);
        }}
        className="h-12 w-0 flex-1 bg-transparent pl-3 pr-2 outline-none"
        style={{ fontFamily: FONTS.regular, fontSize: 16, color: disabled ? palette.muted : palette.text, colorScheme }}
      />
    </Field>
  );
}
