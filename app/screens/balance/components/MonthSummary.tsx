import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, type MonthBalance } from '../../../../domain';
import { Card, ProgressBar, Text } from '../../../components';
import { FigureColumns } from './FigureColumns';

/** A month still to come has only its target. */
export function MonthSummary({ balance, present }: { balance: MonthBalance; present: number }): ReactElement {
  const { t } = useTranslation();
  const progress = { actual: formatDuration(balance.actual), target: formatDuration(balance.wholeTarget) };
  if (balance.phase === 'later') {
    return (
      <Card accessible>
        <Text variant="caption">{t('balance.target')}</Text>
        <Text variant="title" tabular testID="month-target">
          {progress.target}
        </Text>
        <Text variant="caption">{t('balance.month.later')}</Text>
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <FigureColumns figures={balance} toDate={balance.phase === 'current'} testID="month" />
      <View className="gap-2">
        <ProgressBar tone="violet" share={balance.actual / balance.wholeTarget} label={t('balance.month.progress')} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{t('balance.month.ofWhole', progress)}</Text>
          {present > 0 && (
            <Text variant="caption">{t('balance.month.present', { time: formatDuration(present) })}</Text>
          )}
        </View>
      </View>
    </Card>
  );
}
