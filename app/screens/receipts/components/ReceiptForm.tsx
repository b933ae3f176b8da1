import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { Receipt, ReceiptFields } from '../../../../domain';
import { Button, IconButton, Screen } from '../../../components';
import { confirm } from '../../../context/confirm';
import { toastError } from '../../../context/toast';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDesk, usePhotoDesk } from '../../../hooks/usePhotoDesk';
import { useReceiptActions, useUploadHold } from '../../../hooks/useReceiptActions';
import type { PhotoSource } from '../../../hooks/useScanner';
import { FIELD_NAMES, useReceiptForm } from '../useReceiptForm';
import { useScan } from '../useScan';
import { DraftStatus } from './DraftStatus';
import { FieldsCard } from './FieldsCard';
import { PhotoCard } from './PhotoCard';
import { showSaved } from './SavedTick';
import { WebNote } from './WebNote';

interface ReceiptFormProps {
  id: string;
  /** Left out for a scan that is not saved yet. */
  draft?: Receipt;
}

export function ReceiptForm({ id, draft }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const actions = useReceiptActions();
  const scanNext = useScan();
  const reader = { locale: format.locale, today: useDay().today };
  const [original] = useState(draft);
  const isNew = !original;
  const { desk, lack, retake } = usePhotoDesk(id, isNew, reader);
  const form = useReceiptForm(desk, original, reader);
  const [hasTyped, setHasTyped] = useState(false);
  /** A retaken photo is an unsaved scan of its own until this form is saved, so that neither photo can be lost. */
  const retakeId = useRef<string | null>(null);
  const [saving, setSaving] = useState<'close' | 'next' | 'done' | null>(null);
  const isPhotoChanged = useDesk(desk, ({ isChanged }) => isChanged);
  // An untouched scan needs no question: it waits on the Receipts tab.
  const isDirty = hasTyped || (!isNew && isPhotoChanged);
  const leave = useLeaveGuard(isDirty);
  useUploadHold(id, isDirty && saving !== 'done');

  const dropRetake = (): void => void (retakeId.current && actions.discardScan(retakeId.current).catch(toastError));

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const scanId = await retake(source);
    if (!scanId) return;
    dropRetake();
    retakeId.current = scanId;
  }

  /** Once uploaded, a receipt is locked, so it never goes with a gap that the user has not seen. */
  async function acceptsGaps({ amount, date }: ReceiptFields): Promise<boolean> {
    if (amount && (date || desk.state.getState().reading !== 'running')) return true;
    return confirm({
      title: t(amount ? 'receipts.gap.date' : 'receipts.gap.amount'),
      message: t('receipts.gap.message'),
      confirmLabel: t('receipts.gap.save'),
      cancelLabel: t('common.leave.stay'),
      icon: 'receipt-outline',
    });
  }

  async function store(fields: ReceiptFields, then: 'close' | 'next'): Promise<void> {
    if (!(await acceptsGaps(fields))) return;
    const amount = fields.amount && format.money(fields.amount, fields.currency);
    const done = [t('receipts.saved'), amount].filter(Boolean).join(', ');
    if (original) {
      const changed = FIELD_NAMES.filter((name) => fields[name] !== original[name]);
      const image = desk.state.getState().isChanged ? await desk.encode() : undefined;
      const edits = Object.fromEntries(changed.map((name) => [name, fields[name]]));
      await actions.save({ id, isNew: false, fields: edits, image }, done);
    } else {
      await actions.save({ id, isNew: true, fields, image: await desk.encode() }, done);
    }
    dropRetake();
    setSaving('done');
    showSaved(amount);
    if (!navigation.isFocused()) return;
    leave();
    if (then === 'next') void scanNext('camera');
  }

  async function save(then: 'close' | 'next'): Promise<void> {
    Keyboard.dismiss();
    form.setFocused(null);
    setSaving(then);
    try {
      await desk.whenOpen();
      if (!form.getValues('amount') || !form.getValues('date')) await desk.whenRead();
      if (navigation.isFocused()) await form.handleSubmit((fields) => store(fields, then))();
    } catch (error) {
      toastError(error);
    }
    setSaving((now) => (now === 'done' ? now : null));
  }

  async function remove(): Promise<void> {
    const question = { title: t('receipts.delete.title'), message: t('receipts.delete.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), tone: 'red', icon: 'trash-outline' }))) return;
    await (isNew ? actions.discardScan(id) : actions.remove(id)).then(() => (dropRetake(), leave()), toastError);
  }

  const saveButton = (then: 'close' | 'next'): { busy: boolean; disabled: boolean } => ({
    busy: saving === then,
    disabled: (saving !== null && saving !== then) || (isNew && lack !== null),
  });

  return (
    <Screen
      title={t(isNew ? 'receipts.new' : 'receipts.one')}
      action={
        <IconButton
          testID="receipt-delete"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={saving !== null}
          onPress={remove}
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-3">
          {isNew && (
            <Button
              testID="receipt-save-next"
              variant="tinted"
              compact
              label={t('receipts.saveAndScan')}
              className="max-w-full grow"
              {...saveButton('next')}
              onPress={() => save('next')}
            />
          )}
          <Button
            testID="receipt-save"
            label={t('common.save')}
            className="grow-[3]"
            {...saveButton('close')}
            onPress={() => save('close')}
          />
        </View>
      }
    >
      {!isNew && <DraftStatus id={id} />}
      <PhotoCard desk={desk} isNew={isNew} lack={lack} isSaving={saving !== null} onRetake={replacePhoto} />
      <FieldsCard id={id} form={form} desk={desk} reader={reader} onTyped={() => setHasTyped(true)} />
      <WebNote />
    </Screen>
  );
}
