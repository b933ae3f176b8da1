import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  contractsDuring,
  formatDuration,
  formatStopwatch,
  periodToDate,
  targetParts,
  type Figures,
  type Ledger,
  type Period,
  type TargetPart,
} from '../../../../domain';
import { Card, SectionHeading, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSession';
import { SumLine } from './SumLine';

/** With seconds where it is no whole number of minutes, since products and their sum would not follow without them. */
function exactTime(seconds: number): string {
  const whole = Math.round(seconds);
  return whole % 60 === 0 ? formatDuration(whole) : formatStopwatch(whole);
}

function PartSum({ part, isOnly }: { part: TargetPart; isOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const time = exactTime(part.dailySeconds);
  const count = part.workingDays - part.holidayDays - part.absenceDays;
  const less = (days: number): string => (days > 0 ? `-${format.number(days)}` : '0');
  return (
    <View className="gap-2 rounded-xl border border-border p-3">
      {!isOnly && (
        <Text variant="caption" weight="semibold" color="violet">
          {t('balance.working.daysOf', { time })}
        </Text>
      )}
      <SumLine label={t('balance.working.workingDays')} value={format.number(part.workingDays)} />
      <SumLine label={t('balance.working.holidays')} value={less(part.holidayDays)} />
      <SumLine label={t('balance.working.absences')} value={less(part.absenceDays)} />
      <SumLine
        isResult
        label={t('balance.working.product', { count, days: format.number(count), time })}
        value={exactTime(part.seconds)}
      />
    </View>
  );
}

/** The terms behind the target, in sentences. */
function useTermsText(period: Period, { today, plan }: Ledger): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { weeklyTargetHours, contracts } = useUser();
  const { start } = plan.calendar;
  const ends = { first: format.date(period.first), last: format.date(period.last) };
  return [
    t(period.last === today ? 'balance.working.period' : 'balance.working.pastPeriod', ends),
    start === null && t('balance.working.weekly', { hours: format.number(weeklyTargetHours) }),
    start !== null && start > period.first && t('balance.working.startsLater', { date: format.date(start) }),
    ...contractsDuring(period, contracts).map(({ from, hoursByWeekday }) =>
      t('balance.working.contract', {
        date: format.date(from),
        hours: format.number(hoursByWeekday.reduce((sum, hours) => sum + hours, 0)),
      }),
    ),
  ]
    .filter(Boolean)
    .join(' ');
}

interface WorkedOutCardProps {
  period: Period;
  /** Those of the period to date. */
  figures: Figures;
  ledger: Ledger;
}

/** For a period that has not begun, it explains the whole target and no more. */
export function WorkedOutCard({ period, figures, ledger }: WorkedOutCardProps): ReactElement {
  const { t } = useTranslation();
  const toDate = periodToDate(period, ledger.today);
  const parts = targetParts(toDate ?? period, ledger.plan);
  return (
    <Card className="gap-3" testID="worked-out">
      <View className="gap-1">
        <SectionHeading title={t('balance.working.title')} />
        <Text variant="secondary">{useTermsText(toDate ?? period, ledger)}</Text>
      </View>
      {parts.map((part) => (
        <PartSum key={part.dailySeconds} part={part} isOnly={parts.length === 1} />
      ))}
      {toDate && (
        <View className="gap-2 px-3">
          <SumLine label={t('balance.working.actual')} value={formatDuration(figures.actual)} />
          <SumLine
            label={t('balance.working.lessTarget')}
            caption={parts.length > 1 ? parts.map(({ seconds }) => exactTime(seconds)).join(' + ') : undefined}
            value={formatDuration(-figures.target)}
          />
          <SumLine isResult label={t('balance.difference')} value={figures.difference} />
        </View>
      )}
    </Card>
  );
}
