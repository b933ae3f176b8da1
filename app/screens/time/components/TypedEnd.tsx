import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dateAt, formatDuration, orFault, readEndTime, typedMoment, type IsoDate } from '../../../../domain';
import { Button, DateField } from '../../../components';
import { faultResolver } from '../../../hooks/time/formFaults';
import type { EndReview } from '../../../hooks/time/useEndReview';
import { useFormat } from '../../../hooks/useFormat';
import { joined, splitText } from '../timeTexts';
import { TimeInput } from './TimeInput';

interface TypedEndProps {
  review: EndReview;
  start: number;
  onDirty: (isDirty: boolean) => void;
  onPick: (end: number) => Promise<void>;
}

export function TypedEnd({ review, start, onDirty, onPick }: TypedEndProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const firstDay = dateAt({ now: start, zone: review.zone });
  const endOf = (date: IsoDate, typed: string): number =>
    typedMoment(date, readEndTime(typed, 'endTime'), review.zone, 'endTime');
  const { control, handleSubmit, formState } = useForm<{ date: IsoDate; endTime: string }>({
    defaultValues: { date: firstDay, endTime: '' },
    resolver: faultResolver(({ date, endTime }) => [orFault(() => review.sharesFor(endOf(date, endTime)))]),
  });
  const day = useWatch({ control, name: 'date' });
  useEffect(() => onDirty(formState.isDirty), [onDirty, formState.isDirty]);
  const submit = handleSubmit(({ date, endTime }) => onPick(endOf(date, endTime)));

  function understand(typed: string): string {
    const shares = review.sharesFor(endOf(day, typed));
    const length =
      shares.length > 1
        ? splitText(format, shares)
        : t('time.editor.lasts', { duration: formatDuration(shares[0]?.seconds ?? 0) });
    return joined(format.clock(readEndTime(typed, 'endTime')), length);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label={t('common.date')}
              className="flex-1"
              testID="end-date"
              min={firstDay}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <TimeInput
          control={control}
          name="endTime"
          testID="end-time"
          className="flex-1"
          label={t('time.forgot.otherEnd')}
          hint={t('time.editor.endHint')}
          understand={understand}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </View>
      <Button
        testID="end-save"
        label={t('time.forgot.endThen')}
        disabled={formState.isSubmitting}
        onPress={() => submit()}
      />
    </>
  );
}
