import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, isRunning, newestFirst, unbookedSeconds } from '../../../../domain';
import { Button, EmptyState, SectionHeading } from '../../../components';
import type { DayRecords } from '../../../hooks/time/useDayRecords';
import { useTimerControls } from '../../../hooks/time/useRunControls';
import { useRunningEntry } from '../../../hooks/time/useRuns';
import { useDay, useNow } from '../../../hooks/useClock';
import { SwipeableEntry } from '../../time/components/SwipeableEntry';

/** The minutes between clocking in and the first timer are not worth a prompt. */
const WORTH_BOOKING_SECONDS = 5 * 60;

function BookButton({ entries, presences }: DayRecords): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, zone } = useDay();
  const seconds = unbookedSeconds(today, presences, entries, { now: useNow(), zone });
  if (seconds < WORTH_BOOKING_SECONDS) return null;
  return (
    <Button
      compact
      variant="plain"
      icon="add-circle"
      testID="book-unbooked"
      label={t('time.unbooked.short', { duration: formatDuration(seconds) })}
      accessibilityHint={t('time.unbooked.book', { duration: formatDuration(seconds) })}
      className="-my-2.5 -mr-3 shrink"
      onPress={() => navigation.navigate('EntryEditor', { date: today, seconds })}
    />
  );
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
        <BookButton {...records} />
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
