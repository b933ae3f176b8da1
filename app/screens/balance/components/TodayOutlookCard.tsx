import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { differenceThroughYesterday, formatDuration, type Ledger } from '../../../../domain';
import { Card, ProgressBar, Text } from '../../../components';
import { useTodayOutlook } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { Difference } from './Difference';
import { TimerNote } from './TimerNote';

/** Today's target counts in full from the morning, so this says where the year stood last night and what remains. */
export function TodayOutlookCard({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, isUnderWay, left, doneAt } = useTodayOutlook(ledger);
  const progress = t('balance.today.progress', {
    actual: formatDuration(today.actual),
    target: formatDuration(today.target),
  });

  function prospect(): string {
    if (today.target === 0) return t('balance.today.noTarget');
    if (left === 0) return t('balance.today.reached');
    if (!doneAt) return t('balance.today.afterMidnight');
    const time = format.clock(doneAt);
    return t(isUnderWay ? 'balance.today.doneAt' : 'balance.today.doneAtIfStarted', { time });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row gap-4">
        <View accessible className="flex-1">
          <Text variant="secondary">{t('balance.today.throughYesterday')}</Text>
          <Difference
            variant="figure"
            weight="bold"
            seconds={differenceThroughYesterday(ledger)}
            numberOfLines={1}
            adjustsFontSizeToFit
            testID="balance-yesterday"
          />
        </View>
        <View accessible className="flex-1 border-l border-border pl-4">
          <Text variant="secondary">{t('balance.today.left')}</Text>
          <Text variant="figure" testID="balance-left">
            {formatDuration(left)}
          </Text>
        </View>
      </View>
      {today.target > 0 && <ProgressBar tone="violet" share={1 - left / today.target} label={progress} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" testID="balance-done-at">
          {prospect()}
        </Text>
        {today.target > 0 && <Text variant="secondary">{progress}</Text>}
      </View>
      <TimerNote />
    </Card>
  );
}
