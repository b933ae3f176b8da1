import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { useUnsentImage, useUploadProgress } from '../../hooks/useReceiptImages';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/feature';
import { LockedReceipt } from './components/LockedReceipt';
import { ReceiptForm } from './components/ReceiptForm';

/** The form for a scan or a draft, and the read-only view from the moment that its image is on its way. */
export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const status = useUnsentImage(id)?.status;
  const isSending = useUploadProgress(id) !== null;
  const receipt = useRecord('receipts', status === 'unsaved' ? undefined : id);

  if (receipt && !receipt.deleted && (receipt.state !== 'draft' || isSending || status === 'unknown')) {
    return <LockedReceipt key={id} receipt={receipt} />;
  }
  if (status === 'unsaved' || (receipt && !receipt.deleted)) {
    return <ReceiptForm key={id} id={id} draft={receipt ?? undefined} />;
  }
  return (
    <Screen title={t('receipts.one')}>
      {receipt === undefined ? (
        <Loading />
      ) : (
        <EmptyState icon="receipt-outline" title={t('receipts.gone')} hint={t('receipts.goneWhy')} />
      )}
    </Screen>
  );
}
