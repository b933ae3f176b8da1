import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { pickDate } from '../../context/pickDate';
import { useDay } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { IconButton } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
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
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDay();
  const shown = value ? format.date(value) : t('common.chooseDate');

  async function open(): Promise<void> {
    Keyboard.dismiss();
    const picked = await pickDate({ title: field.label, value: value ?? today, min, max });
    if (picked) onChange(picked);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        testID={testID}
        disabled={disabled}
        onPress={open}
        className="flex-1 flex-row items-center gap-2 px-3 py-3"
      >
        <Icon name="calendar-outline" size={18} />
        <Text color={value ? 'text' : 'muted'} className="shrink">
          {shown}
        </Text>
      </Touchable>
      {onClear && value && !disabled ? (
        <IconButton icon="close-circle" variant="plain" label={t('common.clear')} onPress={onClear} />
      ) : null}
    </Field>
  );
}
