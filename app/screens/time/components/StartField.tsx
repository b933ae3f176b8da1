import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  elapsedSeconds,
  formatDuration,
  freeSince,
  moveStart,
  orFault,
  readStart,
  wallClockAt,
  type EntryDraft,
  type EntryForm,
} from '../../../../domain';
import { Button } from '../../../components';
import { useDayRecords } from '../../../hooks/time/useDayRecords';
import { useDay, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { joined, momentOn } from '../timeTexts';
import { TimeInput } from './TimeInput';

const STEPS_IN_MINUTES = [5, 15, 30];

/** A running timer's start: typed, nudged back, or set to where the time before it ends. */
export function StartField({ form, entry }: { form: UseFormReturn<EntryForm>; entry: EntryDraft }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useDay();
  const moment = { now: useNow(1_000), zone: day.zone };
  const records = useDayRecords(entry.date);
  const free = records && freeSince(entry, records, moment);

  const startAt = (now: number): void =>
    form.setValue('startTime', wallClockAt({ now, zone: day.zone }).time, { shouldDirty: true, shouldValidate: true });

  function nudge(minutes: number): void {
    const start = orFault(() => readStart(form.getValues('startTime'), entry, moment));
    startAt((typeof start === 'number' ? start : moment.now) - minutes * 60_000);
  }

  function understand(typed: string): string {
    const start = readStart(typed, entry, moment);
    const duration = formatDuration(elapsedSeconds(moveStart(entry, start, moment), moment.now));
    const overlaps = free?.reason === 'lastEntry' && start <= free.at - 60_000;
    return joined(
      momentOn(format, start, day),
      t('time.editor.soFar', { duration }),
      overlaps && t('time.editor.overlaps', { time: momentOn(format, free.at, day) }),
    );
  }

  const chip = { compact: true, variant: 'tinted', className: 'grow' } as const;
  const hasGap = free && Date.parse(entry.startedAt ?? '') - free.at >= 60_000;
  return (
    <>
      <TimeInput
        control={form.control}
        name="startTime"
        testID="entry-start"
        label={t('time.editor.began')}
        hint={t('time.editor.beganHint')}
        understand={understand}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-2">
        {STEPS_IN_MINUTES.map((minutes) => (
          <Button
            {...chip}
            key={minutes}
            testID={`earlier-${minutes}`}
            label={t('time.editor.earlier', { minutes })}
            onPress={() => nudge(minutes)}
          />
        ))}
        {hasGap && (
          <Button
            {...chip}
            testID="close-gap"
            label={t(`time.editor.since.${free.reason}`, { time: momentOn(format, free.at, day) })}
            onPress={() => startAt(free.at)}
          />
        )}
      </View>
    </>
  );
}
