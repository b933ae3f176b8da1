import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDuration,
  formatStopwatch,
  orFault,
  readClockTime,
  readDuration,
  readEndTime,
  spanSeconds,
  type EntryForm,
} from '../../../../domain';
import { DateField, Segments } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../timeTexts';
import { TimeInput } from './TimeInput';

interface TimingFieldsProps {
  form: UseFormReturn<EntryForm>;
  autoFocus: boolean;
  onSubmit: () => void;
}

/** The date, with a duration or with a start and an end. */
export function TimingFields({ form, autoFocus, onSubmit }: TimingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useDay();
  const { control, setValue } = form;
  const [mode, date, start, end] = useWatch({ control, name: ['mode', 'date', 'startTime', 'endTime'] });
  const spanned = orFault(() =>
    spanSeconds(date, { startTime: readClockTime(start, 'startTime'), endTime: readEndTime(end, 'endTime') }, zone),
  );
  const length = typeof spanned === 'number' && formatDuration(spanned);

  function switchTo(next: EntryForm['mode']): void {
    const { startTime, endTime } = form.formState.defaultValues ?? {};
    if (mode === 'span' && length && (start !== startTime || end !== endTime))
      setValue('seconds', length, { shouldDirty: true });
    setValue('mode', next, { shouldDirty: true });
    form.clearErrors(['seconds', 'startTime', 'endTime']);
  }

  function understandDuration(typed: string): string {
    const seconds = readDuration(typed);
    return t('time.editor.means', {
      duration: seconds % 60 === 0 ? formatDuration(seconds) : formatStopwatch(seconds),
    });
  }

  const dateField = (
    <Controller
      control={control}
      name="date"
      render={({ field, fieldState }) => (
        <DateField
          label={t('common.date')}
          testID="entry-date"
          className={mode === 'duration' ? 'flex-1' : ''}
          hint={format.date(field.value, 'weekdayLong')}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
  const modes = [
    { value: 'duration', label: t('time.editor.duration'), testID: 'mode-duration' },
    { value: 'span', label: t('time.editor.span'), testID: 'mode-span' },
  ] as const;
  const shared = { control, className: 'flex-1', returnKeyType: 'done', onSubmitEditing: onSubmit } as const;
  return (
    <>
      <Segments<EntryForm['mode']> label={t('time.editor.mode')} options={modes} value={mode} onChange={switchTo} />
      {mode === 'duration' ? (
        <View key="duration" className="flex-row gap-3">
          <TimeInput
            {...shared}
            name="seconds"
            testID="entry-seconds"
            autoFocus={autoFocus}
            label={t('time.editor.hours')}
            hint={t('time.editor.durationHint')}
            understand={understandDuration}
          />
          {dateField}
        </View>
      ) : (
        <>
          <View className="flex-row gap-3">
            <TimeInput
              {...shared}
              name="startTime"
              testID="entry-start"
              autoFocus={start === ''}
              label={t('time.editor.start')}
              hint={t('time.editor.startHint')}
              understand={(typed) => format.clock(readClockTime(typed, 'startTime'))}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('endTime')}
            />
            <TimeInput
              {...shared}
              name="endTime"
              testID="entry-end"
              label={t('time.editor.end')}
              hint={t('time.editor.endHint')}
              understand={(typed) =>
                joined(
                  format.clock(readEndTime(typed, 'endTime')),
                  length && t('time.editor.lasts', { duration: length }),
                )
              }
            />
          </View>
          {dateField}
        </>
      )}
    </>
  );
}
