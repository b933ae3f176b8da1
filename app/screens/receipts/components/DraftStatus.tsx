import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, SyncBadge } from '../../../components';
import { toastError } from '../../../context/toast';
import { useReceiptActions } from '../../../hooks/useReceiptActions';
import { useUnsentImage } from '../../../hooks/useReceiptImages';
import { faultText } from '../../../locales';
import { StateChip } from './StateChip';

export function DraftStatus({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const refusal = useUnsentImage(id)?.refusal;
  const { retryUpload } = useReceiptActions();
  if (!refusal) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <StateChip state="draft" />
        <SyncBadge resource="receipts" id={id} />
      </View>
    );
  }
  return (
    <Banner
      testID="upload-refused"
      tone="red"
      title={t('receipts.upload.refused')}
      message={`${faultText(refusal)} ${t('receipts.upload.wayOut')}`}
    >
      <Button
        compact
        testID="upload-retry"
        tone="red"
        label={t('common.retry')}
        onPress={() => retryUpload(id).catch(toastError)}
      />
    </Banner>
  );
}
