import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDuration,
  weekNumberOf,
  type DayBalance,
  type Figures,
  type IsoDate,
  type WeekBalance,
} from '../../../../domain';
import { Card, Text } from '../../../components';
import { dayOffText } from '../../../hooks/useDayTargets';
import { useFormat } from '../../../hooks/useFormat';
import { DayButton } from './DayButton';
import { Difference, spokenFigures } from './Difference';
import { RoundingNote } from './RoundingNote';

const CELL = { numberOfLines: 1, adjustsFontSizeToFit: true, className: 'flex-1 text-right' } as const;
const FIRST_COLUMN = 'w-[32%]';
const LAST_CELL = { className: 'flex-[1.25] text-right' } as const;

function FigureCells({ figures, isTotal }: { figures: Figures; isTotal?: boolean }): ReactElement {
  const look = { ...CELL, variant: 'label', tabular: true, weight: isTotal ? 'semibold' : 'regular' } as const;
  return (
    <>
      <Text {...look}>{formatDuration(figures.target)}</Text>
      <Text {...look}>{formatDuration(figures.actual)}</Text>
      <Difference {...look} {...LAST_CELL} weight="semibold" seconds={figures.difference} />
    </>
  );
}

interface DayRowProps {
  day: DayBalance;
  present: number;
  isToday: boolean;
  weekHasBegun: boolean;
}

function DayRow({ day, present, isToday, weekHasBegun }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = [
    dayOffText(day.due),
    present > 0 && t('balance.month.present', { time: formatDuration(present) }),
    day.isLater && day.booked !== null && t('balance.month.plannedAhead', { time: formatDuration(day.booked) }),
  ].filter(Boolean);
  return (
    <DayButton
      day={day}
      present={present}
      testID={`day-row-${day.date}`}
      className="justify-center border-t border-border py-2"
    >
      <View className="flex-row items-center">
        <Text
          variant="label"
          weight={isToday ? 'bold' : 'medium'}
          color={isToday ? 'violet' : 'text'}
          className={FIRST_COLUMN}
        >
          {format.date(day.date, 'weekdayShort')}
        </Text>
        {day.isLater ? (
          <>
            <Text {...CELL} variant="secondary" tabular>
              {formatDuration(day.due.seconds)}
            </Text>
            {weekHasBegun && <View className="flex-[2.25]" />}
          </>
        ) : (
          <FigureCells figures={day} />
        )}
      </View>
      {notes.length > 0 && <Text variant="caption">{notes.join(' · ')}</Text>}
    </DayButton>
  );
}

interface WeekCardProps {
  week: WeekBalance;
  today: IsoDate;
  presentOn: (date: IsoDate) => number;
}

/** The week's days within the month. A free day on which nothing happened has no row. */
export function WeekCard({ week, today, presentOn }: WeekCardProps): ReactElement | null {
  const { t } = useTranslation();
  const days = week.days.filter(
    ({ date, due, booked }) => due.dailySeconds !== null || due.holiday || booked !== null || presentOn(date) > 0,
  );
  if (days.length === 0) return null;
  const present = days.reduce((sum, { date }) => sum + presentOn(date), 0);
  const hasBegun = week.first <= today;
  const columns = hasBegun ? (['target', 'actual', 'difference'] as const) : (['target'] as const);
  const totalLabel = t(week.last > today ? 'balance.month.weekToDate' : 'balance.month.weekTotal');
  return (
    <Card shape="tile" padded={false} className="px-4 pb-1 pt-3">
      <View className="flex-row items-baseline pb-2">
        <Text variant="strong" role="heading" aria-level={2} className={FIRST_COLUMN}>
          {t('balance.month.week', { number: weekNumberOf(week.first) })}
        </Text>
        {columns.map((column) => (
          <Text key={column} {...CELL} {...(column === 'difference' && LAST_CELL)} variant="caption" aria-hidden>
            {t(`balance.${column}`)}
          </Text>
        ))}
      </View>
      {days.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          present={presentOn(day.date)}
          isToday={day.date === today}
          weekHasBegun={hasBegun}
        />
      ))}
      <RoundingNote total={week} parts={week.days} />
      {hasBegun && (
        <View className="border-t border-border py-2.5">
          <View
            accessible
            role="group"
            aria-label={`${totalLabel}: ${spokenFigures(week)}`}
            className="flex-row items-center"
          >
            <Text variant="label" weight="semibold" color="text" className={FIRST_COLUMN}>
              {totalLabel}
            </Text>
            <FigureCells figures={week} isTotal />
          </View>
          {present > 0 && (
            <Text variant="caption">{t('balance.month.present', { time: formatDuration(present) })}</Text>
          )}
        </View>
      )}
    </Card>
  );
}
