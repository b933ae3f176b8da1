import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, type TimeEntry } from '../../../../domain';
import { ProgressBar, Text } from '../../../components';
import { useLiveSeconds } from '../../../hooks/time/useLiveSeconds';
import { useDay } from '../../../hooks/useClock';
import { dayOffText, useDayTargets } from '../../../hooks/useDayTargets';

/** Today's entries, a running timer included, against the day's target. */
export function DayTotal({ entries }: { entries: TimeEntry[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDay();
  const seconds = useLiveSeconds(entries?.filter(({ date }) => date === today) ?? []);
  const [target] = useDayTargets([today]) ?? [];
  const due = target?.seconds ?? 0;
  const ofTarget = t('time.ofTarget', { target: formatDuration(due) });
  return (
    <View className="flex-1 gap-1">
      <Text variant="label" color="muted" numberOfLines={2}>
        {(target && dayOffText(target)) ?? t('time.today.booked')}
      </Text>
      <View className="min-h-11 flex-row flex-wrap items-baseline gap-x-2">
        {entries && (
          <Text variant="clock" testID="day-total">
            {formatDuration(seconds)}
          </Text>
        )}
        {due > 0 && (
          <Text color="muted" testID="day-target">
            {ofTarget}
          </Text>
        )}
      </View>
      {due > 0 && <ProgressBar tone="green" share={seconds / due} label={`${formatDuration(seconds)} ${ofTarget}`} />}
    </View>
  );
}
