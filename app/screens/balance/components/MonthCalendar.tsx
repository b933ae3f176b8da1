import { createContext, memo, useContext, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import {
  addDays,
  eachDay,
  mondayOf,
  monthPeriod,
  type DayBalance,
  type DayTarget,
  type IsoDate,
  type IsoMonth,
} from '../../../../domain';
import { Card, Icon, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { DayButton } from './DayButton';
import { Difference } from './Difference';
import { Legend } from './Legend';

const DAYS_OFF = { holiday: { icon: 'star', tone: 'amber' }, absence: { icon: 'sunny', tone: 'violet' } } as const;
const MONDAY = 1;
const BARE_GRID = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const NO_PADDING = { paddingLeft: 0, paddingRight: 0 };

export const dayOffLook = ({ holiday }: DayTarget): (typeof DAYS_OFF)[keyof typeof DAYS_OFF] =>
  DAYS_OFF[holiday ? 'holiday' : 'absence'];

interface MonthCalendarProps {
  month: IsoMonth;
  days: readonly DayBalance[];
  today: IsoDate;
}

// The grid redraws a cell only when its own markings change, so cells read the days from here.
const Shown = createContext<Omit<MonthCalendarProps, 'month'>>({ days: [], today: '' });

function Weekdays(): ReactElement {
  const format = useFormat();
  const monday = mondayOf(useContext(Shown).today);
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {eachDay(monday, addDays(monday, 6)).map((date) => (
        <Text key={date} variant="caption" weight="medium" numberOfLines={1} className="flex-1 text-center">
          {format.date(date, 'weekday')}
        </Text>
      ))}
    </View>
  );
}

function Mark({ day }: { day: DayBalance }): ReactElement | null {
  const counts = day.target > 0 || day.actual > 0;
  if (counts && day.difference !== 0) {
    return (
      <Difference
        variant="caption"
        weight="medium"
        tabular={false}
        seconds={day.difference}
        numberOfLines={1}
        adjustsFontSizeToFit
      />
    );
  }
  if (counts) return <Icon name="checkmark" size={14} color="green" />;
  if (!day.due.holiday && !day.due.absence) return null;
  const { icon, tone } = dayOffLook(day.due);
  return <Icon name={icon} size={14} color={tone} />;
}

function Cell({ date }: { date?: DateData }): ReactElement | null {
  const { days, today } = useContext(Shown);
  const day = date && days[date.day - 1];
  if (!day) return null;
  const { holiday, absence, dailySeconds } = day.due;
  const isToday = day.date === today;
  const fill = holiday ? 'bg-amber-tint' : absence ? 'bg-violet-tint' : 'bg-card';
  return (
    <DayButton
      day={day}
      testID={`calendar-${day.date}`}
      className={`w-[96%] items-center rounded-lg border py-1 ${fill} ${isToday ? 'border-violet-accent' : 'border-transparent'}`}
    >
      <Text
        variant="label"
        weight={dailySeconds === null ? 'regular' : 'semibold'}
        color={dailySeconds === null ? 'muted' : 'text'}
      >
        {date.day}
      </Text>
      <View className="min-h-4 justify-center">
        <Mark day={day} />
      </View>
    </DayButton>
  );
}

export const MonthCalendar = memo(function MonthCalendar({ month, days, today }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const shown = useMemo(() => ({ days, today }), [days, today]);
  const keys = (['holiday', 'absence'] as const)
    .filter((kind) => days.some(({ due }) => due[kind]))
    .map((kind) => ({ label: t(`balance.month.${kind}`), ...DAYS_OFF[kind] }));
  return (
    <Card padded={false} className="px-1.5 py-3">
      <Shown value={shown}>
        <Calendar
          key={month}
          current={monthPeriod(month).first}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={Cell}
          theme={BARE_GRID}
          style={NO_PADDING}
        />
      </Shown>
      {keys.length > 0 && (
        <View className="px-2.5 pt-2">
          <Legend keys={keys} />
        </View>
      )}
    </Card>
  );
});
