import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatStopwatch, type TimeEntry } from '../../../../domain';
import { IconCircle, SyncBadge, Text, Touchable } from '../../../components';
import { useLiveSeconds } from '../../../hooks/time/useLiveSeconds';
import { useWorkNames } from '../../../hooks/time/useWork';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { joined, momentOn } from '../../time/timeTexts';

// Both states are equally high, so that starting a timer moves nothing under the thumb.
const FRAME = 'min-h-[92px] flex-row items-center gap-3 px-4 py-2.5';

function Stopwatch({ entry }: { entry: TimeEntry }): ReactElement {
  return (
    <Text variant="title" color="blue" tabular testID="timer-elapsed">
      {formatStopwatch(useLiveSeconds([entry], 1_000))}
    </Text>
  );
}

function Running({ entry, startedAt }: { entry: TimeEntry; startedAt: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const day = useDay();
  const names = useWorkNames(entry);
  return (
    <Touchable
      testID="running-timer"
      accessibilityHint={t('time.timer.editHint')}
      onPress={() => navigation.navigate('EntryEditor', { id: entry.id, date: entry.date })}
      className={FRAME}
    >
      <IconCircle icon="stopwatch" tone="blue" />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {names.project}
          </Text>
          <Stopwatch entry={entry} />
        </View>
        <Text variant="secondary" color="body" numberOfLines={1}>
          {joined(names.task, entry.description)}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">
            {t('time.timer.sinceShort', { time: momentOn(format, Date.parse(startedAt), day) })}
          </Text>
          <SyncBadge resource="time-entries" id={entry.id} />
        </View>
      </View>
    </Touchable>
  );
}

export function TimerCard({ entry, onStart }: { entry?: TimeEntry; onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  if (entry?.startedAt) return <Running entry={entry} startedAt={entry.startedAt} />;
  return (
    <Touchable onPress={onStart} className={FRAME}>
      <IconCircle icon="stopwatch-outline" tone="grey" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t('time.timer.idle')}</Text>
        <Text variant="secondary">{t('time.timer.idleHint')}</Text>
      </View>
    </Touchable>
  );
}
