import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, isRunning, runSeconds, type IsoDate } from '../../../../domain';
import { Banner } from '../../../components';
import { useDay, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { usePinned } from '../../../hooks/useRecords';

/** The running timer's time, which the actual does not hold yet. With `date`, only if it will count to that day. */
export function TimerNote({ date }: { date?: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDay();
  const now = useNow();
  const timer = usePinned('time-entries').find(isRunning);
  if (!timer || (date && date !== timer.date)) return null;
  const message = t(timer.date === (date ?? today) ? 'balance.today.running' : 'balance.today.runningOn', {
    time: formatDuration(runSeconds(timer, now)),
    date: format.date(timer.date),
  });
  return <Banner tone="green" icon="stopwatch-outline" testID="balance-timer" message={message} />;
}
