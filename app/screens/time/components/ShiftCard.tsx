import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, isOpen, type Presence, type PresenceDraft, type Shift } from '../../../../domain';
import { Card, Icon, StatusChip, SyncBadge, Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { clockRange, joined } from '../timeTexts';

interface ShiftCardProps {
  shift: Shift<PresenceDraft>;
  /** The stored presence behind the shift, which may still be open. */
  record: Presence;
  onPress: () => void;
}

/** One presence, under the break that came before it. */
export function ShiftCard({ shift, record, onPress }: ShiftCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, zone } = useDay();
  const { presence, seconds, overlap, breakBefore } = shift;
  // A forgotten clock-in is shown on its first day only.
  const isGoing = isOpen(record) && (presence.date === today || presence.needsReview);
  const details = joined(
    t(`time.working.source.${record.source}`),
    record.timeZone !== zone && record.timeZone,
    overlap > 0 && t('time.working.overlap', { duration: formatDuration(overlap) }),
  );
  return (
    <View className="mb-2 gap-2">
      {breakBefore > 0 && (
        <View testID="break" className="flex-row items-center gap-2 px-4">
          <Icon name="cafe-outline" size={18} />
          <Text variant="secondary">{t('time.working.break', { duration: formatDuration(breakBefore) })}</Text>
        </View>
      )}
      <Card
        shape="row"
        stripe={record.needsReview ? 'amber' : isGoing ? 'blue' : 'green'}
        padded={false}
        testID="presence"
        onPress={onPress}
        className="flex-row items-center gap-2 px-3 py-2.5"
      >
        <View className="flex-1">
          <Text variant="strong" tabular>
            {clockRange(format, presence.from, isGoing ? null : presence.to)}
          </Text>
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="caption">{details}</Text>
            {record.needsReview && <StatusChip tone="amber" icon="warning" label={t('time.forgot.check')} />}
            <SyncBadge resource="presence" id={record.id} />
          </View>
        </View>
        <Text variant="heading" weight="bold" tabular>
          {formatDuration(seconds)}
        </Text>
        <Icon name="chevron-forward" />
      </Card>
    </View>
  );
}
