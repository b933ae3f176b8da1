import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  firstBalanceYear,
  formatDuration,
  runningTotal,
  yearBalance,
  yearOf,
  yearPeriod,
  type Ledger,
} from '../../../domain';
import { BelowFold, Loading, Screen, StatTile } from '../../components';
import { useLedger, useYearDays } from '../../hooks/useBalance';
import { useDay } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useSession';
import { useSyncControls } from '../../hooks/useSync';
import { MonthChart } from './components/MonthChart';
import { RunningTotalCard } from './components/RunningTotalCard';
import { TodayOutlookCard } from './components/TodayOutlookCard';
import { UnbookedDays } from './components/UnbookedDays';
import { WorkedOutCard } from './components/WorkedOutCard';
import { YearHeadline } from './components/YearHeadline';
import { YearStepper } from './components/YearStepper';

function YearBody({ year, ledger }: { year: number; ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const { adjustments } = useUser();
  const balance = useMemo(() => yearBalance(year, ledger), [year, ledger]);
  const total = useMemo(() => runningTotal(year, adjustments, ledger), [year, adjustments, ledger]);
  const days = useYearDays(year, ledger);
  const isCurrent = year === yearOf(ledger.today);
  const hasTotal = total.years.length + total.adjustments.length > 1;
  return (
    <>
      <YearHeadline
        label={t(isCurrent ? 'balance.differenceToDate' : 'balance.difference')}
        difference={balance.difference}
        runningTotal={hasTotal ? total.difference : null}
        days={days}
      />
      <View className="flex-row gap-4">
        <StatTile
          icon="flag-outline"
          tone="blue"
          testID="balance-target"
          value={formatDuration(balance.target)}
          label={t(isCurrent ? 'balance.targetToDate' : 'balance.target')}
        />
        <StatTile
          icon="time-outline"
          tone="violet"
          testID="balance-actual"
          value={formatDuration(balance.actual)}
          label={t(isCurrent ? 'balance.actualToDate' : 'balance.actual')}
        />
      </View>
      {isCurrent && <TodayOutlookCard ledger={ledger} />}
      <MonthChart balance={balance} />
      <BelowFold>
        {days && <UnbookedDays key={year} days={days} today={ledger.today} />}
        <WorkedOutCard period={yearPeriod(year)} figures={balance} ledger={ledger} />
        {hasTotal && <RunningTotalCard total={total} />}
      </BelowFold>
    </>
  );
}

export function BalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncNow } = useSyncControls();
  const ledger = useLedger();
  const thisYear = yearOf(useDay().today);
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const year = Math.min(chosenYear ?? thisYear, thisYear);
  const sinceNewYear = t('balance.year.toDate', { first: format.date(yearPeriod(year).first, 'short') });
  return (
    <Screen
      title={t('balance.title')}
      onRefresh={syncNow}
      tabs={
        <YearStepper
          year={year}
          first={ledger ? firstBalanceYear(ledger) : year}
          last={thisYear}
          caption={year === thisYear ? sinceNewYear : t('balance.year.whole')}
          onChange={(next) => setChosenYear(next === thisYear ? null : next)}
        />
      }
    >
      {ledger ? <YearBody year={year} ledger={ledger} /> : <Loading />}
    </Screen>
  );
}
