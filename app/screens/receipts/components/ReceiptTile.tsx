import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { Receipt } from '../../../../domain';
import { Card, Icon, ProgressBar, StatusChip, SyncBadge, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useReceiptImage, useUnsentImage, useUploadProgress } from '../../../hooks/useReceiptImages';
import { useRecordSync } from '../../../hooks/useRecords';
import { LACK_ICONS } from './Preview';
import { StateChip } from './StateChip';

const THUMBNAIL_SHAPE = 4 / 3;

/** The top of the receipt, where its merchant is. */
function Thumbnail({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const photo = useReceiptImage(receipt, 'thumb');
  return (
    <View
      className="overflow-hidden rounded-t-xl border-b border-border bg-grey-tint"
      style={{ aspectRatio: THUMBNAIL_SHAPE }}
    >
      {typeof photo === 'string' ? (
        <View className="flex-1 items-center justify-center gap-1 p-2">
          <Icon name={photo === 'loading' ? 'receipt-outline' : LACK_ICONS[photo]} size={28} />
          {photo === 'elsewhere' && (
            <Text variant="caption" color="body" className="text-center">
              {t('receipts.elsewhere')}
            </Text>
          )}
        </View>
      ) : (
        <Image
          aria-hidden
          testID="receipt-thumbnail"
          source={{ uri: photo.uri }}
          resizeMethod="resize"
          style={{ width: '100%', aspectRatio: Math.min(THUMBNAIL_SHAPE, photo.width / photo.height) }}
        />
      )}
    </View>
  );
}

/** What still has to reach the server: the record first, then its image. */
function Transfer({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const image = useUnsentImage(id);
  const share = useUploadProgress(id);
  const sync = useRecordSync('receipts', id);
  if (sync !== 'synced') return <SyncBadge resource="receipts" id={id} />;
  if (share !== null) return <ProgressBar share={share} tone="amber" label={t('receipts.upload.sending')} />;
  if (!image) return null;
  return image.refusal ? (
    <StatusChip testID="upload-refused-chip" tone="red" icon="alert-circle" label={t('receipts.upload.refusedChip')} />
  ) : (
    <StatusChip testID="pending-sync" tone="grey" icon="cloud-upload-outline" label={t('sync.pending')} />
  );
}

export const ReceiptTile = memo(function ReceiptTile({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, amount, currency, title, date, state } = receipt;
  return (
    <Card
      testID="receipt-tile"
      shape="tile"
      padded={false}
      className="grow"
      onPress={() => navigation.navigate('Receipt', { id })}
    >
      <Thumbnail receipt={receipt} />
      <View className="gap-2 px-1.5 py-2.5">
        <View className="px-1.5">
          <Text variant="heading" tabular color={amount ? 'text' : 'muted'}>
            {amount ? format.money(amount, currency) : t('receipts.noAmount')}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {title || t('receipts.one')}
          </Text>
          <Text variant="caption">{date ? format.date(date) : t('receipts.noDate')}</Text>
        </View>
        <StateChip state={state} />
        {state === 'draft' && <Transfer id={id} />}
      </View>
    </Card>
  );
});
