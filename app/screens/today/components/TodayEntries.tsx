import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, isRunning, newestFirst, unbookedSeconds } from '../../../../domain';
import { EmptyState, Icon, SectionHeading, Text, Touchable } from '../../../components';
import { useBooking } from '../../../hooks/time/useBooking';
import type { DayRecords } from '../../../hooks/time/useDayRecords';
import { useTimerControls } from '../../../hooks/time/useRunControls';
import { useRunningEntry } from '../../../hooks/time/useRuns';
import { useDay, useNow } from '../../../hooks/useClock';
import { SwipeableEntry } from '../../time/components/SwipeableEntry';

/** The minutes between clocking in and the first timer are not worth a prompt. */
const WORTH_BOOKING_SECONDS = 5 * 60;

function BookButton({ seconds }: { seconds: number }): ReactElement | null {
  const { t } = useTranslation();
  const booking = useBooking(useDay().today, seconds);
  if (!booking) return null;
  return (
    <Touchable
      testID="book-unbooked"
      accessibilityHint={t('time.unbooked.message', { duration: formatDuration(seconds) })}
      className="-my-2 max-w-[66%] shrink flex-row items-center gap-2"
      onPress={booking.book}
    >
      <View className="shrink">
        <Text variant="label" weight="semibold" color="blue" className="text-right">
          {t('time.unbooked.short', { duration: formatDuration(seconds) })}
        </Text>
        {booking.work && (
          <Text variant="caption" numberOfLines={1} className="text-right">
            {booking.work}
          </Text>
        )}
      </View>
      <Icon name="add-circle" size={28} color="blue" />
    </Touchable>
  );
}

function Unbooked({ entries, presences }: DayRecords): ReactElement | null {
  const { today, zone } = useDay();
  const seconds = unbookedSeconds(today, presences, entries, { now: useNow(), zone });
  return seconds < WORTH_BOOKING_SECONDS ? null : <BookButton seconds={seconds} />;
}

export function TodayEntries(records: DayRecords): ReactElement {
  const { t } = useTranslation();
  const { today, zone } = useDay();
  const { resume } = useTimerControls();
  const isTiming = useRunningEntry()?.date === today;
  const stopped = newestFirst(
    records.entries.filter((entry) => entry.date === today && !isRunning(entry)),
    zone,
  );
  return (
    <View className="gap-2">
      <SectionHeading title={t('time.today.entries')}>
        <Unbooked {...records} />
      </SectionHeading>
      {stopped.map((entry) => (
        <SwipeableEntry key={entry.id} entry={entry} onContinue={resume} />
      ))}
      {stopped.length === 0 && (
        <EmptyState icon="time-outline" title={t(isTiming ? 'time.today.onlyRunning' : 'time.today.empty')} />
      )}
    </View>
  );
}
