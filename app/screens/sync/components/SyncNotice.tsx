import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../../components';
import type { IconName } from '../../../theme/icons';
import type { Tone } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { useSyncOverview } from '../useSyncOverview';

function useMostUrgent(): { tone: Tone; icon: IconName; text: string } | null {
  const { t } = useTranslation();
  const { toDecide, waiting, problem, clockOffMinutes } = useSyncOverview();
  if (problem === 'storage_failed')
    return { tone: 'red', icon: 'alert-circle', text: t('sync.problem.storage_failed') };
  if (toDecide > 0) return { tone: 'red', icon: 'alert-circle', text: t('sync.toDecide', { count: toDecide }) };
  if (clockOffMinutes > 0) return { tone: 'amber', icon: 'time-outline', text: t('sync.clock.title') };
  if (!problem) return null;
  const text = waiting > 0 ? t('sync.offlineWaiting', { count: waiting }) : t('sync.offline');
  return { tone: 'grey', icon: 'cloud-offline-outline', text };
}

/** One line that leads to the Sync screen. It shows nothing while all is well. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { tones } = usePalette();
  const notice = useMostUrgent();
  if (!notice) return null;
  const { tone, icon, text } = notice;
  return (
    <Touchable
      testID="sync-notice"
      onPress={() => navigation.navigate('Sync')}
      className="flex-row items-center gap-2.5 rounded-xl px-3 py-2"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}
