import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, type ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { SchemeContext, usePalette } from '../../theme/usePalette';
import { pickerOptions } from './pickerOptions';
import type { CalendarProps } from './types';

export function Calendar({ onChange, ...request }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerOptions(request, onChange)}
      testID="date-picker"
      display="inline"
      locale={useFormat().locale}
      themeVariant={useContext(SchemeContext)}
      accentColor={usePalette().tones.blue.accent}
      style={{ alignSelf: 'center' }}
    />
  );
}
