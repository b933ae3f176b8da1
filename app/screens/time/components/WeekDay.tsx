import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, type DayTarget, type TimeEntry } from '../../../../domain';
import { IconButton, Text } from '../../../components';
import { useLiveSeconds } from '../../../hooks/time/useLiveSeconds';
import { useDay } from '../../../hooks/useClock';
import { dayOffText } from '../../../hooks/useDayTargets';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../timeTexts';
import { SwipeableEntry } from './SwipeableEntry';

export interface Day {
  target: DayTarget;
  entries: TimeEntry[];
}

function Total({ target, entries }: Day): ReactElement {
  const { t } = useTranslation();
  const seconds = useLiveSeconds(entries);
  return (
    <View className="flex-row items-baseline gap-1">
      <Text variant="strong" tabular color={entries.length > 0 ? 'text' : 'muted'} testID={`total-${target.date}`}>
        {formatDuration(seconds)}
      </Text>
      {target.seconds > 0 && (
        <Text variant="caption">{t('time.ofTarget', { target: formatDuration(target.seconds) })}</Text>
      )}
    </View>
  );
}

interface WeekDayProps {
  day: Day;
  onDayMenu: (day: Day) => void;
  onEntryMenu: (entry: TimeEntry) => void;
}

export function WeekDay({ day, onDayMenu, onEntryMenu }: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = day.target;
  const name = useFormat().date(date, 'weekdayShort');
  const isToday = date === useDay().today;
  const note = joined(isToday && t('time.today.title'), dayOffText(day.target));
  return (
    <View testID={`day-${date}`} className="gap-2">
      <View className="-mb-1 flex-row items-center">
        <View className="flex-1 pr-2">
          <Text variant="strong" color={isToday ? 'blue' : 'text'} role="heading" aria-level={2}>
            {name}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
        <Total {...day} />
        <IconButton
          icon="add-circle-outline"
          variant="plain"
          tone="blue"
          className="ml-1"
          label={t('time.week.addOn', { date: name })}
          onPress={() => navigation.navigate('EntryEditor', { date })}
        />
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          testID="day-menu"
          label={t('time.week.menu', { date: name })}
          onPress={() => onDayMenu(day)}
        />
      </View>
      {day.entries.map((entry) => (
        <SwipeableEntry key={entry.id} entry={entry} onMenu={onEntryMenu} />
      ))}
    </View>
  );
}
