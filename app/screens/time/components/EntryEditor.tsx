import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDuration, isRunning, type EntryDraft } from '../../../../domain';
import { Banner, Button, Card, FormTextField, Row, RowGroup, Screen, SwitchRow, SyncBadge } from '../../../components';
import { askForEnd } from '../../../context/endQuestion';
import { useEntryActions, useEntryShare } from '../../../hooks/time/useEntryActions';
import { useEntryForm } from '../../../hooks/time/useEntryForm';
import { useUndoToast } from '../../../hooks/time/useUndoToast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRecordSync } from '../../../hooks/useRecords';
import { StartField } from './StartField';
import { TimingFields } from './TimingFields';
import { RecentWork, WorkFields } from './WorkFields';

export function EntryEditor({ initial, isNew }: { initial: EntryDraft; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { form, base, save } = useEntryForm(initial, isNew);
  const { isDirty, errors } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const offerUndo = useUndoToast();
  const { copy, remove } = useEntryActions();
  const share = useEntryShare();
  const isRefused = typeof useRecordSync('time-entries', base.id) === 'object';
  const running = isRunning(base);

  async function saveAndLeave(): Promise<void> {
    const saved = await save();
    if (!saved) return;
    const message = running
      ? t('time.editor.timerSaved')
      : t('time.editor.saved', { duration: formatDuration(saved.entry.seconds) });
    if (saved.performed) offerUndo(saved.performed, message);
    leave();
  }

  async function saveAndCopy(): Promise<void> {
    const saved = await save();
    if (saved && (await copy(saved.entry))) leave();
  }

  async function saveAndShare(): Promise<void> {
    const saved = await save();
    if (saved) await share(saved.entry);
  }

  async function saveAndSettle(): Promise<void> {
    if (!(await save())) return;
    leave();
    askForEnd({ resource: 'time-entries', id: base.id });
  }

  const savesFirst = isDirty ? t('time.editor.savesFirst') : undefined;
  return (
    <Screen
      title={t(isNew ? 'time.editor.new' : running ? 'time.editor.running' : 'time.editor.edit')}
      footer={
        <>
          {errors.root?.message ? <Banner tone="red" message={errors.root.message} /> : null}
          <Button testID="entry-save" label={t('common.save')} onPress={saveAndLeave} />
        </>
      }
    >
      {isRefused && <SyncBadge resource="time-entries" id={base.id} />}
      {base.needsReview && (
        <Banner tone="amber" message={t('time.editor.inDoubt')}>
          <Button compact tone="amber" label={t('time.forgot.setEnd')} onPress={saveAndSettle} />
        </Banner>
      )}
      {isNew && <RecentWork form={form} />}
      <Card shape="tile" className="gap-3">
        {running ? (
          <StartField form={form} entry={base} />
        ) : (
          <TimingFields form={form} autoFocus={isNew && initial.seconds === 0} onSubmit={saveAndLeave} />
        )}
      </Card>
      <Card shape="tile" className="gap-3 pb-2">
        <WorkFields form={form} />
        <FormTextField
          control={form.control}
          name="description"
          testID="entry-description"
          label={t('time.editor.description')}
          multiline
        />
        <Controller
          control={form.control}
          name="billable"
          render={({ field }) => (
            <SwitchRow
              padded={false}
              testID="entry-billable"
              title={t('time.entry.billable')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {!isNew && (
        <RowGroup>
          <Row
            icon="copy-outline"
            tone="blue"
            testID="entry-copy"
            title={t('time.entry.copy')}
            subtitle={savesFirst}
            onPress={saveAndCopy}
          />
          <Row
            icon="share-outline"
            tone="blue"
            testID="entry-share"
            title={t('time.entry.share')}
            subtitle={savesFirst}
            onPress={saveAndShare}
          />
          <Row
            icon="trash-outline"
            tone="red"
            testID="entry-delete"
            title={t('common.delete')}
            onPress={async () => (await remove(base)) && leave()}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
