import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { figuresOf, formatDuration, monthOf, yearOf, type DayBalance } from '../../../domain';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  Loading,
  Screen,
  SectionHeading,
  StatusChip,
  Text,
  useBodyProps,
} from '../../components';
import { useDay } from '../../hooks/useClock';
import { dayOffText } from '../../hooks/useDayTargets';
import { useFormat } from '../../hooks/useFormat';
import { useMonthDays } from '../../hooks/useMonthDays';
import type { ScreenProps } from '../../navigation/feature';
import { EntryCard } from '../time/components/EntryCard';
import { FigureColumns } from './components/FigureColumns';
import { dayOffLook } from './components/MonthCalendar';
import { TimerNote } from './components/TimerNote';

function DaySummary({ day, present }: { day: DayBalance; present: number }): ReactElement {
  const { t } = useTranslation();
  const dayOff = dayOffText(day.due) ?? (day.due.dailySeconds === null ? t('balance.day.notWorking') : null);
  const { icon, tone } = dayOffLook(day.due);
  return (
    <Card className="gap-3">
      <FigureColumns figures={figuresOf(day.due.seconds, day.booked ?? 0)} isLater={day.isLater} testID="balance-day" />
      {dayOff ? (
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={16} color={tone} />
          <Text variant="label" className="shrink" testID="balance-day-off">
            {dayOff}
          </Text>
        </View>
      ) : null}
      {present > 0 || day.isLater ? (
        <View className="flex-row flex-wrap gap-2">
          {present > 0 && (
            <StatusChip
              tone="green"
              icon="log-in-outline"
              label={t('balance.month.present', { time: formatDuration(present) })}
            />
          )}
          {day.isLater && <StatusChip tone="grey" label={t('balance.day.later')} />}
        </View>
      ) : null}
      <TimerNote date={day.date} />
    </Card>
  );
}

export function BalanceDayScreen({ route, navigation }: ScreenProps<'BalanceDay'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyProps();
  const { today } = useDay();
  const date = route.params?.date ?? today;
  const sheet = useMonthDays(monthOf(date));
  const day = sheet?.days.find((each) => each.date === date);
  return (
    <Screen
      title={format.date(date, 'weekdayLong')}
      subtitle={yearOf(date) === yearOf(today) ? undefined : String(yearOf(date))}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('balance.day.add')}
          testID="balance-day-add"
          onPress={() => navigation.navigate('EntryEditor', { date })}
        />
      }
    >
      {sheet && day ? (
        <FlatList
          {...body}
          data={sheet.entries.filter((entry) => entry.date === date)}
          renderItem={({ item }) => <EntryCard entry={item} />}
          ListHeaderComponent={
            <View className="gap-4">
              <DaySummary day={day} present={sheet.presentOn(date)} />
              <SectionHeading title={t('balance.day.entries')} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon="time-outline" title={t('balance.day.empty')} />}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
