import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResourceName } from '../../domain';
import { useRecordSync } from '../hooks/useRecords';
import { faultText } from '../locales';
import { Icon } from './Icon';
import { StatusChip } from './StatusChip';
import { Text } from './Text';

/** Nothing for a synced record, a chip for one that waits, and the server's reason for one that was refused. */
export const SyncBadge = memo(function SyncBadge({
  resource,
  id,
}: {
  resource: ResourceName;
  id: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const sync = useRecordSync(resource, id);
  if (sync === 'synced') return null;
  if (sync === 'pending') {
    return <StatusChip testID="pending-sync" tone="grey" icon="cloud-upload-outline" label={t('sync.pending')} />;
  }
  return (
    <View testID="refused-sync" className="max-w-full shrink flex-row gap-1.5 rounded-lg bg-red-tint px-2 py-1.5">
      <Icon name="alert-circle" size={16} color="red" />
      <Text variant="caption" weight="medium" color="red" className="shrink">
        {t('sync.refusedBecause', { reason: faultText(sync) })}
      </Text>
    </View>
  );
});
