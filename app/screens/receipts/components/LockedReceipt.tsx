import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import type { Receipt } from '../../../../domain';
import { Banner, Button, Card, ProgressBar, Screen, Text, TextField } from '../../../components';
import { toastError } from '../../../context/toast';
import { useFormat } from '../../../hooks/useFormat';
import { useReceiptPage } from '../../../hooks/useReceiptActions';
import { useReceiptImage, useUploadProgress } from '../../../hooks/useReceiptImages';
import { useRecord } from '../../../hooks/useRecords';
import { useSyncControls } from '../../../hooks/useSync';
import { Preview } from './Preview';
import { StateChip } from './StateChip';

function Progress({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const share = useUploadProgress(id);
  if (share === null) {
    return (
      <Banner icon="cloud-upload-outline" title={t('receipts.upload.waiting')} message={t('receipts.upload.unknown')} />
    );
  }
  return (
    <View className="gap-2">
      <Text variant="label">{t('receipts.upload.sending')}</Text>
      <ProgressBar share={share} tone="amber" label={t('receipts.upload.sending')} />
    </View>
  );
}

/** A receipt whose image the server holds, or may hold. */
export function LockedReceipt({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, state, amount, currency, date, title, note } = receipt;
  const photo = useReceiptImage(receipt, 'full');
  const page = useReceiptPage(id);
  const project = useRecord('projects', receipt.projectId ?? undefined);
  const field = (name: 'amount' | 'currency' | 'date' | 'title', value: string | null) => ({
    testID: `receipt-${name}`,
    label: t(`receipts.form.${name}`),
    value: value ?? '',
    placeholder: '–',
    editable: false,
  });

  return (
    <Screen
      title={t('receipts.one')}
      onRefresh={useSyncControls().syncNow}
      footer={
        state !== 'draft' && (
          <Button
            testID="receipt-web-link"
            role="link"
            icon="open-outline"
            variant={state === 'submitted' ? 'tinted' : 'solid'}
            label={t(state === 'submitted' ? 'receipts.openOnWeb' : 'receipts.finishOnWeb')}
            onPress={() => Linking.openURL(page).catch(toastError)}
          />
        )
      }
    >
      {state === 'draft' && <Progress id={id} />}
      <Card shape="tile" padded={false} className="gap-3 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
          <Text variant="figure" className="shrink">
            {amount ? format.money(amount, currency) : t('receipts.noAmount')}
          </Text>
          <StateChip state={state} />
        </View>
        <View className="flex-row">
          <Preview photo={photo} />
        </View>
      </Card>
      <Card shape="tile" className="gap-4">
        <View className="flex-row gap-3">
          <TextField {...field('amount', amount)} className="flex-[3]" />
          <TextField {...field('currency', currency)} className="flex-[2]" />
        </View>
        <TextField {...field('date', date)} hint={date ? format.date(date, 'weekdayMedium') : undefined} />
        <TextField {...field('title', title)} />
        {project && <TextField label={t('receipts.form.project')} value={project.name} editable={false} />}
        {note ? (
          <View className="gap-1.5">
            <Text variant="label">{t('receipts.form.note')}</Text>
            <Text color="body">{note}</Text>
          </View>
        ) : null}
      </Card>
    </Screen>
  );
}
