import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Records, ResourceName } from '../../../../domain';
import { StatusChip, Text } from '../../../components';
import { useRecordKind } from '../useRecordKind';

interface RecordVersionProps<R extends ResourceName> {
  resource: R;
  record: Records[R];
  caption?: string;
}

/** One state of a record, in the words of the feature that it belongs to. */
export function RecordVersion<R extends ResourceName>({
  resource,
  record,
  caption,
}: RecordVersionProps<R>): ReactElement | null {
  const { t } = useTranslation();
  const kind = useRecordKind(resource);
  if (!kind && !caption) return null;
  return (
    <View className="gap-1 rounded-lg border border-border p-3">
      {caption ? (
        <Text variant="caption" weight="semibold">
          {caption}
        </Text>
      ) : null}
      {record.deleted && <StatusChip tone="red" icon="trash-outline" label={t('sync.deleted')} />}
      {kind && <kind.Summary record={record} />}
    </View>
  );
}
