import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  firstBalanceYear,
  monthBalance,
  monthOf,
  monthPeriod,
  weekBalances,
  yearOf,
  type IsoDate,
  type Ledger,
} from '../../../domain';
import { BelowFold, IconButton, Loading, Screen, Stepper } from '../../components';
import { useLedger } from '../../hooks/useBalance';
import { useDay } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useMonthDays, type MonthDays } from '../../hooks/useMonthDays';
import { useShareTimesheet } from '../../hooks/useShareTimesheet';
import { useSyncControls } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/feature';
import { MonthCalendar } from './components/MonthCalendar';
import { MonthSummary } from './components/MonthSummary';
import { RoundingNote } from './components/RoundingNote';
import { WeekCard } from './components/WeekCard';
import { WorkedOutCard } from './components/WorkedOutCard';

function MonthBody({ sheet, ledger }: { sheet: MonthDays; ledger: Ledger }): ReactElement {
  const { month, days, presentOn } = sheet;
  const balance = monthBalance(month, ledger);
  const weeks = useMemo(() => weekBalances(days), [days]);
  const present = days.reduce((sum, { date }) => sum + presentOn(date), 0);
  return (
    <>
      <MonthSummary balance={balance} present={present} />
      <MonthCalendar month={month} days={days} today={ledger.today} />
      <BelowFold>
        {weeks.map((week) => (
          <WeekCard key={week.first} week={week} today={ledger.today} presentOn={presentOn} />
        ))}
        <RoundingNote total={balance} parts={weeks} />
        <WorkedOutCard period={monthPeriod(month)} figures={balance} ledger={ledger} />
      </BelowFold>
    </>
  );
}

export function BalanceMonthScreen({ route, navigation }: ScreenProps<'BalanceMonth'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncNow } = useSyncControls();
  const { today } = useDay();
  const month = monthOf(route.params?.date ?? today);
  const ledger = useLedger();
  const sheet = useMonthDays(month);
  const share = useShareTimesheet(sheet);
  const { first, last } = monthPeriod(month);

  function stepTo(date: IsoDate): (() => void) | undefined {
    const inReach = ledger && yearOf(date) >= firstBalanceYear(ledger) && yearOf(date) <= yearOf(today);
    return inReach ? () => navigation.setParams({ date }) : undefined;
  }

  return (
    <Screen
      title={t('balance.title')}
      onRefresh={syncNow}
      action={
        <IconButton
          icon="share-outline"
          label={t('balance.month.share')}
          testID="share-timesheet"
          disabled={!share}
          onPress={share}
        />
      }
      tabs={
        <Stepper
          label={format.date(month, 'monthYear')}
          previousLabel={t('balance.month.previous')}
          nextLabel={t('balance.month.next')}
          onPrevious={stepTo(addDays(first, -1))}
          onNext={stepTo(addDays(last, 1))}
        />
      }
    >
      {sheet && ledger ? <MonthBody sheet={sheet} ledger={ledger} /> : <Loading />}
    </Screen>
  );
}
