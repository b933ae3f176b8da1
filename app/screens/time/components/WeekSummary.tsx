import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, sumSeconds, type IsoDate } from '../../../../domain';
import { Card, Text, Touchable } from '../../../components';
import { useLiveSeconds } from '../../../hooks/time/useLiveSeconds';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { Day } from './WeekDay';

const BAR_HEIGHT = 48;

/** The booked time in green, in front of the day's target in grey. */
function DayBar({ day, most, onPick }: { day: Day; most: number; onPick: (date: IsoDate) => void }): ReactElement {
  const format = useFormat();
  const { date } = day.target;
  const isToday = date === useDay().today;
  const seconds = useLiveSeconds(day.entries);
  const heightOf = (value: number, least: number): number => Math.max(least, Math.min(1, value / most) * BAR_HEIGHT);
  return (
    <Touchable onPress={() => onPick(date)} className="flex-1 items-center gap-1">
      <View className="w-5 justify-end" style={{ height: BAR_HEIGHT }}>
        <View
          className="absolute inset-x-0 bottom-0 rounded-md bg-border"
          style={{ height: heightOf(day.target.seconds, 3) }}
        />
        {seconds > 0 && <View className="rounded-md bg-green-accent" style={{ height: heightOf(seconds, 4) }} />}
      </View>
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'blue' : 'body'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {format.date(date, 'weekday')}
      </Text>
      <Text variant="caption" tabular numberOfLines={1} adjustsFontSizeToFit className="-mt-1">
        {seconds > 0 ? formatDuration(seconds) : '–'}
      </Text>
    </Touchable>
  );
}

function WeekTotal({ days }: { days: Day[] }): ReactElement {
  return (
    <Text variant="clock" testID="week-total">
      {formatDuration(useLiveSeconds(days.flatMap(({ entries }) => entries)))}
    </Text>
  );
}

/** The week's total, and a bar for each day that scrolls to it. */
export function WeekSummary({ days, onPick }: { days: Day[]; onPick: (date: IsoDate) => void }): ReactElement {
  const { t } = useTranslation();
  const due = days.reduce((sum, { target }) => sum + target.seconds, 0);
  const most = Math.max(1, ...days.flatMap(({ target, entries }) => [target.seconds, sumSeconds(entries)]));
  return (
    <Card padded={false} className="gap-2 px-2 py-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-2">
        <WeekTotal days={days} />
        {due > 0 && <Text color="muted">{t('time.ofTarget', { target: formatDuration(due) })}</Text>}
      </View>
      <View className="flex-row">
        {days.map((day, weekday) => (
          <DayBar key={weekday} day={day} most={most} onPick={onPick} />
        ))}
      </View>
    </Card>
  );
}
