import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { IsoDate } from '../../../domain';
import { dateRequests, type DateRequest } from '../../context/pickDate';
import type { OpenQuestion } from '../../context/question';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Calendar } from './Calendar';
import { pickerOptions } from './pickerOptions';

type PickerProps = OpenQuestion<DateRequest, IsoDate | null>;

function AndroidDialog({ request, answer }: PickerProps): null {
  useEffect(() => {
    DateTimePickerAndroid.open({ ...pickerOptions(request, answer), onDismiss: () => answer(null) });
  }, [request, answer]);
  return null;
}

function CalendarSheet({ request, answer }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(request.value);
  const { min = picked, max = picked } = request;
  // iOS moves a day outside the range to the nearest end without reporting a change.
  const date = picked < min ? min : picked > max ? max : picked;
  return (
    <Sheet
      visible
      title={request.title}
      onClose={() => answer(null)}
      footer={
        <Button
          label={request.confirmLabel ?? t('common.done')}
          testID="date-picker-done"
          onPress={() => answer(date)}
        />
      }
    >
      <Calendar {...request} value={Platform.OS === 'web' ? picked : date} onChange={setPicked} />
    </Sheet>
  );
}

/** Shows what `pickDate` asks for. */
export function DatePicker(): ReactElement | null {
  const open = dateRequests.useOpen();
  useEffect(() => dateRequests.dismiss, []);
  return open && (Platform.OS === 'android' ? <AndroidDialog {...open} /> : <CalendarSheet {...open} />);
}
