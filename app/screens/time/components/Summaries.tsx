import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, presentSeconds, spanOf, type Presence, type TimeEntry } from '../../../../domain';
import { Text } from '../../../components';
import { useWorkNames } from '../../../hooks/time/useWork';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { clockRange, joined, momentOn } from '../timeTexts';

/** Shows every field in which two versions of an entry can differ. */
export function EntrySummary({ record }: { record: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useDay();
  const names = useWorkNames(record);
  const span = spanOf(record, day.zone);
  const length = record.startedAt
    ? t('time.timer.since', { time: momentOn(format, Date.parse(record.startedAt), day) })
    : formatDuration(record.seconds);
  return (
    <View>
      <Text variant="strong">{joined(length, names.project, names.task)}</Text>
      <Text variant="secondary">
        {joined(
          format.date(record.date, 'weekdayMedium'),
          span && clockRange(format, span.startTime, span.endTime),
          t(record.billable ? 'time.entry.billable' : 'time.entry.notBillable'),
        )}
      </Text>
      {record.description ? (
        <Text variant="secondary" color="body" numberOfLines={4}>
          {record.description}
        </Text>
      ) : null}
    </View>
  );
}

export function PresenceSummary({ record }: { record: Presence }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const length = record.to && formatDuration(presentSeconds([{ ...record, deleted: false }]));
  return (
    <View>
      <Text variant="strong">{joined(clockRange(format, record.from, record.to), length)}</Text>
      <Text variant="secondary">{joined(t('time.working.title'), format.date(record.date, 'weekdayMedium'))}</Text>
    </View>
  );
}
