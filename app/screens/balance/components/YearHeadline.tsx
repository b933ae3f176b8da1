import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayBalance } from '../../../../domain';
import { Card, StatusChip, Text } from '../../../components';
import { CourseLine } from './CourseLine';
import { Difference, standingOf } from './Difference';

interface YearHeadlineProps {
  label: string;
  difference: number;
  /** Null where it would only repeat the difference. */
  runningTotal: number | null;
  days: readonly DayBalance[] | undefined;
}

export function YearHeadline({ label, difference, runningTotal, days }: YearHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon, word } = standingOf(difference);
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label">{label}</Text>
          <StatusChip tone={tone} icon={icon} label={word} />
        </View>
        <Difference variant="clock" weight="bold" seconds={difference} testID="balance-difference" />
      </View>
      <CourseLine days={days} />
      {runningTotal !== null && (
        <View accessible className="flex-row items-center gap-3 border-t border-border pt-3">
          <View className="flex-1">
            <Text variant="label">{t('balance.total.title')}</Text>
            <Text variant="caption">{t('balance.total.hint')}</Text>
          </View>
          <Difference variant="heading" seconds={runningTotal} testID="balance-running-total" />
        </View>
      )}
    </Card>
  );
}
