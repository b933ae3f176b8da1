import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDuration,
  presentSeconds,
  readClockTime,
  readEndTime,
  type IsoDate,
  type Presence,
} from '../../../../domain';
import { Banner, Button, DateField, Sheet } from '../../../components';
import { usePresenceForm } from '../../../hooks/time/usePresenceForm';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../timeTexts';
import { TimeInput } from './TimeInput';

interface PresenceSheetProps {
  /** Null to add one on `date`. */
  presence: Presence | null;
  date: IsoDate;
  onClose: () => void;
}

function PresenceFields({
  presence,
  date,
  onClose,
  onDirty,
}: PresenceSheetProps & { onDirty: (isDirty: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, mayStayOpen, parts, save, remove } = usePresenceForm(presence, date, onClose);
  const { isDirty, isSubmitting, errors } = form.formState;
  useEffect(() => onDirty(isDirty), [onDirty, isDirty]);
  const saveOnce = (): void => void (isSubmitting || save());
  const length = parts && formatDuration(presentSeconds(parts));
  return (
    <>
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('common.date')}
            testID="presence-date"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View className="flex-row gap-3">
        <TimeInput
          control={form.control}
          name="from"
          testID="presence-from"
          className="flex-1"
          label={t('time.working.from')}
          hint={t('time.editor.startHint')}
          understand={(typed) => format.clock(readClockTime(typed, 'from'))}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('to')}
        />
        <TimeInput
          control={form.control}
          name="to"
          testID="presence-to"
          className="flex-1"
          label={t('time.working.to')}
          hint={t(mayStayOpen ? 'time.working.stillIn' : 'time.editor.endHint')}
          understand={(typed) =>
            joined(format.clock(readEndTime(typed, 'to')), length && t('time.editor.lasts', { duration: length }))
          }
          returnKeyType="done"
          onSubmitEditing={saveOnce}
        />
      </View>
      {parts && parts.length > 1 && <Banner icon="moon-outline" message={t('time.working.overnight')} />}
      {errors.root?.message ? <Banner tone="red" message={errors.root.message} /> : null}
      <View className="flex-row gap-3">
        {presence && (
          <Button
            tone="red"
            variant="tinted"
            icon="trash-outline"
            testID="presence-delete"
            label={t('common.delete')}
            className="flex-1"
            onPress={remove}
          />
        )}
        <Button testID="presence-save" label={t('common.save')} className="flex-1" onPress={saveOnce} />
      </View>
    </>
  );
}

export function PresenceSheet(props: PresenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      visible
      title={t(props.presence ? 'time.working.correct' : 'time.working.add')}
      isDirty={isDirty}
      onClose={props.onClose}
    >
      <PresenceFields {...props} onDirty={setIsDirty} />
    </Sheet>
  );
}
