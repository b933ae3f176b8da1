import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wallClockAt } from '../../../../domain';
import { Banner, Card, IconCircle, Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useSyncState } from '../../../hooks/useSync';
import type { IconName } from '../../../theme/icons';
import type { Tone } from '../../../theme/tokens';
import { useSyncOverview } from '../useSyncOverview';

function useHeadline(): { tone: Tone; icon: IconName; title: string } {
  const { t } = useTranslation();
  const { toDecide, waiting, problem } = useSyncOverview();
  if (toDecide > 0)
    return { tone: 'red', icon: 'alert-circle-outline', title: t('sync.toDecide', { count: toDecide }) };
  if (waiting > 0) return { tone: 'amber', icon: 'cloud-upload-outline', title: t('sync.waiting', { count: waiting }) };
  if (problem) return { tone: 'grey', icon: 'cloud-offline-outline', title: t('sync.nothingWaiting') };
  return { tone: 'green', icon: 'cloud-done-outline', title: t('sync.upToDate') };
}

function LastSynced(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, zone } = useDay();
  const now = useSyncState((state) => state.lastSyncedAt);
  if (now === null) return null;
  const { date, time } = wallClockAt({ now, zone });
  const when = date === today ? format.clock(time) : `${format.date(date, 'short')}, ${format.clock(time)}`;
  return <Text variant="secondary">{t('sync.lastSynced', { when })}</Text>;
}

export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { problem, clockOffMinutes } = useSyncOverview();
  const { tone, icon, title } = useHeadline();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} size={48} />
        <View className="flex-1">
          <Text variant="heading" testID="sync-status">
            {title}
          </Text>
          <LastSynced />
        </View>
      </View>
      {problem && <Banner tone={problem === 'unreachable' ? 'grey' : 'red'} message={t(`sync.problem.${problem}`)} />}
      {clockOffMinutes > 0 && (
        <Banner
          tone="amber"
          title={t('sync.clock.title')}
          message={t('sync.clock.message', { minutes: clockOffMinutes })}
        />
      )}
    </Card>
  );
}
