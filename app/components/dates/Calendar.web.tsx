import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateField';
import type { CalendarProps } from './types';

export function Calendar({ value, min, max, onChange }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateField label={t('common.date')} testID="date-picker" value={value} min={min} max={max} onChange={onChange} />
  );
}
